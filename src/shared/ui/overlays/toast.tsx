import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { create } from 'zustand';

import { type Tone, WIDEST_CONTENT } from '@/shared/theme';

import { Button } from '../basics/button';
import { Icon, type IconName } from '../basics/icon';
import { Text } from '../basics/text';

export const TAB_BAR_HEIGHT = 64;

const GAP = 8;

const MARKS = {
  success: { name: 'checkmark-circle', tone: 'good' },
  info: { name: 'information-circle', tone: 'accent' },
  error: { name: 'alert-circle', tone: 'danger' },
} satisfies Record<string, { name: IconName; tone: Tone }>;

export interface ToastNote {
  message: string;
  kind?: keyof typeof MARKS;
  action?: { label: string; onPress(): unknown };
}

const useToastRoom = create(() => ({ height: 0 }));

export const useToastHeight = (): number => useToastRoom(({ height }) => height);

export function showToast(note: ToastNote): void {
  AccessibilityInfo.announceForAccessibility(note.message);
  Toast.show({
    type: 'note',
    props: note,
    visibilityTime: note.action || note.kind === 'error' ? 7000 : 3000,
    onHide: () => useToastRoom.setState({ height: 0 }),
  });
}

function ToastCard({ message, kind = 'success', action }: ToastNote): ReactElement {
  return (
    <View
      role={kind === 'error' ? 'alert' : 'status'}
      testID="toast"
      className="min-h-13 w-[92%] flex-row items-center gap-2.5 rounded-row border border-hairline bg-raised py-1 pl-3.5 pr-2"
      style={{ maxWidth: WIDEST_CONTENT - 48, boxShadow: '0 6px 20px #00000040' }}
      onLayout={({ nativeEvent }) =>
        useToastRoom.setState({ height: nativeEvent.layout.height + GAP })
      }
    >
      <Icon {...MARKS[kind]} />
      <Text size="small" weight="semibold" className="flex-1 py-2">
        {message}
      </Text>
      {action && (
        <Button
          look="bare"
          label={action.label}
          onPress={() => {
            Toast.hide();
            void action.onPress();
          }}
        />
      )}
    </View>
  );
}

const LAYOUTS: ToastConfig = {
  note: ({ props, isVisible }) => (isVisible ? <ToastCard {...props} /> : null),
};

export function ToastHost(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return <Toast config={LAYOUTS} position="bottom" bottomOffset={bottom + TAB_BAR_HEIGHT + GAP} />;
}
