import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { useToday, useWording } from '@/shared/hooks';
import { monthOf } from '@/shared/time';
import { Button, Text, WhenLoaded } from '@/shared/ui';

import { inDayOrder } from '../rules/items';
import { dayTotal } from '../rules/month';
import { addReminderOn, DatedList, type DatedViewProps } from './dated-list';
import { DayHeading } from './day-heading';
import { DayLine, typeOfLine } from './item-line';
import { MonthCard } from './month-card';
import { usePlace } from './place';
import { useMonthDays } from './queries';
import { useFolds } from './use-folds';

/** A month's grid over the items of the chosen day. */
export function CalendarView({ filter, header }: DatedViewProps): ReactElement {
  const { t } = useWording();
  const today = useToday();
  const wanted = usePlace(({ date }) => date) ?? today;
  const query = useMonthDays(monthOf(wanted), filter);
  const { linesOf, toggle } = useFolds();

  // The old month stays until the new one is read, so that no day is shown as empty by mistake.
  const [date, setDate] = useState(wanted);
  if (date !== wanted && !query.isPlaceholderData) setDate(wanted);
  const days = query.isError ? undefined : query.data;
  const items = inDayOrder(days?.get(date) ?? []);

  return (
    <DatedList
      addsOn={date}
      data={items.flatMap(linesOf)}
      getItemType={typeOfLine}
      renderItem={({ item }) => <DayLine line={item} onToggle={toggle} />}
      ListHeaderComponent={
        <>
          {header}
          <MonthCard wantedMonth={monthOf(wanted)} selected={date} days={days} />
          <DayHeading date={date} total={dayTotal(items)} />
        </>
      }
      ListEmptyComponent={
        <WhenLoaded query={query}>
          {() => (
            <View className="items-start gap-2">
              <Text tone="soft">{t(filter ? 'calendar.day.noMatch' : 'calendar.day.empty')}</Text>
              <Button
                look="tinted"
                icon="add"
                label={t('calendar.day.add')}
                className="max-w-full"
                onPress={() => addReminderOn(date)}
              />
            </View>
          )}
        </WhenLoaded>
      }
    />
  );
}
