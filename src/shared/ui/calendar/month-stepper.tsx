import type { ReactElement } from 'react';

import { useWording } from '@/shared/hooks';
import { EARLIEST_DATE, LATEST_DATE, type MonthKey, monthOf, shiftMonth } from '@/shared/time';

import { Stepper } from '../basics/stepper';

interface MonthStepperProps {
  month: MonthKey;
  onChange(month: MonthKey): void;
  /** The title was pressed: show a `MonthChooser`. */
  onJump(): void;
}

export function MonthStepper({ month, onChange, onJump }: MonthStepperProps): ReactElement {
  const { t, format } = useWording();
  return (
    <Stepper
      title={format.month(month)}
      earlierLabel={t('common.earlierMonth')}
      laterLabel={t('common.laterMonth')}
      canGoEarlier={month > monthOf(EARLIEST_DATE)}
      canGoLater={month < monthOf(LATEST_DATE)}
      onStep={(by) => onChange(shiftMonth(month, by))}
      titleAction={{ label: t('common.chooseMonthAndYear'), onPress: onJump }}
    />
  );
}
