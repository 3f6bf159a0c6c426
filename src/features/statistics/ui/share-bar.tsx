import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { type Tone, usePalette } from '@/shared/theme';
import { Text, Touchable } from '@/shared/ui';

const FILL_MS = 450;

export function ToneDot({ tone }: { tone: Tone }): ReactElement {
  return <View className="h-2 w-2 rounded-full" style={{ backgroundColor: usePalette()[tone] }} />;
}

function Fill({ share, tone }: { share: number; tone: Tone }): ReactElement {
  const backgroundColor = usePalette()[tone];
  const shown = useSharedValue(0);
  useEffect(() => shown.set(withTiming(share, { duration: FILL_MS })), [share, shown]);
  const width = useAnimatedStyle(() => ({ width: `${100 * shown.get()}%` }));
  return <Animated.View style={[{ height: '100%', borderRadius: 4, backgroundColor }, width]} />;
}

interface ShareBarProps {
  label: string;
  value: string;
  /** How much of the track is filled, from 0 to 1. */
  share: number;
  tone: Tone;
  detail?: string;
  onPress(): void;
}

export function ShareBar({
  label,
  value,
  share,
  tone,
  detail,
  onPress,
}: ShareBarProps): ReactElement {
  return (
    <Touchable onPress={onPress} className="justify-center gap-1.5 py-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="max-w-full flex-row items-center gap-2">
          <ToneDot tone={tone} />
          <Text size="small" numberOfLines={3} className="shrink">
            {label}
          </Text>
        </View>
        <Text size="small" tone="soft">
          {value}
        </Text>
      </View>
      <View className="h-2 overflow-hidden rounded-full bg-well">
        <Fill share={share} tone={tone} />
      </View>
      {detail ? (
        <Text size="caption" tone="soft">
          {detail}
        </Text>
      ) : null}
    </Touchable>
  );
}
