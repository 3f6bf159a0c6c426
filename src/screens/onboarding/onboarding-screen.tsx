import type { ReactElement } from 'react';

import { useWording } from '@/shared/hooks';
import { Button, useSaving } from '@/shared/ui';

export function OnboardingScreen(): ReactElement {
  const { t } = useWording();
  const { saveSettings } = useSaving();
  return <Button label={t('common.ok')} onPress={() => saveSettings({ isOnboarded: true })} />;
}
