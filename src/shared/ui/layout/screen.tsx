import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWording } from '@/shared/hooks';
import { useIsCramped } from '@/shared/theme';

import { IconButton } from '../basics/button';
import { Text } from '../basics/text';

interface ScreenFrameProps {
  title: ReactNode;
  /** Buttons at the right of the title. */
  actions?: ReactNode;
  children: ReactNode;
}

/** A screen's title bar and canvas. A pushed screen gets its Back button by itself. */
export function Screen({ title, actions, children }: ScreenFrameProps): ReactElement {
  const { t } = useWording();
  const navigation = useNavigation();
  const { key } = useRoute();
  const isPushed = useNavigationState(({ routes }) => routes[0]?.key !== key);
  const { top, left, right } = useSafeAreaInsets();
  const isCramped = useIsCramped();
  return (
    <View
      role="main"
      className="flex-1 bg-canvas"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      <View className="min-h-17 flex-row items-center gap-3 px-gutter pb-2 pt-4">
        {isPushed && (
          <IconButton
            icon="chevron-back"
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
        )}
        <Text
          role="heading"
          aria-level={1}
          size={isCramped ? 'body' : isPushed ? 'title' : 'heading'}
          weight="bold"
          numberOfLines={2}
          className="flex-1"
        >
          {title}
        </Text>
        {actions ? <View className="flex-row items-center gap-2">{actions}</View> : null}
      </View>
      {children}
    </View>
  );
}
