import type { ReactElement } from 'react';

import { useWording } from '@/shared/hooks';
import { EARLIEST_DATE } from '@/shared/time';
import { PillSwitch, Stepper } from '@/shared/ui';

import { type Period, PERIOD_KINDS, type PeriodKind } from '../periods';
import { useRangeWords } from './words';

interface PeriodControlsProps {
  period: Period;
  canGoLater: boolean;
  onChoose(kind: PeriodKind): void;
  onStep(by: -1 | 1): void;
}

export function PeriodControls({
  period,
  canGoLater,
  onChoose,
  onStep,
}: PeriodControlsProps): ReactElement {
  const { t } = useWording();
  const rangeWords = useRangeWords();
  return (
    <>
      <PillSwitch
        label={t('statistics.period.label')}
        choices={PERIOD_KINDS.map((value) => ({ value, label: t(`statistics.period.${value}`) }))}
        value={period.kind}
        onChange={onChoose}
      />
      <Stepper
        title={rangeWords(period.range)}
        earlierLabel={t('statistics.period.earlier')}
        laterLabel={t('statistics.period.later')}
        canGoEarlier={period.range.from > EARLIEST_DATE}
        canGoLater={canGoLater}
        onStep={onStep}
      />
    </>
  );
}
