import type { ReactElement } from 'react';
import { View } from 'react-native';

import { describeInstant } from '@/entities/reminder';
import { useMoment, useRuntime, useWording } from '@/shared/hooks';
import type { Wording } from '@/shared/i18n';
import { openScreen } from '@/shared/navigation';
import { addDays, dateAt, daysBetween, type Instant, type Moment, todayOf } from '@/shared/time';
import { Icon, Text, Touchable } from '@/shared/ui';

import { useAlertHealth } from './use-alert-health';

/** Beyond this a date without its year could be read as an earlier one. */
const DAYS_WITHOUT_YEAR = 300;

/** `endsAt` is the first alert that is not set, so the last whole day is the one before. */
export function describeCover(endsAt: Instant | null, moment: Moment, wording: Wording): string {
  const { t, format } = wording;
  if (endsAt === null) return t('alerts.cover.all');
  const lastDate = addDays(dateAt(endsAt, moment.zone), -1);
  const days = daysBetween(todayOf(moment), lastDate);
  return days < 1
    ? t('alerts.cover.until', { time: describeInstant(endsAt, moment, wording) })
    : t('alerts.cover.through', {
        date: format.date(lastDate, days > DAYS_WITHOUT_YEAR ? 'dayMonthYear' : 'dayLongMonth'),
      });
}

/** How long alerts go on if the app is never opened again. It promises nothing that is blocked. */
export function CoverLine(): ReactElement | null {
  const wording = useWording();
  const moment = useMoment();
  const isBrowser = useRuntime().notifier.platform === 'browser';
  const { cover, problems } = useAlertHealth();
  if (problems.some(({ isGrave }) => isGrave)) return null;
  // Holds the line's room, so that the list does not jump when the first refill ends.
  if (!isBrowser && !cover) return <View className="h-6" />;

  const ends = [cover?.endsAt, cover?.frequentEndsAt].flatMap((at) => at ?? []);
  return (
    <Touchable
      onPress={() => openScreen('AlertHealth')}
      className="-my-2.5 flex-row items-center gap-1.5 py-2.5"
    >
      <Icon
        name={isBrowser ? 'information-circle' : 'shield-checkmark'}
        tone={isBrowser ? 'caution' : 'good'}
        size={15}
      />
      <Text size="small" tone="soft" className="shrink">
        {isBrowser
          ? wording.t('alerts.cover.browser')
          : describeCover(ends.length > 0 ? Math.min(...ends) : null, moment, wording)}
      </Text>
    </Touchable>
  );
}
