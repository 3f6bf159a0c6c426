import type { ReactElement } from 'react';

import { REMINDERS_TOPIC } from '@/entities/reminder';
import { CATEGORY_LOOKS } from '@/entities/reminder/ui';
import { useWording } from '@/shared/hooks';
import { type DateSpan, monthOf } from '@/shared/time';
import { Notice, type Tile, TileRow, WhenLoaded } from '@/shared/ui';

import type { Tally } from '../history/tallies';
import { type Overview, readPaidByMonth } from '../reports';
import { AmountChart } from './graph-panel';
import { FigureCard } from './figure-card';
import { openHistory } from './open-listing';
import { ShareBar } from './share-bar';
import { useFigures } from './use-figures';
import { useRangeWords } from './words';

function PaidByCategory({ overview }: { overview: Overview }): ReactElement | null {
  const { t, format } = useWording();
  const rangeWords = useRangeWords();
  const { period, total, categories } = overview;
  const { range } = period;
  if (total.paid === 0) return null;
  return (
    <FigureCard title={t('statistics.money.byCategory')} note={rangeWords(range)}>
      {categories
        .filter(({ paid }) => paid > 0)
        .sort((one, other) => other.paid - one.paid)
        .map(({ category, paid }) => (
          <ShareBar
            key={category}
            label={t(`reminder.category.${category}`)}
            value={format.money(paid)}
            share={paid / total.paid}
            tone={CATEGORY_LOOKS[category].tone}
            onPress={() => openHistory({ range, category, only: 'paid' })}
          />
        ))}
    </FigureCard>
  );
}

export function PaidFigures({ overview }: { overview: Overview }): ReactElement {
  const { t, format } = useWording();
  const rangeWords = useRangeWords();
  const { period, total, earlier } = overview;
  const { range, before } = period;
  const query = useFigures({
    key: ['paid', monthOf(range.to)],
    topics: [REMINDERS_TOPIC],
    load: ({ database }) => database.read((reading) => readPaidByMonth(reading, range)),
  });
  const tileOf = (dates: DateSpan, { paid }: Tally, tone: Tile['tone']): Tile => ({
    caption: rangeWords(dates),
    figure: format.money(paid),
    tone,
    onPress: () => openHistory({ range: dates, only: 'paid' }),
  });
  return (
    <WhenLoaded query={query}>
      {(months) =>
        months.every(({ paid }) => paid === 0) && !earlier?.paid ? (
          <Notice
            icon="wallet-outline"
            tone="soft"
            title={t('statistics.money.none')}
            message={t('statistics.money.noneHelp')}
          />
        ) : (
          <>
            <TileRow
              tiles={[
                tileOf(range, total, 'accent'),
                ...(before && earlier ? [tileOf(before, earlier, 'soft')] : []),
              ]}
            />
            <PaidByCategory overview={overview} />
            <AmountChart
              title={t('statistics.money.byMonth')}
              tone="accent"
              months={months.map((month) => ({ range: month.range, amount: month.paid }))}
              onOpen={(touched) => openHistory({ range: touched, only: 'paid' })}
            />
          </>
        )
      }
    </WhenLoaded>
  );
}
