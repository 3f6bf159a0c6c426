import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/shared/theme';

import { Icon, IconDisc, type IconName } from '../basics/icon';
import { Text } from '../basics/text';
import { Touchable } from '../basics/touchable';
import { Surface } from './surface';

interface MenuLine {
  icon?: IconName;
  tone?: Tone;
  label: string;
  detail?: string;
}

const LINE_CLASSES = 'flex-row items-center gap-3 px-4 py-3';

function LineContent({ icon, tone = 'soft', label, detail }: MenuLine): ReactElement {
  return (
    <>
      {icon && <IconDisc name={icon} tone={tone} size={36} />}
      <View className="flex-1">
        <Text weight="semibold" tone={tone === 'danger' ? tone : 'ink'}>
          {label}
        </Text>
        {detail ? (
          <Text size="small" tone="soft">
            {detail}
          </Text>
        ) : null}
      </View>
    </>
  );
}

/** Without `onPress` it only tells. `mark` takes the place of the arrow; null leaves none. */
export function MenuRow({
  onPress,
  mark,
  ...line
}: MenuLine & { onPress?(): void; mark?: IconName | null }): ReactElement {
  const Frame = onPress ? Touchable : View;
  return (
    <Frame onPress={onPress} className={LINE_CLASSES}>
      <LineContent {...line} />
      {mark ? (
        <Icon name={mark} tone="accent" />
      ) : (
        onPress && mark === undefined && <Icon name="chevron-forward" size={18} />
      )}
    </Frame>
  );
}

export function RadioRow({
  isSelected,
  onPress,
  ...line
}: MenuLine & { isSelected: boolean; onPress(): void }): ReactElement {
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress} className={LINE_CLASSES}>
      <LineContent {...line} />
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        tone={isSelected ? 'accent' : 'soft'}
        size={22}
      />
    </Touchable>
  );
}

export function SwitchRow({
  value,
  onChange,
  ...line
}: MenuLine & { value: boolean; onChange(value: boolean): void }): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      className={LINE_CLASSES}
    >
      <LineContent {...line} />
      <View
        className={`h-7 w-12 justify-center rounded-full px-1 ${value ? 'items-end bg-accent' : 'items-start bg-soft'}`}
      >
        <View className="h-5 w-5 rounded-full bg-card" />
      </View>
    </Touchable>
  );
}

/** One card of rows with hairlines between them. With a `radioLabel` it is a set of `RadioRow`s. */
export function MenuGroup({
  children,
  radioLabel,
}: {
  children: ReactNode;
  radioLabel?: string;
}): ReactElement {
  return (
    <Surface corner="tile" role={radioLabel ? 'radiogroup' : undefined} aria-label={radioLabel}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <View className="h-px bg-hairline" />}
          {row}
        </Fragment>
      ))}
    </Surface>
  );
}
