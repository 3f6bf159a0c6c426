import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { type Tone, useIsCramped } from '@/shared/theme';

import { IconDisc, type IconName } from '../basics/icon';
import { Text } from '../basics/text';
import { Touchable } from '../basics/touchable';
import { Surface } from './surface';

export interface ItemRowProps {
  icon: IconName;
  tone: Tone;
  /** Text, which may hold `Span`s; so may the other lines. */
  title: ReactNode;
  detail?: ReactNode;
  /** Two short lines at the right. */
  value?: ReactNode;
  valueDetail?: ReactNode;
  /** Buttons at the right, outside the row's own touch area. */
  actions?: ReactNode;
  onPress?(): void;
  onLongPress?(): void;
  isExpanded?: boolean;
  /** Shown inside the card, under the row. */
  children?: ReactNode;
  testID?: string;
}

/** A row of any list. It brings its own gap to the next. */
export function ItemRow({
  icon,
  tone,
  title,
  detail,
  value,
  valueDetail,
  actions,
  onPress,
  onLongPress,
  isExpanded,
  children,
  testID,
}: ItemRowProps): ReactElement {
  const isCramped = useIsCramped();
  const Body = onPress ? Touchable : View;
  const values = (value || valueDetail) && (
    <View className={isCramped ? '' : 'max-w-[45%] items-end'}>
      {value ? (
        <Text weight="semibold" className={isCramped ? '' : 'text-right'}>
          {value}
        </Text>
      ) : null}
      {valueDetail ? (
        <Text size="small" tone="soft" className={isCramped ? '' : 'text-right'}>
          {valueDetail}
        </Text>
      ) : null}
    </View>
  );
  return (
    <Surface corner="row" className="mb-2" testID={testID}>
      <View className={isCramped ? '' : 'flex-row items-center'}>
        <Body
          {...(onPress && { onPress, onLongPress, 'aria-expanded': isExpanded })}
          className={`flex-row items-center gap-3 py-3 pl-3 ${isCramped ? 'pr-3' : `flex-1 ${actions ? 'pr-2' : 'pr-3'}`}`}
        >
          <IconDisc name={icon} tone={tone} />
          <View className="flex-1">
            <Text weight="semibold" numberOfLines={isCramped ? 4 : 2}>
              {title}
            </Text>
            {detail ? (
              <Text size="small" tone="soft">
                {detail}
              </Text>
            ) : null}
            {isCramped && values ? values : null}
          </View>
          {!isCramped && values ? values : null}
        </Body>
        {actions ? (
          <View className={`flex-row justify-end gap-2 pr-2.5 ${isCramped ? 'pb-2.5' : ''}`}>
            {actions}
          </View>
        ) : null}
      </View>
      {children}
    </Surface>
  );
}
