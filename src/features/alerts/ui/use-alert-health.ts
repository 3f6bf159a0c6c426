import { useStore } from 'zustand';

import { useRuntime, useWording } from '@/shared/hooks';
import type { Channel } from '@/shared/services/notifier';

import { alertKeeperOf } from '../keeping/alert-keeper';
import type { AlertStatus } from '../keeping/reconcile';
import { openSystemSettings, type SettingsPage } from './system-settings';

/** Something that keeps alerts from arriving, or from arriving on time. */
export interface AlertProblem {
  key: 'permission' | 'failed' | 'exactAlarms' | Channel;
  /** Whether alerts are lost, and not only late or less visible. */
  isGrave: boolean;
  title: string;
  message: string;
  action?: { label: string; onPress(): unknown };
}

export interface AlertHealth extends AlertStatus {
  /** Gravest first. */
  problems: AlertProblem[];
}

export function useAlertHealth(): AlertHealth {
  const runtime = useRuntime();
  const { t } = useWording();
  const { notifier } = runtime;
  const keeper = alertKeeperOf(runtime);
  const status = useStore(keeper.status);
  const { health, hasFailed } = status;
  const isBrowser = notifier.platform === 'browser';
  const problems: AlertProblem[] = [];

  const retry = (): Promise<void> => keeper.refresh('returning').catch(console.warn);
  const ask = (): Promise<void> => notifier.requestPermission().then(retry, console.warn);
  const toSettings = (page: SettingsPage): AlertProblem['action'] => ({
    label: t('alerts.openSettings'),
    onPress: () => void openSystemSettings(page),
  });

  if (health && health.permission !== 'granted') {
    const canAsk = health.permission === 'undetermined';
    const inSettings = isBrowser ? undefined : toSettings('notifications');
    problems.push({
      key: 'permission',
      isGrave: !isBrowser,
      title: t('alerts.problem.off'),
      message: !isBrowser
        ? t('alerts.problem.offHelp')
        : t(canAsk ? 'alerts.problem.offInPage' : 'alerts.problem.blockedInPage'),
      action: canAsk ? { label: t('alerts.allow'), onPress: ask } : inSettings,
    });
  } else if (hasFailed) {
    problems.push({
      key: 'failed',
      isGrave: true,
      title: t('alerts.problem.failed'),
      message: t('alerts.problem.failedHelp'),
      action: { label: t('common.tryAgain'), onPress: retry },
    });
  }
  // Switching the silent summary off loses no alert.
  for (const channel of health?.blockedChannels.filter((one) => one !== 'quiet') ?? []) {
    problems.push({
      key: channel,
      isGrave: true,
      title: t('alerts.problem.channel', { channel: t(`alerts.channel.${channel}`) }),
      message: t('alerts.problem.channelHelp'),
      action: toSettings(channel),
    });
  }
  if (health?.hasExactAlarms === false) {
    problems.push({
      key: 'exactAlarms',
      isGrave: false,
      title: t('alerts.problem.inexact'),
      message: t('alerts.problem.inexactHelp'),
      action: toSettings('exactAlarms'),
    });
  }
  return { ...status, problems };
}
