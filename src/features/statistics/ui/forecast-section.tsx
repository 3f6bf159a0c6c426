import type { ReactElement } from 'react';

import { REMINDERS_TOPIC } from '@/entities/reminder';
import { useWording } from '@/shared/hooks';
import { openScreen } from '@/shared/navigation';
import { Notice, Surface, WhenLoaded } from '@/shared/ui';

import { amountOf, type Forecast, readForecast, type YearlyCost } from '../forecast';
import { AmountChart } from './graph-panel';
import { FigureCard, FigureLine } from './figure-card';
import { openListing } from './open-listing';
import { useFigures } from './use-figures';
import { describeYearlyCost, useRangeWords } from './words';

const YEARLY_COSTS_SHOWN = 5;

function YearlyCosts({ costs }: { costs: YearlyCost[] }): ReactElement {
  const wording = useWording();
  const { t, format } = wording;
  return (
    <FigureCard title={t('statistics.forecast.yearly')}>
      {costs.slice(0, YEARLY_COSTS_SHOWN).map((cost) => (
        <FigureLine
          key={cost.reminder.id}
          label={cost.reminder.title}
          detail={describeYearlyCost(cost, wording)}
          value={format.money(cost.amount)}
          onPress={() => openScreen('ReminderDetail', { reminderId: cost.reminder.id })}
        />
      ))}
      {costs.length > 1 && (
        <FigureLine
          label={t('statistics.forecast.allBills', { number: format.number(costs.length) })}
          value={format.money(amountOf(costs))}
          onPress={() => openListing({ of: 'yearlyCosts' })}
        />
      )}
    </FigureCard>
  );
}

function ForecastCards({
  range,
  months,
  amount,
  heaviest,
  yearlyCosts,
  withoutAmount,
}: Forecast): ReactElement {
  const { t, format } = useWording();
  const rangeWords = useRangeWords();
  return (
    <>
      {heaviest ? (
        <AmountChart
          title={t('statistics.forecast.title')}
          tone="violet"
          months={months}
          onOpen={(touched) => openListing({ of: 'forecast', range: touched })}
        >
          <FigureLine
            label={t('statistics.forecast.total')}
            value={format.money(amount)}
            onPress={() => openListing({ of: 'forecast', range })}
          />
          <FigureLine
            label={t('statistics.forecast.heaviest')}
            detail={rangeWords(heaviest.range)}
            value={format.money(heaviest.amount)}
            onPress={() => openListing({ of: 'forecast', range: heaviest.range })}
          />
        </AmountChart>
      ) : (
        <Notice
          icon="calendar-outline"
          tone="soft"
          title={t('statistics.forecast.none')}
          message={t('statistics.forecast.noneHelp')}
        />
      )}
      {yearlyCosts.length > 0 && <YearlyCosts costs={yearlyCosts} />}
      {withoutAmount.length > 0 && (
        <Surface corner="row" className="px-4 py-1">
          <FigureLine
            label={t('statistics.forecast.withoutAmount', { count: withoutAmount.length })}
            onPress={() => openListing({ of: 'withoutAmount' })}
          />
        </Surface>
      )}
    </>
  );
}

export function ForecastFigures(): ReactElement {
  const query = useFigures({
    key: ['forecast'],
    topics: [REMINDERS_TOPIC],
    load: ({ database }) => database.read(readForecast),
  });
  return <WhenLoaded query={query}>{(forecast) => <ForecastCards {...forecast} />}</WhenLoaded>;
}
