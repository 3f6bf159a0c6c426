import { type ReactElement, useState } from 'react';

import { occurrenceKey } from '@/entities/reminder';
import { HistoryRow } from '@/features/answer-reminder/ui';
import { useWording } from '@/shared/hooks';
import { closeScreens, openScreen, type ScreenProps } from '@/shared/navigation';
import { IconButton, NothingHere, Screen, ScreenList, Text, WhenLoaded } from '@/shared/ui';

import { ReminderSummary } from './reminder-summary';
import { useReminderDetail } from './use-reminder-detail';

const HISTORY_PAGE = 60;

export function ReminderDetailScreen({ route }: ScreenProps<'ReminderDetail'>): ReactElement {
  const { t } = useWording();
  const { reminderId, focus } = route.params;
  const [historyLength, setHistoryLength] = useState(HISTORY_PAGE);
  const query = useReminderDetail(reminderId, focus, historyLength);
  const reminder = query.data?.tracked.reminder;

  return (
    <Screen
      title={reminder?.title ?? t('detail.title')}
      actions={
        reminder && (
          <IconButton
            icon="create-outline"
            label={t('common.edit')}
            onPress={() => openScreen('ReminderEditor', { reminderId })}
          />
        )
      }
    >
      <WhenLoaded query={query}>
        {(detail) =>
          detail ? (
            <ScreenList
              data={detail.history}
              keyExtractor={occurrenceKey}
              renderItem={({ item }) => (
                <HistoryRow reminder={detail.tracked.reminder} occurrence={item} />
              )}
              onEndReached={() => detail.hasMoreHistory && setHistoryLength(historyLength * 2)}
              ListHeaderComponent={<ReminderSummary detail={detail} />}
              ListEmptyComponent={<Text tone="soft">{t('detail.noHistory')}</Text>}
            />
          ) : (
            <NothingHere
              icon="trash"
              tone="soft"
              title={t('reminder.refusal.gone')}
              action={{ label: t('common.back'), onPress: () => closeScreens() }}
            />
          )
        }
      </WhenLoaded>
    </Screen>
  );
}
