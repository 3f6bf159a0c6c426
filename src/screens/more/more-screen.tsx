import type { ReactElement } from 'react';

import { useWording } from '@/shared/hooks';
import { openScreen } from '@/shared/navigation';
import { MenuGroup, MenuRow, Screen, ScreenScroll, Text } from '@/shared/ui';

const DESTINATIONS = [
  { screen: 'Statistics', icon: 'stats-chart', tone: 'accent' },
  { screen: 'Debts', icon: 'swap-horizontal', tone: 'violet' },
  { screen: 'AlertHealth', icon: 'shield-checkmark', tone: 'good' },
  { screen: 'Settings', icon: 'settings', tone: 'slate' },
] as const;

export function MoreScreen(): ReactElement {
  const { t } = useWording();
  return (
    <Screen title={t('common.tabs.MoreTab')}>
      <ScreenScroll>
        <MenuGroup>
          {DESTINATIONS.map(({ screen, icon, tone }) => (
            <MenuRow
              key={screen}
              icon={icon}
              tone={tone}
              label={t(`more.${screen}.title`)}
              detail={t(`more.${screen}.detail`)}
              onPress={() => openScreen(screen)}
            />
          ))}
        </MenuGroup>
        <Text size="small" tone="soft" className="px-4 text-center">
          {t('more.privacy')}
        </Text>
      </ScreenScroll>
    </Screen>
  );
}
