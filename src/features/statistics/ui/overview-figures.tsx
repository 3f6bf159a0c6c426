import type { ReactElement } from 'react';

import { useWording } from '@/shared/hooks';
import type { Wording } from '@/shared/i18n';
import { openScreen } from '@/shared/navigation';
import { HeadlineCard, NothingHere, Text, Touchable } from '@/shared/ui';

import { completionPercent } from '../history/tallies';
import type { Overview } from '../reports';
import { openHistory } from './open-listing';
import { OutcomeTiles } from './tally-tiles';
import { useRangeWords } from './words';

const describeChange = (points: number, { t }: Wording): string =>
  points === 0
    ? t('statistics.change.none')
    : t(points > 0 ? 'statistics.change.up' : 'statistics.change.down', {
        count: Math.abs(points),
      });

/** The completion rate and its three counts, or why there are none. */
export function OverviewFigures({ overview }: { overview: Overview }): ReactElement {
  const wording = useWording();
  const { t, format } = wording;
  const rangeWords = useRangeWords();
  const { period, total, earlier, hasReminders } = overview;
  const { range, before } = period;
  const percent = completionPercent(total);
  const earlierPercent = earlier && completionPercent(earlier);

  if (percent === null) {
    const add = { label: t('reminder.add'), onPress: () => openScreen('TemplatePicker') };
    return (
      <NothingHere
        icon="stats-chart"
        title={t(hasReminders ? 'statistics.empty.period' : 'statistics.empty.first')}
        message={t(hasReminders ? 'statistics.empty.periodHelp' : 'statistics.empty.firstHelp')}
        action={hasReminders ? undefined : add}
      />
    );
  }
  return (
    <>
      <Touchable onPress={() => openHistory({ range })}>
        <HeadlineCard
          caption={t('statistics.completed')}
          figure={format.percent(percent / 100)}
          note={
            earlierPercent === null ? undefined : describeChange(percent - earlierPercent, wording)
          }
        >
          {before && earlierPercent !== null && (
            <Text size="small" tone="soft">
              {t('statistics.against', {
                figure: format.percent(earlierPercent / 100),
                range: rangeWords(before),
              })}
            </Text>
          )}
        </HeadlineCard>
      </Touchable>
      <OutcomeTiles tally={total} filter={{ range }} />
    </>
  );
}
