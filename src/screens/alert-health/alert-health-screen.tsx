import type { ReactElement } from 'react';

import { alertKeeperOf, TEST_DELAY_SECONDS } from '@/features/alerts';
import { ProblemNotice, useAlertHealth } from '@/features/alerts/ui';
import { useRuntime, useWording } from '@/shared/hooks';
import { Button, LoadingRows, Screen, ScreenScroll, showToast } from '@/shared/ui';

import { Advice, Checks, Reach } from './sections';
import { Verdict } from './verdict';

export function AlertHealthScreen(): ReactElement {
  const runtime = useRuntime();
  const { t } = useWording();
  const { health, cover, problems } = useAlertHealth();

  const sendTest = (): Promise<void> =>
    alertKeeperOf(runtime)
      .sendTest()
      .then(
        () => showToast({ message: t('alerts.health.testSent', { seconds: TEST_DELAY_SECONDS }) }),
        () => showToast({ kind: 'error', message: t('alerts.problem.failed') }),
      );

  return (
    <Screen title={t('more.AlertHealth.title')}>
      <ScreenScroll>
        {health || problems.length > 0 ? <Verdict problems={problems} /> : <LoadingRows />}
        {problems.map((problem) => (
          <ProblemNotice key={problem.key} problem={problem} />
        ))}
        {health && (
          <>
            <Button
              look="tinted"
              icon="notifications-outline"
              label={t('alerts.health.sendTest')}
              onPress={sendTest}
            />
            <Checks health={health} />
            {cover && <Reach cover={cover} />}
            <Advice />
          </>
        )}
      </ScreenScroll>
    </Screen>
  );
}
