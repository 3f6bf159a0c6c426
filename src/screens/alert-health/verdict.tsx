import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { AlertProblem } from '@/features/alerts/ui';
import { useRuntime, useWording } from '@/shared/hooks';
import { IconDisc, Surface, Text } from '@/shared/ui';

const LOOKS = {
  fine: { name: 'shield-checkmark', tone: 'good' },
  late: { name: 'time', tone: 'caution' },
  blocked: { name: 'notifications-off', tone: 'danger' },
  browser: { name: 'globe', tone: 'caution' },
} as const;

/** The page's answer in one line. */
export function Verdict({ problems }: { problems: AlertProblem[] }): ReactElement {
  const { t } = useWording();
  const isBrowser = useRuntime().notifier.platform === 'browser';
  const unblocked = isBrowser ? 'browser' : problems.length > 0 ? 'late' : 'fine';
  const verdict = problems.some(({ isGrave }) => isGrave) ? 'blocked' : unblocked;
  return (
    <Surface glows className="gap-2 px-5 py-4">
      <View className="flex-row items-center gap-3">
        <IconDisc {...LOOKS[verdict]} size={44} />
        <Text size="title" weight="bold" className="flex-1">
          {t(`alerts.verdict.${verdict}.title`)}
        </Text>
      </View>
      <Text size="small" tone="soft">
        {t(`alerts.verdict.${verdict}.detail`)}
      </Text>
    </Surface>
  );
}
