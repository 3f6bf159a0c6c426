import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ComponentType, type ReactElement, type Ref, use } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';

import { useWording } from '@/shared/hooks';
import {
  fontFamilyOf,
  LARGEST_TEXT_SCALE,
  TYPE_SIZES,
  usePalette,
  useScheme,
  useTextScale,
} from '@/shared/theme';

import { SheetContext } from '../overlays/sheet-stack';

export type TextEntryProps = TextInputProps & { ref?: Ref<TextInput> };

/** The bare input, in the app's type. The box around it shows the focus. */
export function TextEntry({ style, ...props }: TextEntryProps): ReactElement {
  const { language } = useWording();
  const { ink, soft, accent } = usePalette();
  const isWeb = Platform.OS === 'web';
  const textScale = useTextScale();
  // A sheet must know of the focus to rise with the keyboard, but its input throws in a browser.
  const Input = (
    use(SheetContext) && !isWeb ? BottomSheetTextInput : TextInput
  ) as ComponentType<TextEntryProps>;
  return (
    <Input
      placeholderTextColor={soft}
      cursorColor={accent}
      keyboardAppearance={useScheme()}
      maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
      autoComplete="off"
      style={[
        {
          flex: 1,
          minWidth: 0,
          paddingHorizontal: 14,
          paddingVertical: 12,
          outlineWidth: 0,
          outlineStyle: 'solid',
          color: ink,
          fontFamily: fontFamilyOf(language, 'regular'),
          fontSize: TYPE_SIZES.body * (isWeb ? textScale : 1),
        },
        style,
      ]}
      {...props}
    />
  );
}
