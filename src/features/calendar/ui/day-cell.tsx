import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useWording } from '@/shared/hooks';
import { type Palette, usePalette } from '@/shared/theme';
import type { DateKey } from '@/shared/time';
import { DayNumber, Touchable } from '@/shared/ui';

import type { DayItem } from '../model';
import { markedItems } from '../rules/month';
import { LOOKS } from './looks';

const MARK_SIZE = 8;
const MIDDLE = MARK_SIZE / 2;

/** Each state has a shape of its own, so that none is told by colour alone. */
function drawMark(item: DayItem, index: number, palette: Palette): ReactElement {
  const x = index * MARK_SIZE + MIDDLE;
  const color = palette[LOOKS[item.category].tone];
  const radius = item.isRoutine ? 1.5 : 2.75;
  const outline = { fill: 'none', stroke: color, strokeWidth: item.isRoutine ? 0.8 : 1.2 };
  if (item.state === 'overdue') {
    return <Path key={index} d={`M${x} 0.4l3.8 6.8h-7.6z`} fill={palette.danger} />;
  }
  if (item.state === 'lapsed') {
    const side = 2 * radius - 0.5;
    const cross = `M${x - side / 2} ${MIDDLE - side / 2}l${side} ${side}m0 -${side}l-${side} ${side}`;
    return <Path key={index} d={cross} {...outline} />;
  }
  return item.state === 'open' ? (
    <Circle key={index} cx={x} cy={MIDDLE} r={radius} fill={color} />
  ) : (
    <Circle key={index} cx={x} cy={MIDDLE} r={radius - outline.strokeWidth / 3} {...outline} />
  );
}

interface DayCellProps {
  date: DateKey;
  items: readonly DayItem[] | undefined;
  isSelected: boolean;
  isToday: boolean;
  isOutside: boolean;
  onPress(date: DateKey): void;
}

export function DayCell({ items = [], onPress, ...day }: DayCellProps): ReactElement {
  const { t, format } = useWording();
  const palette = usePalette();
  const marked = markedItems(items);
  const overdue = items.filter(({ state }) => state === 'overdue').length;
  const label = [
    day.isToday && t('common.today'),
    format.date(day.date, 'long'),
    items.length > 0 ? t('calendar.items', { count: items.length }) : t('calendar.noItems'),
    overdue > 0 && t('home.overdueCount', { count: overdue }),
  ];
  return (
    <Touchable
      testID="calendar-day"
      aria-label={label.filter(Boolean).join(', ')}
      aria-pressed={day.isSelected}
      accessibilityState={{ selected: day.isSelected }}
      onPress={() => onPress(day.date)}
      className="items-center pb-2"
    >
      <DayNumber {...day} />
      <View className={day.isOutside ? 'h-2 opacity-50' : 'h-2'}>
        {marked.length > 0 && (
          <Svg aria-hidden width={marked.length * MARK_SIZE} height={MARK_SIZE}>
            {marked.map((item, index) => drawMark(item, index, palette))}
          </Svg>
        )}
      </View>
    </Touchable>
  );
}
