import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { Modal, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWording } from '@/shared/hooks';
import { PaletteScope } from '@/shared/theme';
import { IconButton, Text } from '@/shared/ui';

const CLOSEST_ZOOM = 5;
const WHOLE = { scale: 1, x: 0, y: 0 };

interface PhotoViewerProps {
  uri: string;
  name: string;
  onClose(): void;
}

/** Small print on a photographed document has to be readable, so it zooms. */
function ZoomingPhoto({ uri, name }: Omit<PhotoViewerProps, 'onClose'>): ReactElement {
  const view = useSharedValue(WHOLE);
  const gestures = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => {
      const scale = clamp(view.get().scale * scaleChange, 1, CLOSEST_ZOOM);
      view.set(scale === 1 ? WHOLE : { ...view.get(), scale });
    }),
    Gesture.Pan().onChange(({ changeX, changeY }) => {
      const { scale, x, y } = view.get();
      if (scale > 1) view.set({ scale, x: x + changeX, y: y + changeY });
    }),
    Gesture.Tap()
      .numberOfTaps(2)
      .onStart(() => view.set(view.get().scale > 1 ? WHOLE : { ...WHOLE, scale: 2.5 })),
  );
  const zoom = useAnimatedStyle(() => {
    const { scale, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <GestureDetector gesture={gestures}>
        <View collapsable={false} className="flex-1 overflow-hidden">
          <Animated.View style={[{ flex: 1 }, zoom]}>
            <Image
              source={{ uri }}
              accessibilityLabel={name}
              contentFit="contain"
              allowDownscaling={false}
              draggable={false}
              style={{ flex: 1 }}
            />
          </Animated.View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

export function PhotoViewer({ uri, name, onClose }: PhotoViewerProps): ReactElement {
  const { t } = useWording();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label={name} onRequestClose={onClose}>
      <PaletteScope>
        <View className="flex-1 bg-canvas" style={{ paddingTop: top, paddingBottom: bottom }}>
          <View className="flex-row items-center gap-3 px-gutter py-3">
            <Text role="heading" weight="semibold" numberOfLines={2} className="flex-1">
              {name}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          <ZoomingPhoto uri={uri} name={name} />
        </View>
      </PaletteScope>
    </Modal>
  );
}
