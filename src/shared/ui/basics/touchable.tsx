import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import { hapticTap } from './haptics';

/** Whatever can be tapped: a button by default, thumb-sized, and dimmed while pressed. */
export function Touchable({
  className = '',
  onLongPress,
  disabled,
  ...props
}: PressableProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      className={`min-h-touch active:opacity-60 ${disabled ? 'opacity-40' : ''} ${className}`}
      onLongPress={
        onLongPress &&
        ((event) => {
          hapticTap();
          onLongPress(event);
        })
      }
      {...props}
    />
  );
}
