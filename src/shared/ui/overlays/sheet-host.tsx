import GestureSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWording } from '@/shared/hooks';
import { CORNERS, GUTTER, usePalette } from '@/shared/theme';

import { IconButton } from '../basics/button';
import { Text } from '../basics/text';
import { askToDiscard } from './ask-to-discard';
import { type OpenSheet, SHEET_CLOSING_MS, SheetContext, useSheetStack } from './sheet-stack';
import { useBackGesture } from './use-back-gesture';

function Grip(): ReactElement {
  return <View className="my-2 h-1 w-9 self-center rounded-full bg-hairline" />;
}

/** Hides what lies under a sheet from screen readers and, in a browser, from the keyboard. */
const covered = (isCovered: boolean): object => ({ 'aria-hidden': isCovered, inert: isCovered });

function Sheet({ sheet, isOnTop }: { sheet: OpenSheet; isOnTop: boolean }): ReactElement {
  const { t } = useWording();
  const { card, hairline } = usePalette();
  const insets = useSafeAreaInsets();
  const gestures = useRef<GestureSheet>(null);
  const [hasUnsavedInput, setHasUnsavedInput] = useState(false);

  const dismiss = async (): Promise<void> => {
    if (!hasUnsavedInput || (await askToDiscard(t))) sheet.close();
  };
  useBackGesture(isOnTop ? () => void dismiss() : null);
  useEffect(() => {
    if (sheet.isClosing) gestures.current?.close();
  }, [sheet.isClosing]);

  return (
    <View
      role="dialog"
      aria-modal={isOnTop}
      aria-label={sheet.title}
      {...covered(!isOnTop)}
      className="absolute inset-0 overflow-hidden"
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={dismiss}
        className={`absolute inset-0 ${sheet.isClosing ? '' : 'bg-scrim'}`}
      />
      <GestureSheet
        ref={gestures}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        topInset={insets.top + 24}
        enablePanDownToClose={!hasUnsavedInput}
        onClose={sheet.close}
        animationConfigs={{ duration: SHEET_CLOSING_MS }}
        keyboardBlurBehavior="restore"
        handleComponent={Grip}
        backgroundComponent={null}
        style={{
          backgroundColor: card,
          borderColor: hairline,
          borderTopWidth: 1,
          borderTopLeftRadius: CORNERS.card,
          borderTopRightRadius: CORNERS.card,
        }}
      >
        <BottomSheetScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{
            paddingHorizontal: GUTTER,
            paddingBottom: insets.bottom + GUTTER,
            gap: 12,
          }}
        >
          <View className="flex-row items-center gap-2">
            <Text role="heading" size="lead" weight="bold" className="flex-1">
              {sheet.title}
            </Text>
            <IconButton icon="close" look="bare" label={t('common.close')} onPress={dismiss} />
          </View>
          <SheetContext value={{ setHasUnsavedInput }}>{sheet.content}</SheetContext>
        </BottomSheetScrollView>
      </GestureSheet>
    </View>
  );
}

export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const sheets = useSheetStack((state) => state.sheets);
  const topSheet = sheets.filter(({ isClosing }) => !isClosing).pop();
  return (
    <>
      <View className="flex-1" {...covered(topSheet !== undefined)}>
        {children}
      </View>
      {sheets.map((sheet) => (
        <Sheet key={sheet.id} sheet={sheet} isOnTop={sheet === topSheet} />
      ))}
    </>
  );
}
