const DOUBLE_TAP_MS = 450;

let lastTapAt = -Infinity;

/**
 * For a button whose row leaves or moves on once pressed: the second half of a double tap would
 * land on whatever took its place.
 */
export const oncePerTap = (onPress: () => unknown) => (): unknown => {
  const now = performance.now();
  if (now - lastTapAt < DOUBLE_TAP_MS) return undefined;
  lastTapAt = now;
  return onPress();
};
