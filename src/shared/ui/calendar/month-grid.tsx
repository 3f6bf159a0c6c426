import { createContext, type ReactElement, type ReactNode, use } from 'react';
import { View } from 'react-native';
import Calendar from 'react-native-calendars/src/calendar';

import { useWording } from '@/shared/hooks';
import { addDays, type DateKey, type MonthKey, startOfWeek } from '@/shared/time';

import { Text } from '../basics/text';

type DrawDay = (date: DateKey) => ReactNode;

// The library memoises its cells, so they get their content past it.
const DrawDayContext = createContext<DrawDay>(() => null);

function Cell({ date }: { date?: { dateString: string } }): ReactNode {
  const drawDay = use(DrawDayContext);
  return date ? drawDay(date.dateString) : null;
}

function WeekdayNames(): ReactElement {
  const { format } = useWording();
  const first = startOfWeek('2023-01-01', format.firstWeekday);
  return (
    <View aria-hidden className="flex-row pb-1">
      {[0, 1, 2, 3, 4, 5, 6].map((offset) => (
        <Text
          key={offset}
          size="caption"
          tone="soft"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          className="flex-1 text-center"
        >
          {format.date(addDays(first, offset), 'shortWeekday')}
        </Text>
      ))}
    </View>
  );
}

const BARE_THEME = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 0,
  'stylesheet.calendar.main': { container: {}, dayContainer: { flex: 1 } },
};

/** A month's weeks under the names of the weekdays. The caller draws each day. */
export function MonthGrid({ month, drawDay }: { month: MonthKey; drawDay: DrawDay }): ReactElement {
  const { format } = useWording();
  return (
    <DrawDayContext value={drawDay}>
      <Calendar
        key={`${month}${format.firstWeekday}`}
        current={`${month}-15`}
        firstDay={format.firstWeekday}
        customHeader={WeekdayNames}
        dayComponent={Cell}
        theme={BARE_THEME}
      />
    </DrawDayContext>
  );
}

interface DayNumberProps {
  date: DateKey;
  isSelected: boolean;
  isToday: boolean;
  isOutside: boolean;
}

export function DayNumber({ date, isSelected, isToday, isOutside }: DayNumberProps): ReactElement {
  const ring = isSelected
    ? 'border-accent bg-accent'
    : isToday
      ? 'border-accent'
      : 'border-transparent';
  return (
    <View className={`min-h-8 min-w-8 items-center justify-center rounded-full border ${ring}`}>
      <Text
        maxFontSizeMultiplier={1.4}
        weight={isSelected || isToday ? 'bold' : 'regular'}
        tone={isSelected ? 'onAccent' : isToday ? 'accent' : isOutside ? 'soft' : 'ink'}
      >
        {Number(date.slice(8))}
      </Text>
    </View>
  );
}
