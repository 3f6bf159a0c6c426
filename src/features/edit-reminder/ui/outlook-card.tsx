import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { describeDate, describeRepeat, type ReminderDraft } from '@/entities/reminder';
import { useMoment, useWording } from '@/shared/hooks';
import { dotted } from '@/shared/i18n';
import type { Tone } from '@/shared/theme';
import { dateAt, daysBetween, type Instant, timeAt, todayOf } from '@/shared/time';
import { Caption, Icon, type IconName, Surface, Text } from '@/shared/ui';

import { type Editing, reminderRules, TIMING_FIELDS } from '../input-rules';
import { outlookOfDraft } from '../outlook';
import type { ReminderControl } from './use-reminder-form';

interface LineProps {
  icon: IconName;
  tone?: Tone;
  children: string;
}

function Line({ icon, tone, children }: LineProps): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <Icon name={icon} tone={tone ?? 'accent'} size={16} />
      <Text size="small" tone={tone} className="flex-1">
        {children}
      </Text>
    </View>
  );
}

function OutlookLines({
  draft,
  stored,
}: Pick<Editing, 'stored'> & { draft: ReminderDraft }): ReactElement {
  const wording = useWording();
  const { t, format } = wording;
  const moment = useMoment();
  const outlook = outlookOfDraft(draft, stored, moment);
  const { upcoming, alerts, passedLeadDays } = outlook;
  const isExpiry = draft.kind === 'expiry';
  const dateOf = (at: Instant): string =>
    describeDate(dateAt(at, moment.zone), todayOf(moment), wording);
  const when = (at: Instant): string =>
    t('common.dateAndTime', { date: dateOf(at), time: format.time(timeAt(at, moment.zone)) });
  const isPaused = stored?.reminder.status === 'paused';

  return (
    <>
      {outlook.isOverdue && (
        <Line icon="alert-circle" tone="danger">
          {t('editor.outlook.overdue')}
        </Line>
      )}
      {upcoming.length === 0 && !outlook.isOverdue && (
        <Line icon={isPaused ? 'pause-circle' : 'flag'} tone="soft">
          {t(isPaused ? 'editor.outlook.paused' : 'editor.outlook.nothingMore')}
        </Line>
      )}
      {upcoming.length > 0 && !isExpiry && (
        <>
          <Text weight="semibold">{describeRepeat(draft, wording)}</Text>
          {upcoming.map(({ at, dosage }, index) => (
            <Line key={index} icon="calendar-clear-outline">
              {dotted(when(at), dosage)}
            </Line>
          ))}
        </>
      )}
      {outlook.isUnderWay && !stored && (
        <Line icon="information-circle" tone="soft">
          {t('editor.outlook.underWay')}
        </Line>
      )}
      {(isExpiry ? alerts.length > 0 : alerts.length > 1) && (
        <>
          <Text weight="semibold" className={isExpiry ? '' : 'mt-1'}>
            {t('editor.outlook.alertsFor', {
              date: format.date(upcoming[0]!.date, 'dayMonthYear'),
            })}
          </Text>
          {alerts.map(({ at, occurrence }) => {
            const count = daysBetween(dateAt(at, moment.zone), occurrence.date);
            return (
              <Line key={at} icon="notifications-outline">
                {dotted(
                  when(at),
                  count > 0 ? t('editor.outlook.before', { count }) : t('editor.outlook.onTheDay'),
                )}
              </Line>
            );
          })}
        </>
      )}
      {passedLeadDays.length > 0 && (
        <Line icon="notifications-off-outline" tone="caution">
          {t('editor.outlook.passedLeads', {
            leads: passedLeadDays.map((count) => t('editor.outlook.before', { count })).join(', '),
          })}
        </Line>
      )}
    </>
  );
}

/** The next dates and alerts, worked out by the rules that will ring them. */
export function OutlookCard({
  control,
  editing,
}: {
  control: ReminderControl;
  editing: Editing;
}): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const moment = useMoment();
  const values = useWatch({ control, name: TIMING_FIELDS });
  const timing = Object.fromEntries(TIMING_FIELDS.map((name, index) => [name, values[index]]));
  // The title has no bearing on the dates, and need not be typed yet.
  const { data, error } = reminderRules(editing, wording, () => moment).safeParse({
    ...editing.initial,
    ...timing,
    title: '…',
  });
  return (
    <Surface corner="tile" glows testID="outlook" className="gap-2 p-4">
      <Caption role="heading" aria-level={2}>
        {t('editor.outlook.title')}
      </Caption>
      {data ? (
        <OutlookLines draft={data} stored={editing.stored} />
      ) : (
        <Line icon="information-circle" tone="soft">
          {error.issues.find(({ path }) => path[0] === 'repeatUntil')?.message ??
            t('editor.outlook.incomplete')}
        </Line>
      )}
    </Surface>
  );
}
