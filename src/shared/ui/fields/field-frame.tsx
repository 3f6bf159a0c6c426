import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../basics/icon';
import { Text } from '../basics/text';

export interface FieldProps<Value> {
  label: string;
  value: Value;
  onChange(value: Value): void;
  error?: string;
  hint?: string;
  className?: string;
}

export const fieldBoxClasses = (error: string | undefined, isFocused = false): string =>
  `min-h-12 flex-row items-center rounded-row border bg-card ${error ? 'border-danger' : isFocused ? 'border-accent' : 'border-hairline'}`;

/** A label above any control, and its error or hint below. */
export function FieldFrame({
  label,
  error,
  hint,
  className = '',
  children,
}: Omit<FieldProps<never>, 'value' | 'onChange'> & { children: ReactNode }): ReactElement {
  return (
    <View className={`gap-1.5 ${className}`}>
      <Text size="small" weight="semibold" tone="soft">
        {label}
      </Text>
      {children}
      {error ? (
        <View role="alert" className="flex-row gap-1">
          <Icon name="alert-circle" tone="danger" size={16} />
          <Text size="small" tone="danger" className="flex-1">
            {error}
          </Text>
        </View>
      ) : hint ? (
        <Text size="small" tone="soft">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
