import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIsCramped } from '@/shared/theme';

import { Chip, ChipGroup } from './chip';
import { SlidingMarker } from './sliding-marker';
import { Text } from './text';
import { Touchable } from './touchable';

export interface Choice<Value> {
  value: Value;
  label: string;
}

export interface ChoiceProps<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function ChoiceChips<Value>({
  label,
  choices,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <ChipGroup role="radiogroup" label={label}>
      {choices.map((choice) => (
        <Chip
          key={choice.label}
          role="radio"
          label={choice.label}
          isSelected={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </ChipGroup>
  );
}

/** Two to four choices side by side. With large text they become chips, which can wrap. */
export function PillSwitch<Value>(props: ChoiceProps<Value>): ReactElement {
  const { label, choices, value, onChange } = props;
  if (useIsCramped()) return <ChoiceChips {...props} />;
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-tile bg-well">
      <SlidingMarker
        count={choices.length}
        index={choices.findIndex((choice) => choice.value === value)}
      >
        <View className="m-1 flex-1 rounded-control bg-raised" />
      </SlidingMarker>
      {choices.map((choice) => (
        <Touchable
          key={choice.label}
          role="radio"
          aria-checked={choice.value === value}
          onPress={() => onChange(choice.value)}
          className="flex-1 items-center justify-center px-1.5 py-1"
        >
          <Text
            size="small"
            weight="semibold"
            tone={choice.value === value ? 'ink' : 'soft'}
            className="text-center"
          >
            {choice.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
