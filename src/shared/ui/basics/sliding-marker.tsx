import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { SPRING } from '@/shared/theme';

interface SlidingMarkerProps {
  index: number;
  count: number;
  children: ReactNode;
}

function Sprung({
  left,
  width,
  children,
}: {
  left: number;
  width: number;
  children: ReactNode;
}): ReactElement {
  const position = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(left, SPRING) }],
  }));
  return <Animated.View style={[{ width, height: '100%' }, position]}>{children}</Animated.View>;
}

/** Lies behind a row of equal places, and springs to the chosen one. */
export function SlidingMarker({ index, count, children }: SlidingMarkerProps): ReactElement {
  const [rowWidth, setRowWidth] = useState(0);
  const width = rowWidth / count;
  return (
    <View
      className="pointer-events-none absolute inset-0"
      onLayout={({ nativeEvent }) => {
        // A screen that is out of view measures zero in a browser.
        if (nativeEvent.layout.width > 0) setRowWidth(nativeEvent.layout.width);
      }}
    >
      {width > 0 && (
        <Sprung left={index * width} width={width}>
          {children}
        </Sprung>
      )}
    </View>
  );
}
