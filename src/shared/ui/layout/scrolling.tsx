import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { GUTTER } from '@/shared/theme';

/** The last row can scroll clear of the Add button and of a toast. */
const CONTENT_PADDING = { paddingHorizontal: GUTTER, paddingBottom: 96 };

/** A screen's content, 12 points apart, which keeps the focused field above the keyboard. */
export function ScreenScroll({
  children,
  ref,
}: {
  children: ReactNode;
  ref?: Ref<KeyboardAwareScrollViewRef>;
}): ReactElement {
  return (
    <KeyboardAwareScrollView
      ref={ref}
      bottomOffset={56}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ ...CONTENT_PADDING, gap: 12 }}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

/** A screen's content where it can be long: only the rows in view are rendered. */
export function ScreenList<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactElement {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={CONTENT_PADDING}
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}
