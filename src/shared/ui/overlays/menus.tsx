import type { Tone } from '@/shared/theme';

import type { IconName } from '../basics/icon';
import type { Choice } from '../basics/pill-switch';
import { MenuGroup, MenuRow, RadioRow } from '../cards/menu';
import { raiseSheet } from './sheet-stack';

export interface SheetAction {
  icon: IconName;
  label: string;
  tone?: Tone;
  onPress(): unknown;
}

/** The sheet that a long press opens. Absent actions may be left in the list as false. */
export async function offerActions(
  title: string,
  actions: (SheetAction | false | null)[],
): Promise<void> {
  const chosen = await raiseSheet<SheetAction>({
    title,
    content: (close) => (
      <MenuGroup>
        {actions.map(
          (action) =>
            action && (
              <MenuRow
                key={action.label}
                icon={action.icon}
                tone={action.tone ?? 'accent'}
                label={action.label}
                mark={null}
                onPress={() => close(action)}
              />
            ),
        )}
      </MenuGroup>
    ),
  });
  await chosen?.onPress();
}

/** Resolves to the choice made, or to undefined where the sheet is dismissed. */
export const chooseOne = <Value,>(
  title: string,
  choices: readonly (Choice<Value> & { detail?: string; icon?: IconName; tone?: Tone })[],
  current?: Value,
): Promise<Value | undefined> =>
  raiseSheet<Value>({
    title,
    content: (close) => (
      <MenuGroup radioLabel={title}>
        {choices.map(({ value, ...line }, index) => (
          <RadioRow
            key={index}
            {...line}
            isSelected={value === current}
            onPress={() => close(value)}
          />
        ))}
      </MenuGroup>
    ),
  });
