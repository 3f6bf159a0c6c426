import type { ReactElement } from 'react';

import { Icon, type IconName } from '../basics/icon';
import type { ChoiceProps } from '../basics/pill-switch';
import { Text } from '../basics/text';
import { Touchable } from '../basics/touchable';
import { chooseOne } from '../overlays/menus';
import { fieldBoxClasses, FieldFrame, type FieldProps } from './field-frame';

interface PickedFieldProps extends Omit<FieldProps<never>, 'value' | 'onChange'> {
  shown: string;
  icon?: IconName;
  onPress(): void;
}

/** A field that is set by a picker and not by typing. */
export function PickedField({
  shown,
  icon = 'chevron-down',
  onPress,
  ...frame
}: PickedFieldProps): ReactElement {
  return (
    <FieldFrame {...frame}>
      <Touchable
        aria-label={`${frame.label}: ${shown}`}
        onPress={onPress}
        className={`${fieldBoxClasses(frame.error)} gap-2 px-3.5 py-3`}
      >
        <Text className="flex-1">{shown}</Text>
        <Icon name={icon} size={18} />
      </Touchable>
    </FieldFrame>
  );
}

export function ChoiceField<Value>({
  choices,
  value,
  onChange,
  label,
  error,
  hint,
  className,
}: FieldProps<Value> & ChoiceProps<Value>): ReactElement {
  const pick = async (): Promise<void> => {
    const chosen = await chooseOne(label, choices, value);
    if (chosen !== undefined) onChange(chosen);
  };
  const shown = choices.find((choice) => choice.value === value)?.label ?? '';
  return <PickedField {...{ label, error, hint, className, shown }} onPress={pick} />;
}
