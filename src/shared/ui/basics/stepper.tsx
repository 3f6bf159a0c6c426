import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from './button';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface StepperProps {
  title: string;
  earlierLabel: string;
  laterLabel: string;
  onStep(by: -1 | 1): void;
  canGoEarlier?: boolean;
  canGoLater?: boolean;
  /** Makes the title a button, such as for a jump to any month. */
  titleAction?: { label: string; onPress(): void };
}

export function Stepper({
  title,
  earlierLabel,
  laterLabel,
  onStep,
  canGoEarlier = true,
  canGoLater = true,
  titleAction,
}: StepperProps): ReactElement {
  const heading = (
    <Text weight="semibold" aria-live="polite" className="shrink text-center">
      {title}
    </Text>
  );
  const middle = 'flex-1 flex-row items-center justify-center gap-1';
  return (
    <View className="flex-row items-center gap-2">
      <IconButton
        icon="chevron-back"
        label={earlierLabel}
        disabled={!canGoEarlier}
        onPress={() => onStep(-1)}
      />
      {titleAction ? (
        <Touchable
          aria-label={`${title}. ${titleAction.label}`}
          onPress={titleAction.onPress}
          className={middle}
        >
          {heading}
          <Icon name="chevron-down" size={14} />
        </Touchable>
      ) : (
        <View className={middle}>{heading}</View>
      )}
      <IconButton
        icon="chevron-forward"
        label={laterLabel}
        disabled={!canGoLater}
        onPress={() => onStep(1)}
      />
    </View>
  );
}
