import type { ReactElement } from 'react';

import type { AttentionItem } from '@/entities/reminder';
import { DueLine } from '@/entities/reminder/ui';
import { OccurrenceRow } from '@/features/answer-reminder/ui';
import { groupBy } from '@/shared/collections';
import { useWording } from '@/shared/hooks';
import { openScreen } from '@/shared/navigation';
import { GroupHeading, NothingHere, ScreenList } from '@/shared/ui';

import type { Attention } from './use-attention';

type Line =
  | { type: 'heading'; key: string; group: AttentionItem['group'] }
  | { type: 'reminder'; key: string; item: AttentionItem };

const linesOf = ({ reminders }: Attention): Line[] =>
  [...groupBy(reminders, ({ group }) => group)].flatMap(([group, items]): Line[] => [
    { type: 'heading', key: group, group },
    ...items.map((item): Line => ({
      type: 'reminder',
      key: `reminder:${item.tracked.reminder.id}`,
      item,
    })),
  ]);

function AttentionLine({ line }: { line: Line }): ReactElement {
  const { t } = useWording();
  if (line.type === 'heading') {
    return (
      <GroupHeading tone={line.group === 'overdue' ? 'danger' : 'soft'}>
        {t(`home.group.${line.group}`)}
      </GroupHeading>
    );
  }
  const { tracked, current, standing } = line.item;
  return (
    <OccurrenceRow
      reminder={tracked.reminder}
      occurrence={current}
      detail={
        <DueLine
          reminder={tracked.reminder}
          occurrence={current}
          otherMisses={standing.otherMisses}
        />
      }
    />
  );
}

export function AttentionList({
  attention,
  header,
}: {
  attention: Attention;
  header: ReactElement;
}): ReactElement {
  const { t } = useWording();
  return (
    <ScreenList
      data={linesOf(attention)}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={({ item }) => <AttentionLine line={item} />}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <NothingHere
          icon="checkmark-done"
          title={t('home.empty.title')}
          message={t(attention.hasAnyReminder ? 'home.empty.clear' : 'home.empty.first')}
          action={{ label: t('reminder.add'), onPress: () => openScreen('TemplatePicker') }}
        />
      }
    />
  );
}
