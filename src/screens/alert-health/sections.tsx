import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { type Cover, MOST_PENDING } from '@/features/alerts';
import { describeCover, openSystemSettings, type SettingsPage } from '@/features/alerts/ui';
import { useMoment, useRuntime, useWording } from '@/shared/hooks';
import type { NotifierHealth } from '@/shared/services/notifier';
import { GroupHeading, MenuGroup, MenuRow } from '@/shared/ui';

function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View>
      <GroupHeading>{title}</GroupHeading>
      <MenuGroup>{children}</MenuGroup>
    </View>
  );
}

interface CheckProps {
  label: string;
  /** Null where the app cannot tell. */
  isAllowed: boolean | null;
  page: SettingsPage;
}

function Check({ label, isAllowed, page }: CheckProps): ReactElement {
  const { t } = useWording();
  const hasSettings = useRuntime().notifier.platform !== 'browser';
  const state = isAllowed === null ? 'unknown' : isAllowed ? 'allowed' : 'notAllowed';
  return (
    <MenuRow
      icon={isAllowed === null ? 'help' : isAllowed ? 'checkmark' : 'close'}
      tone={isAllowed ? 'good' : 'caution'}
      label={label}
      detail={t(`alerts.health.${state}`)}
      onPress={hasSettings ? () => void openSystemSettings(page) : undefined}
    />
  );
}

export function Checks({ health }: { health: NotifierHealth }): ReactElement {
  const { t } = useWording();
  const isAndroid = useRuntime().notifier.platform === 'android';
  const isGranted = health.permission === 'granted';
  return (
    <Section title={t('alerts.health.permissions')}>
      <Check label={t('alerts.health.notifications')} isAllowed={isGranted} page="notifications" />
      {isAndroid &&
        (['reminders', 'doses'] as const).map((channel) => (
          <Check
            key={channel}
            label={t(`alerts.channel.${channel}`)}
            isAllowed={isGranted && !health.blockedChannels.includes(channel)}
            page={channel}
          />
        ))}
      {isAndroid && (
        <Check
          label={t('alerts.health.exactAlarms')}
          isAllowed={health.hasExactAlarms}
          page="exactAlarms"
        />
      )}
    </Section>
  );
}

/** How far ahead alerts are set. An open page refills itself, so it has nothing to say. */
export function Reach({ cover }: { cover: Cover }): ReactElement | null {
  const wording = useWording();
  const { t } = wording;
  const moment = useMoment();
  if (useRuntime().notifier.platform === 'browser') return null;
  const { endsAt, frequentEndsAt } = cover;
  const isWhole = endsAt === null && frequentEndsAt === null;
  return (
    <Section title={t('alerts.health.reach')}>
      {(isWhole || endsAt !== null) && (
        <MenuRow
          icon="calendar"
          tone="accent"
          label={describeCover(endsAt, moment, wording)}
          detail={
            isWhole
              ? t('alerts.health.wholeHelp')
              : t('alerts.health.reachHelp', { most: MOST_PENDING })
          }
        />
      )}
      {frequentEndsAt !== null && (
        <MenuRow
          icon="timer"
          tone="caution"
          label={describeCover(frequentEndsAt, moment, wording)}
          detail={t('alerts.health.frequentHelp')}
        />
      )}
    </Section>
  );
}

const ADVICE = {
  battery: 'battery-half',
  unused: 'moon',
  forceStop: 'stop-circle',
  focus: 'moon',
  offload: 'cloud-offline',
  travel: 'airplane',
  expoGo: 'flask',
} as const;

const ADVICE_FOR = {
  android: ['battery', 'unused', 'forceStop', 'travel'],
  ios: ['focus', 'offload', 'travel'],
  browser: [],
} as const;

/** What the app cannot check for itself. */
export function Advice(): ReactElement | null {
  const { t } = useWording();
  const { platform, answersInBackground } = useRuntime().notifier;
  const isExpoGo = platform === 'android' && !answersInBackground;
  const topics = [...ADVICE_FOR[platform], ...(isExpoGo ? (['expoGo'] as const) : [])];
  if (topics.length === 0) return null;
  return (
    <Section title={t('alerts.health.advice')}>
      {topics.map((topic) => (
        <MenuRow
          key={topic}
          icon={ADVICE[topic]}
          tone="slate"
          label={t(`alerts.advice.${topic}.title`)}
          detail={t(`alerts.advice.${topic}.detail`)}
          onPress={
            ['battery', 'unused', 'focus'].includes(topic)
              ? () => void openSystemSettings('app')
              : undefined
          }
        />
      ))}
    </Section>
  );
}
