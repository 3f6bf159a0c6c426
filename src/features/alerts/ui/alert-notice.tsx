import type { ReactElement } from 'react';

import { Notice } from '@/shared/ui';

import { type AlertProblem, useAlertHealth } from './use-alert-health';

export function ProblemNotice({ problem }: { problem: AlertProblem }): ReactElement {
  const { key, isGrave, ...notice } = problem;
  return (
    <Notice
      icon={key === 'exactAlarms' ? 'time' : 'notifications-off'}
      tone={isGrave ? 'danger' : 'caution'}
      {...notice}
    />
  );
}

/** Home's banner: the gravest problem alone. The next one shows once that is mended. */
export function AlertNotice(): ReactElement | null {
  const [problem] = useAlertHealth().problems;
  return problem ? <ProblemNotice problem={problem} /> : null;
}
