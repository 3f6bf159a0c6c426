import { type ReactElement, useEffect, useRef, useState } from 'react';
import { type TextInput, View } from 'react-native';

import { useRuntime, useWording } from '@/shared/hooks';
import { useIsCramped } from '@/shared/theme';
import { fieldBoxClasses, Icon, IconButton, TextEntry } from '@/shared/ui';

import { prepareSearch } from '../find-records';

interface SearchFieldProps {
  value: string;
  onChange(text: string): void;
  onFocus(): void;
  /** The cursor has left the field, as it does on Enter. */
  onLeave(): void;
  /** Each new number puts the cursor in the field. */
  focusRequest: number;
  isHidden: boolean;
}

export function SearchField({
  value,
  onChange,
  onFocus,
  onLeave,
  focusRequest,
  isHidden,
}: SearchFieldProps): ReactElement | null {
  const runtime = useRuntime();
  const { t } = useWording();
  const isCramped = useIsCramped();
  const input = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);

  useEffect(() => {
    if (focusRequest === 0) return;
    // A field cannot take the focus until its tab is on show.
    const frame = requestAnimationFrame(() => input.current?.focus());
    return () => cancelAnimationFrame(frame);
  }, [focusRequest]);

  // A phone reports no blur for a field that is taken away.
  if (isHidden && isFocused) setIsFocused(false);
  if (isHidden) return null;
  return (
    <View className={`pl-3.5 ${fieldBoxClasses(undefined, isFocused)}`}>
      <Icon name="search" size={18} />
      <TextEntry
        ref={input}
        aria-label={t('search.field')}
        placeholder={t(isCramped ? 'search.field' : 'search.placeholder')}
        value={value}
        onChangeText={onChange}
        onFocus={() => {
          setIsFocused(true);
          onFocus();
          prepareSearch(runtime);
        }}
        onBlur={() => {
          setIsFocused(false);
          onLeave();
        }}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        style={{ paddingHorizontal: 10 }}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          look="bare"
          label={t('search.clear')}
          onPress={() => {
            onChange('');
            input.current?.focus();
          }}
        />
      )}
    </View>
  );
}
