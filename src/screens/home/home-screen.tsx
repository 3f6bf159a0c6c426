import type { ReactElement } from 'react';
import { Trans } from 'react-i18next';

import { useToday, useWording } from '@/shared/hooks';
import { openInTab, openScreen } from '@/shared/navigation';
import { AddButton, IconButton, Screen, Span, WhenLoaded } from '@/shared/ui';
import { AttentionList, useAttention } from '@/widgets/attention-list';

import { HomeHeader } from './home-header';

export function HomeScreen(): ReactElement {
  const { t, format } = useWording();
  const today = useToday();
  const query = useAttention();
  const search = (): void => openInTab('RemindersTab', 'Reminders', { focusSearchAt: Date.now() });
  return (
    <Screen
      title={
        <Trans
          t={t}
          i18nKey="home.title"
          values={{
            weekday: format.date(today, 'shortWeekday'),
            date: format.date(today, 'dayMonth'),
          }}
          components={{ accent: <Span tone="accent" /> }}
        />
      }
      actions={<IconButton icon="search" label={t('home.search')} onPress={search} />}
    >
      <WhenLoaded query={query}>
        {(attention) => (
          <AttentionList attention={attention} header={<HomeHeader attention={attention} />} />
        )}
      </WhenLoaded>
      <AddButton label={t('reminder.add')} onPress={() => openScreen('TemplatePicker')} />
    </Screen>
  );
}
