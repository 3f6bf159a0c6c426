import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useWording } from '@/shared/hooks';

import { Text } from '../basics/text';
import { fieldBoxClasses, FieldFrame, type FieldProps } from './field-frame';
import { TextEntry, type TextEntryProps } from './text-entry';

export interface TextFieldProps
  extends FieldProps<string>, Omit<TextEntryProps, keyof FieldProps<string>> {
  /** A unit, or a button, at the end of the box. */
  suffix?: ReactNode;
}

export function TextField({
  label,
  onChange,
  error,
  hint,
  className,
  suffix,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label={label} error={error} hint={hint} className={className}>
      <View className={fieldBoxClasses(error, isFocused)}>
        <TextEntry
          aria-label={label}
          onChangeText={onChange}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={input.multiline ? { minHeight: 96, textAlignVertical: 'top' } : undefined}
          {...input}
        />
        {typeof suffix === 'string' ? (
          <Text size="small" tone="soft" className="pr-3.5">
            {suffix}
          </Text>
        ) : (
          suffix
        )}
      </View>
    </FieldFrame>
  );
}

/** Holds the text as typed; `fieldRules().amount()` reads it. */
export function AmountField(props: TextFieldProps): ReactElement {
  const { format } = useWording();
  return <TextField inputMode="decimal" suffix={format.currency} {...props} />;
}

interface ReadFieldProps extends TextFieldProps {
  /** The value that the text stands for, if it can be read. */
  read(text: string): string | undefined;
  /** How a value looks while it is not being typed, if it is a value. */
  show(value: string): string | undefined;
}

/** Its value is what the text was read as, or else the text itself, for a rule to refuse. */
export function ReadField({
  value,
  onChange,
  read,
  show,
  onBlur,
  ...props
}: ReadFieldProps): ReactElement {
  const [typing, setTyping] = useState<{ text: string; value: string } | null>(null);
  return (
    <TextField
      selectTextOnFocus
      autoCorrect={false}
      autoCapitalize="none"
      value={typing?.value === value ? typing.text : (show(value) ?? value)}
      onChange={(text) => {
        const understood = read(text) ?? text;
        setTyping({ text, value: understood });
        onChange(understood);
      }}
      onBlur={(event) => {
        setTyping(null);
        onBlur?.(event);
      }}
      {...props}
    />
  );
}
