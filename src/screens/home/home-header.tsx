import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AlertNotice, CoverLine } from '@/features/alerts/ui';
import { sumBy } from '@/shared/collections';
import { useWording } from '@/shared/hooks';
import { dotted } from '@/shared/i18n';
import { HeadlineCard, Text } from '@/shared/ui';
import type { Attention } from '@/widgets/attention-list';

export function HomeHeader({ attention }: { attention: Attention }): ReactElement {
  const { t, format } = useWording();
  const ahead = attention.reminders.filter(({ group }) => group !== 'overdue');
  const overdueCount = attention.reminders.length - ahead.length;
  const total = sumBy(ahead, ({ current }) => current.amount);
  return (
    <View className="gap-3">
      <AlertNotice />
      {attention.hasAnyReminder && (
        <HeadlineCard
          caption={t('home.headline')}
          figure={format.number(ahead.length)}
          note={dotted(t('home.items', { count: ahead.length }), total > 0 && format.money(total))}
        >
          {overdueCount > 0 && (
            <Text size="small" weight="semibold" tone="danger">
              {t('home.overdueCount', { count: overdueCount })}
            </Text>
          )}
          <CoverLine />
        </HeadlineCard>
      )}
    </View>
  );
}
