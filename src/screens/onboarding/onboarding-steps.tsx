import type { ReactElement } from 'react';

import { useSetting, useWording } from '@/shared/hooks';
import { NATIVE_NAMES, APP_LANGUAGES } from '@/shared/i18n';
import { type IconName, MenuGroup, MenuRow, RadioRow, useSaving } from '@/shared/ui';

function LanguageChoices(): ReactElement {
  const { t, language: current } = useWording();
  const { saveSettings } = useSaving();
  return (
    <MenuGroup radioLabel={t('onboarding.language.label')}>
      {APP_LANGUAGES.map((language) => (
        <RadioRow
          key={language}
          label={NATIVE_NAMES[language]}
          isSelected={language === current}
          onPress={() => saveSettings({ language })}
        />
      ))}
    </MenuGroup>
  );
}

const THEMES = [
  { theme: 'system', icon: 'phone-portrait', tone: 'teal' },
  { theme: 'light', icon: 'sunny', tone: 'amber' },
  { theme: 'dark', icon: 'moon', tone: 'violet' },
] as const;

function ThemeChoices(): ReactElement {
  const { t } = useWording();
  const current = useSetting('theme');
  const { saveSettings } = useSaving();
  return (
    <MenuGroup radioLabel={t('onboarding.theme.title')}>
      {THEMES.map(({ theme, ...look }) => (
        <RadioRow
          key={theme}
          {...look}
          label={t(`onboarding.theme.${theme}`)}
          isSelected={theme === current}
          onPress={() => saveSettings({ theme })}
        />
      ))}
    </MenuGroup>
  );
}

const PROMISES = [
  { name: 'early', icon: 'alarm', tone: 'amber' },
  { name: 'quick', icon: 'checkmark-done', tone: 'good' },
  { name: 'private', icon: 'lock-closed', tone: 'blue' },
] as const;

function AlertPromises(): ReactElement {
  const { t } = useWording();
  return (
    <MenuGroup>
      {PROMISES.map(({ name, ...look }) => (
        <MenuRow
          key={name}
          {...look}
          label={t(`onboarding.alerts.${name}`)}
          detail={t(`onboarding.alerts.${name}Detail`)}
        />
      ))}
    </MenuGroup>
  );
}

export const ONBOARDING_STEPS = [
  { name: 'language', icon: 'calendar', Content: LanguageChoices },
  { name: 'theme', icon: 'color-palette', Content: ThemeChoices },
  { name: 'alerts', icon: 'notifications', Content: AlertPromises },
] as const satisfies { name: string; icon: IconName; Content(): ReactElement }[];
