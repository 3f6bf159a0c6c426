import type { ReactElement } from 'react';

import { useWording } from '@/shared/hooks';
import type { Tone } from '@/shared/theme';
import { type Tile, TileRow } from '@/shared/ui';

import { FINAL_OUTCOMES, type HistoryFilter } from '../history/filter';
import type { Tally } from '../history/tallies';
import { openHistory } from './open-listing';

interface TallyProps {
  tally: Tally;
  filter: HistoryFilter;
}

const FIGURE_TONES = { done: 'good', skipped: 'ink', missed: 'danger' } satisfies Record<
  string,
  Tone
>;

export function OutcomeTiles({ tally, filter }: TallyProps): ReactElement {
  const { t, format } = useWording();
  return (
    <TileRow
      tiles={FINAL_OUTCOMES.map((only) => ({
        caption: t(`reminder.outcome.${only}`),
        figure: format.number(tally[only]),
        tone: tally[only] > 0 ? FIGURE_TONES[only] : 'ink',
        onPress: () => openHistory({ ...filter, only }),
      }))}
    />
  );
}

export function TimelinessTiles({
  tally,
  filter,
  showsPaid,
}: TallyProps & { showsPaid?: boolean }): ReactElement | null {
  const { t, format } = useWording();
  if (tally.done === 0) return null;
  const tile = (only: 'onTime' | 'late' | 'paid', figure: string, tone?: Tone): Tile => ({
    caption: t(`statistics.${only}`),
    figure,
    tone,
    onPress: () => openHistory({ ...filter, only }),
  });
  return (
    <TileRow
      tiles={[
        tile('onTime', format.number(tally.done - tally.late)),
        tile('late', format.number(tally.late), tally.late > 0 ? 'caution' : 'ink'),
        ...(showsPaid && tally.paid > 0 ? [tile('paid', format.money(tally.paid))] : []),
      ]}
    />
  );
}
