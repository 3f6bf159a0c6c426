import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { tinted, type Tone, usePalette } from '@/shared/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

/** Always decoration: the control around it carries the name. */
export function Icon({
  name,
  tone = 'soft',
  size = 20,
}: {
  name: IconName;
  tone?: Tone;
  size?: number;
}): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={usePalette()[tone]} />;
}

export function IconDisc({
  name,
  tone,
  size = 40,
}: {
  name: IconName;
  tone: Tone;
  size?: number;
}): ReactElement {
  const backgroundColor = tinted(usePalette()[tone]);
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor }}
    >
      <Icon name={name} tone={tone} size={size * 0.475} />
    </View>
  );
}
