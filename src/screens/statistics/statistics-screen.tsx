import { type ReactElement, useDeferredValue, useEffect, useState } from 'react';

import { periodAt, type PeriodKind } from '@/features/statistics';
import {
  ForecastFigures,
  LedgerFigures,
  OutcomeCharts,
  OverviewFigures,
  PaidFigures,
  PatternFigures,
  PeriodControls,
  useOverview,
} from '@/features/statistics/ui';
import { useRuntime, useToday, useWording } from '@/shared/hooks';
import { Button, Screen, WhenLoaded } from '@/shared/ui';

import { SectionedPage } from './sectioned-page';

export function StatisticsScreen(): ReactElement {
  const { t, format } = useWording();
  const { analytics } = useRuntime();
  const today = useToday();
  const [kind, setKind] = useState<PeriodKind>('thirtyDays');
  const [steps, setSteps] = useState(0);
  const period = periodAt(kind, steps, today, format.firstWeekday);
  const query = useOverview(period);
  const overview = query.isError ? undefined : query.data;
  // What lies further down is neither read nor drawn until the top is on show.
  const painted = useDeferredValue(overview);
  const hasLater = !query.isPlaceholderData && overview?.hasLaterEntries === true;

  useEffect(() => analytics.track('statistics_opened'), [analytics]);

  return (
    <Screen
      title={t('more.Statistics.title')}
      actions={
        steps !== 0 && <Button look="bare" label={t('common.today')} onPress={() => setSteps(0)} />
      }
    >
      <SectionedPage
        top={
          <>
            <PeriodControls
              period={period}
              canGoLater={steps < 0 || hasLater}
              onStep={(by) => setSteps(steps + by)}
              onChoose={(chosen) => {
                setKind(chosen);
                setSteps(0);
              }}
            />
            <WhenLoaded query={query}>{(data) => <OverviewFigures overview={data} />}</WhenLoaded>
          </>
        }
        sections={
          overview
            ? [
                {
                  title: t('statistics.section.keepingUp'),
                  content: (
                    <>
                      <OutcomeCharts overview={overview} />
                      {painted && <PatternFigures range={painted.period.range} />}
                    </>
                  ),
                },
                {
                  title: t('statistics.paid'),
                  content: painted && <PaidFigures overview={painted} />,
                },
                {
                  title: t('statistics.section.forecast'),
                  content: painted && <ForecastFigures />,
                },
                {
                  title: t('statistics.section.ledgers'),
                  content: painted && <LedgerFigures range={painted.period.range} />,
                },
              ]
            : []
        }
      />
    </Screen>
  );
}
