import { type ReactElement, useState } from 'react';

import { REMINDERS_TOPIC } from '@/entities/reminder';
import { CATEGORY_LOOKS, OUTCOME_LOOKS } from '@/entities/reminder/ui';
import { useWording } from '@/shared/hooks';
import type { DateSpan } from '@/shared/time';
import { Button, Caption, WhenLoaded } from '@/shared/ui';

import { FINAL_OUTCOMES } from '../history/filter';
import { countOf } from '../history/tallies';
import { type Overview, type Patterns, readPatterns } from '../reports';
import { GraphPanel } from './graph-panel';
import { FigureCard, FigureLine } from './figure-card';
import { InsightRow } from './insight-row';
import { MedicineCard } from './medicine-card';
import { openHistory } from './open-listing';
import { ShareBar } from './share-bar';
import { TimelinessTiles } from './tally-tiles';
import { useFigures } from './use-figures';
import { describeShare, describeTally } from './words';

const MEDICINES_AT_A_TIME = 6;

export function OutcomeCharts({ overview }: { overview: Overview }): ReactElement | null {
  const wording = useWording();
  const { t } = wording;
  const { period, total, overTime, categories } = overview;
  const { range } = period;
  if (countOf(total) === 0) return null;
  return (
    <>
      <GraphPanel
        key={period.kind}
        title={t(period.kind === 'year' ? 'statistics.monthByMonth' : 'statistics.dayByDay')}
        unit="count"
        series={FINAL_OUTCOMES.map((outcome) => ({
          label: t(`reminder.outcome.${outcome}`),
          tone: OUTCOME_LOOKS[outcome].tone,
        }))}
        bars={overTime.map((tally) => ({
          range: tally.range,
          values: FINAL_OUTCOMES.map((outcome) => tally[outcome]),
          figures: describeTally(tally, wording),
        }))}
        onOpen={(touched) => openHistory({ range: touched })}
      />
      <FigureCard title={t('statistics.byCategory')}>
        {categories.map((tally) => (
          <ShareBar
            key={tally.category}
            label={t(`reminder.category.${tally.category}`)}
            value={describeShare(tally.done, tally, wording)}
            detail={describeTally({ ...tally, done: 0 }, wording)}
            share={tally.done / countOf(tally)}
            tone={CATEGORY_LOOKS[tally.category].tone}
            onPress={() => openHistory({ range, category: tally.category })}
          />
        ))}
      </FigureCard>
      <TimelinessTiles tally={total} filter={{ range }} />
    </>
  );
}

function PatternCards({ range, insights, mostMissed, medicines }: Patterns): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const [medicinesShown, setMedicinesShown] = useState(MEDICINES_AT_A_TIME);
  return (
    <>
      {insights.length > 0 && (
        <Caption role="heading" aria-level={3} className="pt-2">
          {t('statistics.insight.title')}
        </Caption>
      )}
      {insights.map((insight) => (
        <InsightRow key={insight.rule} insight={insight} range={range} />
      ))}
      {mostMissed.length > 0 && (
        <FigureCard title={t('statistics.mostMissed')}>
          {mostMissed.map(({ reminder, tally }) => (
            <FigureLine
              key={reminder.id}
              label={reminder.title}
              value={describeShare(tally.missed, tally, wording)}
              onPress={() => openHistory({ range, reminderId: reminder.id, only: 'missed' })}
            />
          ))}
        </FigureCard>
      )}
      {medicines.slice(0, medicinesShown).map((medicine) => (
        <MedicineCard
          key={medicine.reminder.id}
          title={medicine.reminder.title}
          medicine={medicine}
          filter={{ range }}
        />
      ))}
      {medicines.length > medicinesShown && (
        <Button
          look="tinted"
          label={t('statistics.medicine.more')}
          onPress={() => setMedicinesShown(medicinesShown + MEDICINES_AT_A_TIME)}
        />
      )}
    </>
  );
}

/** Insights, the most missed reminders, and each medicine. */
export function PatternFigures({ range }: { range: DateSpan }): ReactElement {
  const query = useFigures({
    key: ['patterns', range],
    topics: [REMINDERS_TOPIC],
    load: ({ database }) => database.read((reading) => readPatterns(reading, range)),
  });
  return <WhenLoaded query={query}>{(patterns) => <PatternCards {...patterns} />}</WhenLoaded>;
}
