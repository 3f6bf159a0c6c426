import { type ReactElement, useRef, useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { type Tone, usePalette } from '@/shared/theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const LOOKS = {
  accent: { box: 'bg-accent border-accent', tone: 'onAccent' },
  tinted: { box: 'bg-accentTint border-accentTint', tone: 'accent' },
  outlined: { box: 'bg-card border-hairline', tone: 'ink' },
  danger: { box: 'bg-card border-hairline', tone: 'danger' },
  bare: { box: 'border-transparent', tone: 'accent' },
} satisfies Record<string, { box: string; tone: Tone }>;

export type ButtonLook = keyof typeof LOOKS;

interface ActionProps {
  label: string;
  /** While a returned promise is pending, further presses are ignored. */
  onPress(): unknown;
  look?: ButtonLook;
  disabled?: boolean;
  className?: string;
}

function useSinglePress(onPress: () => unknown): [press: () => void, isBusy: boolean] {
  const isRunning = useRef(false);
  const [isBusy, setIsBusy] = useState(false);
  const press = (): void => {
    if (isRunning.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    isRunning.current = true;
    setIsBusy(true);
    void result.finally(() => {
      isRunning.current = false;
      setIsBusy(false);
    });
  };
  return [press, isBusy];
}

interface LabelledProps extends ActionProps {
  icon?: IconName;
  /** What a screen reader says, where the label alone would not tell which record it is for. */
  spokenLabel?: string;
  /** For work long enough to be seen. */
  showsProgress?: boolean;
}

export function Button({
  label,
  spokenLabel,
  onPress,
  look = 'accent',
  icon,
  disabled,
  showsProgress,
  className = '',
}: LabelledProps): ReactElement {
  const { box, tone } = LOOKS[look];
  const palette = usePalette();
  const [press, isBusy] = useSinglePress(onPress);
  return (
    <Touchable
      aria-label={spokenLabel ?? label}
      disabled={disabled}
      onPress={press}
      className={`flex-row items-center justify-center gap-2 rounded-row border ${look === 'bare' ? 'px-2 py-2' : 'px-4 py-3'} ${box} ${className}`}
    >
      {isBusy && showsProgress ? (
        <ActivityIndicator aria-label={label} color={palette[tone]} />
      ) : (
        icon && <Icon name={icon} tone={tone} size={18} />
      )}
      <Text weight="semibold" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({
  icon,
  label,
  onPress,
  look = 'outlined',
  disabled,
  className = '',
}: ActionProps & { icon: IconName }): ReactElement {
  const { box, tone } = LOOKS[look];
  const [press] = useSinglePress(onPress);
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={press}
      className={`h-touch w-touch items-center justify-center rounded-control border ${box} ${className}`}
    >
      <Icon name={icon} tone={look === 'outlined' || look === 'bare' ? 'soft' : tone} />
    </Touchable>
  );
}
