import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { DueLine } from '@/entities/reminder/ui';
import { OccurrenceRow } from '@/features/answer-reminder/ui';
import { useToday, useWording } from '@/shared/hooks';
import { addDays } from '@/shared/time';
import { Button, GroupHeading, LoadingRows, NothingHere, Text, WhenLoaded } from '@/shared/ui';

import { type AgendaLine, dayLines, isHeading, overdueLines, withoutOverdue } from './agenda-lines';
import { addReminderOn, DatedList, type DatedViewProps } from './dated-list';
import { DayHeading } from './day-heading';
import { DayLine, LedgerRow, typeOfLine } from './item-line';
import { usePlace } from './place';
import { useAgendaDays, useOverdue } from './queries';
import { type Folds, useFolds } from './use-folds';

interface AgendaRowProps {
  line: AgendaLine;
  onToggle: Folds['toggle'];
  onEarlier(): void;
}

function AgendaRow({ line, onToggle, onEarlier }: AgendaRowProps): ReactElement {
  const { t } = useWording();
  switch (line.type) {
    case 'overdueHeading':
      return <GroupHeading tone="danger">{t('home.group.overdue')}</GroupHeading>;
    case 'dayHeading':
      return <DayHeading date={line.date} total={line.total} />;
    case 'earlier':
      return (
        <Button look="bare" icon="time-outline" label={t('calendar.earlier')} onPress={onEarlier} />
      );
    case 'noEarlier':
      return <Footnote text={t('calendar.noEarlier')} />;
    case 'overdueLedger':
      return <LedgerRow item={line.item} others={line.others} />;
    case 'overdueReminder': {
      const { tracked, current, standing } = line.attention;
      const shown = { reminder: tracked.reminder, occurrence: current };
      return (
        <OccurrenceRow
          {...shown}
          detail={<DueLine {...shown} otherMisses={standing.otherMisses} />}
        />
      );
    }
    default:
      return <DayLine line={line} onToggle={onToggle} />;
  }
}

const Footnote = ({ text }: { text: string }): ReactElement => (
  <Text size="small" tone="soft" className="py-3 text-center">
    {text}
  </Text>
);

/** What is overdue, then every day that has something, for as far as anything is due. */
export function AgendaView({ filter, header }: DatedViewProps): ReactElement {
  const { t } = useWording();
  const today = useToday();
  const visit = usePlace(({ returns }) => returns);
  const [visitWithEarlier, setVisitWithEarlier] = useState<number | null>(null);
  const showsEarlier = visitWithEarlier === visit;
  const overdue = useOverdue(filter);
  const later = useAgendaDays({ start: today, direction: 'later', filter, visit });
  const earlier = useAgendaDays({
    start: addDays(today, -1),
    direction: 'earlier',
    filter,
    visit,
    enabled: showsEarlier,
  });
  const { linesOf, toggle } = useFolds();

  // A page asked for in the middle of a reload would keep the outdated pages before it.
  const readOn = (query: typeof later): void => {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  };
  const showEarlier = (): void => (showsEarlier ? readOn(earlier) : setVisitWithEarlier(visit));
  const isAtFirstDay = earlier.isSuccess && !earlier.isPlaceholderData && !earlier.hasNextPage;
  const failed = [overdue, later, earlier].find(({ isError }) => isError);
  const lines: AgendaLine[] =
    overdue.data && later.data && !failed
      ? [
          ...overdueLines(overdue.data),
          { type: isAtFirstDay ? 'noEarlier' : 'earlier', key: 'earlier' },
          ...dayLines(earlier.data ?? [], linesOf),
          ...dayLines(withoutOverdue(later.data, overdue.data), linesOf),
        ]
      : [];

  const footer = failed ? (
    <WhenLoaded<unknown> query={failed}>{() => null}</WhenLoaded>
  ) : lines.length === 0 || later.hasNextPage ? (
    <LoadingRows count={2} />
  ) : lines.length > 1 ? (
    <Footnote text={t('calendar.noLater')} />
  ) : (
    <NothingHere
      icon="calendar-clear"
      title={t('calendar.empty.title')}
      message={t(filter ? 'calendar.empty.noMatch' : 'home.empty.first')}
      action={{ label: t('reminder.add'), onPress: () => addReminderOn(today) }}
    />
  );

  return (
    <DatedList
      addsOn={today}
      data={lines}
      getItemType={(line) =>
        line.type === 'item' || line.type === 'entry' ? typeOfLine(line) : line.type
      }
      renderItem={({ item, target }) => {
        const row = <AgendaRow line={item} onToggle={toggle} onEarlier={showEarlier} />;
        // The pinned copy is drawn outside the list's gutters, and its original is still read out.
        return target === 'StickyHeader' ? (
          <View aria-hidden testID="pinned-heading" className="bg-canvas px-gutter">
            {row}
          </View>
        ) : (
          row
        );
      }}
      stickyHeaderIndices={lines.flatMap((line, index) => (isHeading(line) ? index : []))}
      onEndReached={() => readOn(later)}
      onEndReachedThreshold={2}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
    />
  );
}
