import type { ReactElement } from 'react';

import { useSetting, useWording } from '@/shared/hooks';
import { THEME_CHOICES } from '@/shared/stores';
import { PillSwitch, SwitchRow, useSaving } from '@/shared/ui';

export function ThemeSwitch(): ReactElement {
  const { t } = useWording();
  const { saveSettings } = useSaving();
  return (
    <PillSwitch
      label={t('settings.theme.label')}
      choices={THEME_CHOICES.map((value) => ({ value, label: t(`settings.theme.${value}`) }))}
      value={useSetting('theme')}
      onChange={(theme) => saveSettings({ theme })}
    />
  );
}

export function UsageStatisticsRow(): ReactElement {
  const { t } = useWording();
  const { saveSettings } = useSaving();
  return (
    <SwitchRow
      icon="pulse"
      tone="pink"
      label={t('settings.usage.label')}
      value={useSetting('analyticsEnabled')}
      onChange={(analyticsEnabled) => saveSettings({ analyticsEnabled })}
    />
  );
}
