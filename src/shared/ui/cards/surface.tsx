import { BlurView } from 'expo-blur';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';

import { usePalette, useScheme } from '@/shared/theme';

const CORNER_CLASSES = { row: 'rounded-row', tile: 'rounded-tile', card: 'rounded-card' };

interface SurfaceProps extends ViewProps {
  corner?: keyof typeof CORNER_CLASSES;
  /** The faint accent gradient of a screen's headline card. */
  glows?: boolean;
}

/** Every card. Frosted on iOS, except rows: a blur behind each row of a list slows scrolling. */
export function Surface({
  corner = 'card',
  glows,
  className = '',
  children,
  ...props
}: SurfaceProps): ReactElement {
  const { accent } = usePalette();
  const scheme = useScheme();
  const isFrosted = Platform.OS === 'ios' && corner !== 'row';
  return (
    <View
      className={`overflow-hidden border border-hairline ${isFrosted ? '' : 'bg-card'} ${CORNER_CLASSES[corner]} ${className}`}
      {...props}
    >
      {isFrosted && (
        <BlurView
          tint={scheme === 'dark' ? 'systemUltraThinMaterialDark' : 'systemThickMaterialLight'}
          intensity={scheme === 'dark' ? 30 : 100}
          style={StyleSheet.absoluteFill}
        />
      )}
      {glows && (
        <LinearGradient colors={[`${accent}1A`, `${accent}00`]} style={StyleSheet.absoluteFill} />
      )}
      {children}
    </View>
  );
}
