import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { GUTTER, SPRING, usePalette } from '@/shared/theme';

import { Icon } from '../basics/icon';
import { Touchable } from '../basics/touchable';
import { useToastHeight } from '../overlays/toast';

const SIZE = 58;

/** Floats above the tab bar, and steps up to make room for a toast. */
export function AddButton({ label, onPress }: { label: string; onPress(): void }): ReactElement {
  const { accent, accentDeep } = usePalette();
  const toastHeight = useToastHeight();
  const lift = useAnimatedStyle(() => ({
    transform: [{ translateY: withSpring(-toastHeight, SPRING) }],
  }));
  return (
    <Animated.View style={[{ position: 'absolute', right: GUTTER, bottom: 16 }, lift]}>
      <Touchable aria-label={label} onPress={onPress} className="rounded-full">
        <LinearGradient
          colors={[accent, accentDeep]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={{
            width: SIZE,
            height: SIZE,
            borderRadius: SIZE / 2,
            alignItems: 'center',
            justifyContent: 'center',
            boxShadow: `0 4px 16px ${accent}55`,
          }}
        >
          <Icon name="add" tone="onAccent" size={30} />
        </LinearGradient>
      </Touchable>
    </Animated.View>
  );
}
