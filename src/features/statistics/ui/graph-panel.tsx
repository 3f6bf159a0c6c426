import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useWording } from '@/shared/hooks';
import { useIsCramped } from '@/shared/theme';
import type { DateKey, DateSpan } from '@/shared/time';
import type { Amount } from '@/shared/typed-input';
import { IconButton, Text } from '@/shared/ui';

import { type Bar, BarPlot, heightOf, type Series } from './bar-plot';
import { FigureCard, FigureLine } from './figure-card';
import { ToneDot } from './share-bar';
import { useRangeWords } from './words';

interface GraphPanelProps {
  title: string;
  bars: Bar[];
  series: Series[];
  unit: 'count' | 'money';
  onOpen(range: DateSpan): void;
  /** Shown under the chart. */
  children?: ReactNode;
}

function Legend({ series }: { series: Series[] }): ReactElement {
  return (
    <View aria-hidden className="flex-row flex-wrap gap-x-4 pt-1">
      {series.map(({ label, tone }) => (
        <View key={label} className="flex-row items-center gap-1.5">
          <ToneDot tone={tone} />
          <Text size="caption" tone="soft">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** Touching a bar shows its values, and touching it or them again lists its entries. */
export function GraphPanel({
  title,
  bars,
  series,
  unit,
  onOpen,
  children,
}: GraphPanelProps): ReactElement {
  const { t } = useWording();
  const rangeWords = useRangeWords();
  const isCramped = useIsCramped();
  const [isListed, setIsListed] = useState(false);
  const [chosenDate, setChosenDate] = useState<DateKey>();
  const index = bars.findIndex(({ range }) => range.from === chosenDate);
  const chosen = bars[index];
  const filled = bars.filter((bar) => heightOf(bar) > 0);
  const span = rangeWords({ from: bars[0]!.range.from, to: bars[bars.length - 1]!.range.to });

  const lineOf = ({ range, figures }: Bar): ReactElement => (
    <FigureLine
      key={range.from}
      label={rangeWords(range)}
      detail={figures || t('statistics.chart.nothing')}
      onPress={() => onOpen(range)}
    />
  );
  // A day's bar is narrower than a finger, so its neighbours are a button away.
  const neighbour = (by: -1 | 1): ReactElement => (
    <IconButton
      icon={by < 0 ? 'chevron-back' : 'chevron-forward'}
      label={t(by < 0 ? 'statistics.chart.earlier' : 'statistics.chart.later')}
      disabled={!bars[index + by]}
      onPress={() => setChosenDate(bars[index + by]?.range.from)}
    />
  );
  const touch = (touched: number): void => {
    const { range } = bars[touched]!;
    if (touched === index) onOpen(range);
    else setChosenDate(range.from);
  };

  return (
    <FigureCard
      title={title}
      note={span}
      action={
        filled.length > 0 && (
          <IconButton
            look="bare"
            className="-mr-2 -mt-2"
            icon={isListed ? 'bar-chart-outline' : 'list'}
            label={t(isListed ? 'statistics.chart.asBars' : 'statistics.chart.asList', { title })}
            onPress={() => setIsListed(!isListed)}
          />
        )
      }
    >
      {filled.length === 0 ? (
        <Text size="small" tone="soft" className="py-2">
          {t('statistics.chart.nothing')}
        </Text>
      ) : isListed ? (
        <View>{filled.map(lineOf)}</View>
      ) : (
        <>
          <View
            accessible
            role="img"
            aria-label={filled.map((bar) => `${rangeWords(bar.range)}: ${bar.figures}`).join('. ')}
            className="pt-4"
          >
            <BarPlot
              bars={bars}
              series={series}
              unit={unit}
              chosen={chosen ? index : null}
              onTouch={touch}
            />
          </View>
          {series.length > 1 && <Legend series={series} />}
          {chosen && (
            <View className={`gap-2 pt-1 ${isCramped ? '' : 'flex-row items-center'}`}>
              <View
                aria-live="polite"
                className={`rounded-control bg-well px-3 ${isCramped ? '' : 'flex-1'}`}
              >
                {lineOf(chosen)}
              </View>
              <View className="flex-row justify-end gap-2">
                {neighbour(-1)}
                {neighbour(1)}
              </View>
            </View>
          )}
        </>
      )}
      {children}
    </FigureCard>
  );
}

interface AmountChartProps extends Pick<GraphPanelProps, 'title' | 'onOpen' | 'children'> {
  months: { range: DateSpan; amount: Amount }[];
  tone: Series['tone'];
}

export function AmountChart({ months, tone, ...card }: AmountChartProps): ReactElement {
  const { format } = useWording();
  return (
    <GraphPanel
      {...card}
      unit="money"
      series={[{ label: card.title, tone }]}
      bars={months.map(({ range, amount }) => ({
        range,
        values: [amount],
        figures: format.money(amount),
      }))}
    />
  );
}
