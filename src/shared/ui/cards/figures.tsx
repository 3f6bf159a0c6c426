import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { type Tone, useIsCramped } from '@/shared/theme';

import { Caption, Text } from '../basics/text';
import { Touchable } from '../basics/touchable';
import { Surface } from './surface';

interface HeadlineProps {
  caption: string;
  figure: string;
  /** Soft words beside the figure. */
  note?: string;
  tone?: Tone;
  children?: ReactNode;
}

const LONGEST_FULL_SIZE_FIGURE = 10;

/** The one large card that a screen opens with. */
export function HeadlineCard({
  caption,
  figure,
  note,
  tone = 'accent',
  children,
}: HeadlineProps): ReactElement {
  const isCramped = useIsCramped();
  const isLong = figure.length > LONGEST_FULL_SIZE_FIGURE;
  const size = isCramped ? (isLong ? 'lead' : 'heading') : isLong ? 'heading' : 'figure';
  return (
    <Surface glows className="gap-0.5 px-5 py-4">
      <Caption>{caption}</Caption>
      <View className="flex-row flex-wrap items-baseline gap-x-3">
        <Text size={size} weight="bold" tone={tone} className="shrink">
          {figure}
        </Text>
        {note ? (
          <Text size="lead" tone="soft" className="shrink">
            {note}
          </Text>
        ) : null}
      </View>
      {children}
    </Surface>
  );
}

export interface Tile {
  caption: string;
  figure: string;
  tone?: Tone;
  onPress?(): void;
}

/** Small figures side by side, wrapping where they do not fit. */
export function TileRow({ tiles }: { tiles: Tile[] }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2">
      {tiles.map(({ caption, figure, tone, onPress }) => {
        const Frame = onPress ? Touchable : View;
        return (
          <Frame key={caption} onPress={onPress} className="min-w-[28%] max-w-full grow">
            <Surface corner="tile" className="grow gap-1 px-3.5 py-3">
              <Caption>{caption}</Caption>
              <Text size="title" weight="bold" tone={tone}>
                {figure}
              </Text>
            </Surface>
          </Frame>
        );
      })}
    </View>
  );
}
