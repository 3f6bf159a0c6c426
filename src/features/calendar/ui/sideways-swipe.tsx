import type { ReactElement, ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { SPRING } from '@/shared/theme';

/** A finger that first moves this far up or down is scrolling, and is left to the list. */
const SLOP = 14;
const SWIPE_DISTANCE = 56;
/** A flick counts as the distance that it would cover in this many seconds more. */
const FLICK_SECONDS = 0.1;
const FOLLOW = 0.4;

interface SidewaysSwipeProps {
  /** 1 for a swipe to the left, which brings what comes next. */
  onSwipe(by: -1 | 1): void;
  children: ReactNode;
}

export function SidewaysSwipe({ onSwipe, children }: SidewaysSwipeProps): ReactElement {
  const shift = useSharedValue(0);
  const style = useAnimatedStyle(() => ({ transform: [{ translateX: shift.get() }] }));
  const pan = Gesture.Pan()
    .withTestId('month-swipe')
    .runOnJS(true)
    .activeOffsetX([-SLOP, SLOP])
    .failOffsetY([-SLOP, SLOP])
    .onUpdate(({ translationX }) => shift.set(translationX * FOLLOW))
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const reach = translationX + velocityX * FLICK_SECONDS;
      if (isCompleted && Math.abs(reach) >= SWIPE_DISTANCE) {
        // The new month comes in from the side that the finger left.
        shift.set(-shift.get());
        onSwipe(reach < 0 ? 1 : -1);
      }
      shift.set(withSpring(0, SPRING));
    });
  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <Animated.View style={style}>{children}</Animated.View>
    </GestureDetector>
  );
}
