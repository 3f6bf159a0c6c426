import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useWording } from '@/shared/hooks';
import type { Tab } from '@/shared/navigation';
import { useIsCramped } from '@/shared/theme';
import {
  hapticTap,
  Icon,
  type IconName,
  SlidingMarker,
  TAB_BAR_HEIGHT,
  Text,
  Touchable,
} from '@/shared/ui';

const ICONS: Record<Tab, IconName> = {
  HomeTab: 'home',
  RemindersTab: 'notifications',
  GarageTab: 'car',
  RentTab: 'key',
  MoreTab: 'grid',
};

export function BottomTabs({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useWording();
  // Five enlarged labels cannot fit, so the icons grow in their place.
  const isCramped = useIsCramped();
  return (
    <View className="border-t border-hairline bg-canvas" style={{ paddingBottom: insets.bottom }}>
      <View role="tablist" className="flex-row" style={{ minHeight: TAB_BAR_HEIGHT }}>
        <SlidingMarker index={state.index} count={state.routes.length}>
          <View className="h-[3px] w-8 self-center rounded-b-full bg-accent" />
        </SlidingMarker>
        {state.routes.map(({ key, name }, index) => {
          const tab = name as Tab;
          const isSelected = index === state.index;
          const tone = isSelected ? 'accent' : 'soft';
          const label = t(`common.tabs.${tab}`);
          const open = (): void => {
            hapticTap();
            const { defaultPrevented } = navigation.emit({
              type: 'tabPress',
              target: key,
              canPreventDefault: true,
            });
            if (!isSelected && !defaultPrevented) navigation.navigate(name);
          };
          return (
            <Touchable
              key={key}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              onPress={open}
              className="flex-1 items-center justify-center gap-1"
            >
              <Icon name={ICONS[tab]} tone={tone} size={isCramped ? 30 : 22} />
              {!isCramped && (
                <Text
                  size="caption"
                  weight="semibold"
                  tone={tone}
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.15}
                >
                  {label}
                </Text>
              )}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
