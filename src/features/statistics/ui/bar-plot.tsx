import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';

import { sumBy } from '@/shared/collections';
import { useWording } from '@/shared/hooks';
import { isLatinScript, type Tone, useIsCramped, usePalette } from '@/shared/theme';
import type { DateSpan } from '@/shared/time';
import { Text } from '@/shared/ui';

export interface Bar {
  /** A day, a month or a part of one. */
  range: DateSpan;
  /** One for each series, stacked from the bottom. */
  values: number[];
  /** Its values in words. */
  figures: string;
}

export interface Series {
  label: string;
  tone: Tone;
}

interface BarPlotProps {
  bars: Bar[];
  series: Series[];
  unit: 'count' | 'money';
  chosen: number | null;
  onTouch(index: number): void;
}

const HEIGHT = 112;
const THINNEST_PART = 2;
const PART_GAP = 1;
const BAR_SHARE_OF_SLOT = 0.68;
/** In Hindi and Telugu a month's initial is a syllable, wider than its bar. */
const MOST_NAMED_BARS = { latin: 13, other: 7 };

export const heightOf = ({ values }: Bar): number => sumBy(values, (value) => value);

/** Half of the axis: the least round whole number whose double is not below the tallest bar. */
function axisStep(tallest: number): number {
  for (let power = 1; ; power *= 10) {
    const step = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8]
      .map((factor) => factor * power)
      .find((candidate) => Number.isInteger(candidate) && 2 * candidate >= tallest);
    if (step) return step;
  }
}

function partsOf({ values }: Bar, top: number): { y: number; height: number; layer: number }[] {
  let y = HEIGHT;
  return values.flatMap((value, layer) => {
    if (value === 0) return [];
    const gap = y < HEIGHT ? PART_GAP : 0;
    const height = Math.max(THINNEST_PART, (HEIGHT * value) / top - gap);
    y = Math.max(0, y - height - gap);
    return [{ y, height, layer }];
  });
}

function DateAxis({ bars }: { bars: Bar[] }): ReactElement {
  const { format, language } = useWording();
  const isDaily = bars.every(({ range }) => range.from === range.to);
  const mostNamed = isLatinScript(language) ? MOST_NAMED_BARS.latin : MOST_NAMED_BARS.other;
  const namesEach = !useIsCramped() && bars.length <= mostNamed;
  const named = namesEach ? bars : [bars[0]!, bars[bars.length - 1]!];
  const [each, ends] = isDaily
    ? (['shortWeekday', 'dayMonth'] as const)
    : (['narrowMonth', 'shortMonth'] as const);
  return (
    <View className="flex-row justify-between pt-1.5">
      {named.map(({ range }) => (
        <Text
          key={range.from}
          size="caption"
          tone="soft"
          className={namesEach ? 'flex-1 text-center' : 'shrink'}
        >
          {format.date(range.from, namesEach ? each : ends)}
        </Text>
      ))}
    </View>
  );
}

/** The drawing alone. Screen readers and keyboards use the chart's list instead. */
export function BarPlot({ bars, series, unit, chosen, onTouch }: BarPlotProps): ReactElement {
  const { format } = useWording();
  const palette = usePalette();
  const scale = unit === 'money' ? 100 : 1;
  const step = scale * axisStep(Math.max(...bars.map(heightOf)) / scale);
  const slot = 100 / bars.length;
  return (
    <View aria-hidden className="flex-row gap-2">
      <View
        className="pointer-events-none max-w-[50%]"
        style={{ height: 1.5 * HEIGHT, marginVertical: -HEIGHT / 4 }}
      >
        {[2 * step, step, 0].map((value) => (
          <View key={value} className="flex-1 items-end justify-center">
            <Text size="caption" tone="soft" className="max-w-full">
              {unit === 'money' ? format.money(value) : format.number(value)}
            </Text>
          </View>
        ))}
      </View>
      <View className="flex-1">
        <Svg width="100%" height={HEIGHT}>
          {[0.5, HEIGHT / 2, HEIGHT - 0.5].map((y) => (
            <Line key={y} x1="0%" x2="100%" y1={y} y2={y} stroke={palette.hairline} />
          ))}
          {chosen !== null && (
            <Rect x={`${chosen * slot}%`} width={`${slot}%`} height={HEIGHT} fill={palette.well} />
          )}
          {bars.flatMap((bar, index) =>
            partsOf(bar, 2 * step).map(({ y, height, layer }) => (
              <Rect
                key={`${index}.${layer}`}
                x={`${(index + (1 - BAR_SHARE_OF_SLOT) / 2) * slot}%`}
                y={y}
                width={`${BAR_SHARE_OF_SLOT * slot}%`}
                height={height}
                rx={2}
                fill={palette[series[layer]!.tone]}
                opacity={chosen === null || chosen === index ? 1 : 0.45}
              />
            )),
          )}
        </Svg>
        <DateAxis bars={bars} />
        <View className="absolute inset-0 flex-row">
          {bars.map(({ range }, index) => (
            <Pressable
              key={range.from}
              testID={`bar-${range.from}`}
              tabIndex={-1}
              style={{ flex: 1 }}
              onPress={() => onTouch(index)}
            />
          ))}
        </View>
      </View>
    </View>
  );
}
