import type { ReactElement } from 'react';
import { View } from 'react-native';

import { describeDose, isAnswered, occurrenceKey, REMINDERS_TOPIC } from '@/entities/reminder';
import { CATEGORY_LOOKS, DueLine } from '@/entities/reminder/ui';
import { useAnswers } from '@/features/answer-reminder/ui';
import { CLOCK_TOPIC, useStored, useWording } from '@/shared/hooks';
import { dotted } from '@/shared/i18n';
import {
  Button,
  IconButton,
  ItemRow,
  oncePerTap,
  QuickButtons,
  Span,
  Text,
  WhenLoaded,
} from '@/shared/ui';

import { findAlerted } from '../keeping/find-alerted';
import type { Announced } from '../messages';
import type { Subject } from '../payload';

function DoseRow({ reminder, occurrence }: Announced): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const answers = useAnswers();
  const { title } = reminder;
  const row = { testID: 'dose-row', ...CATEGORY_LOOKS[reminder.category], title };

  if (isAnswered(occurrence)) {
    return (
      <ItemRow
        {...row}
        detail={
          <Span tone={occurrence.outcome === 'done' ? 'good' : 'soft'}>
            {dotted(
              t(`reminder.outcome.${occurrence.outcome}`),
              describeDose(reminder, occurrence, wording),
            )}
          </Span>
        }
        actions={
          <IconButton
            icon="arrow-undo-outline"
            label={`${t('common.undo')}: ${title}`}
            onPress={oncePerTap(() => answers.reopen(reminder, occurrence))}
          />
        }
      />
    );
  }
  return (
    <ItemRow
      {...row}
      detail={<DueLine reminder={reminder} occurrence={occurrence} />}
      onPress={() => answers.offer(reminder, occurrence)}
      actions={
        <QuickButtons
          title={title}
          onDone={() => answers.done(reminder, occurrence)}
          onSnooze={() => answers.snooze(reminder, occurrence)}
        />
      }
    />
  );
}

interface DoseListProps {
  subjects: Subject[];
  onClose(): void;
}

/** The doses of one alert, each answered by itself. */
export function DoseList({ subjects, onClose }: DoseListProps): ReactElement {
  const { t } = useWording();
  const query = useStored({
    key: ['alerted-doses', ...subjects.map(occurrenceKey)],
    topics: [REMINDERS_TOPIC, CLOCK_TOPIC],
    read: (reading) => findAlerted(reading, subjects),
  });
  return (
    <WhenLoaded query={query}>
      {(doses) => (
        <View>
          {doses.map((dose) => (
            <DoseRow key={occurrenceKey(dose.occurrence)} {...dose} />
          ))}
          {/* Tall enough for the toast, whose Undo must not land on the next dose's Done. */}
          <View className="min-h-16 justify-center">
            <Text size="small" tone="soft" className="text-center">
              {t('alerts.dosesHelp')}
            </Text>
          </View>
          <Button look="outlined" label={t('common.ok')} onPress={onClose} />
        </View>
      )}
    </WhenLoaded>
  );
}
