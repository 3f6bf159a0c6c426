import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  /** A checkbox is one of several that can be on, and a radio one of a set. */
  role?: 'button' | 'checkbox' | 'radio';
  isSelected?: boolean;
  icon?: IconName;
  spokenLabel?: string;
}

export function Chip({
  label,
  spokenLabel,
  onPress,
  role = 'button',
  isSelected = false,
  icon,
}: ChipProps): ReactElement {
  const tone = isSelected ? 'onAccent' : 'ink';
  return (
    <Touchable
      role={role}
      aria-label={spokenLabel ?? label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      className="min-w-touch max-w-full justify-center py-1"
    >
      <View
        className={`min-h-9 flex-row items-center justify-center gap-1 rounded-full border px-3.5 py-1 ${isSelected ? 'border-accent bg-accent' : 'border-hairline bg-card'}`}
      >
        <Text size="small" weight="semibold" tone={tone} className="shrink">
          {label}
        </Text>
        {icon && <Icon name={icon} tone={tone} size={14} />}
      </View>
    </Touchable>
  );
}

export function ChipGroup({
  label,
  role = 'group',
  children,
}: {
  label: string;
  role?: 'group' | 'radiogroup';
  children: ReactNode;
}): ReactElement {
  return (
    <View role={role} aria-label={label} className="flex-row flex-wrap gap-x-2">
      {children}
    </View>
  );
}
