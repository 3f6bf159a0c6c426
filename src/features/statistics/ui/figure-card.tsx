import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useIsCramped } from '@/shared/theme';
import { Icon, Surface, Text, Touchable } from '@/shared/ui';

interface FigureCardProps {
  title: string;
  note?: string;
  action?: ReactNode;
  children: ReactNode;
}

export function FigureCard({ title, note, action, children }: FigureCardProps): ReactElement {
  return (
    <Surface role="group" aria-label={title} className="gap-1 px-4 pb-3 pt-4">
      <View className="flex-row items-start gap-2">
        <View className="flex-1">
          <Text role="heading" aria-level={3} weight="semibold">
            {title}
          </Text>
          {note ? (
            <Text size="small" tone="soft">
              {note}
            </Text>
          ) : null}
        </View>
        {action}
      </View>
      {children}
    </Surface>
  );
}

interface FigureLineProps {
  label: string;
  detail?: string;
  value?: string;
  onPress(): void;
}

/** A line of a card that leads to what is behind it. */
export function FigureLine({ label, detail, value, onPress }: FigureLineProps): ReactElement {
  const isCramped = useIsCramped();
  const figure = value ? (
    <Text size="small" weight="semibold">
      {value}
    </Text>
  ) : null;
  return (
    <Touchable onPress={onPress} className="flex-row items-center gap-2 py-1">
      <View className="flex-1">
        <Text size="small" numberOfLines={isCramped ? 6 : 3}>
          {label}
        </Text>
        {detail ? (
          <Text size="small" tone="soft">
            {detail}
          </Text>
        ) : null}
        {isCramped && figure}
      </View>
      {!isCramped && figure}
      <Icon name="chevron-forward" size={14} />
    </Touchable>
  );
}
