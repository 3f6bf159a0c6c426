import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { type LayoutChangeEvent, type ScrollViewProps, ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { sumBy } from '@/shared/collections';
import { useWording } from '@/shared/hooks';
import { GUTTER } from '@/shared/theme';
import { Caption, Chip } from '@/shared/ui';

export interface Section {
  title: string;
  content: ReactNode;
}

/** How far below the chips a section's top may be for it to count as the one on show. */
const READING_LINE = 120;

/** A long page whose row of chips stays in view, says which section is on show and jumps to any. */
export function SectionedPage({
  top,
  sections,
}: {
  top: ReactNode;
  sections: Section[];
}): ReactElement {
  const { t } = useWording();
  const isStill = useReducedMotion();
  const page = useRef<ScrollView>(null);
  const chips = useRef<ScrollView>(null);
  // Heights rather than places, since a browser reports a change of size but not a move.
  const heights = useRef<number[]>([]);
  const [current, setCurrent] = useState(0);

  // Where the chips do not all fit, this keeps the chosen one in view.
  const isPastHalfway = current >= sections.length / 2 && current > 0;
  useEffect(() => {
    if (isPastHalfway) chips.current?.scrollToEnd({ animated: !isStill });
    else chips.current?.scrollTo({ x: 0, animated: !isStill });
  }, [isPastHalfway, isStill]);

  const measure = (block: number, { nativeEvent }: LayoutChangeEvent): void => {
    heights.current[block] = nativeEvent.layout.height;
  };
  const startOf = (section: number): number =>
    sumBy(heights.current.slice(0, section + 1), (height) => height);
  const follow: ScrollViewProps['onScroll'] = ({ nativeEvent }) => {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const { y } = contentOffset;
    const isAtEnd = y > 0 && y + layoutMeasurement.height >= contentSize.height - 1;
    const reached = sections.filter((_, index) => isAtEnd || startOf(index) <= y + READING_LINE);
    setCurrent(Math.max(0, reached.length - 1));
  };

  return (
    <ScrollView
      ref={page}
      stickyHeaderIndices={[1]}
      scrollEventThrottle={50}
      onScroll={follow}
      contentContainerStyle={{ paddingBottom: 96 }}
    >
      <View className="gap-2 px-gutter pb-1" onLayout={(event) => measure(0, event)}>
        {top}
      </View>
      <View role="radiogroup" aria-label={t('statistics.section.label')} className="bg-canvas">
        <ScrollView
          ref={chips}
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={{ paddingHorizontal: GUTTER, gap: 8 }}
        >
          {sections.map(({ title }, index) => (
            <Chip
              key={title}
              role="radio"
              label={title}
              isSelected={index === current}
              onPress={() => page.current?.scrollTo({ y: startOf(index), animated: !isStill })}
            />
          ))}
        </ScrollView>
      </View>
      {sections.map(({ title, content }, index) => (
        <View
          key={title}
          className="gap-2 px-gutter pt-1"
          onLayout={(event) => measure(index + 1, event)}
        >
          {index > 0 && (
            <Caption role="heading" aria-level={2} className="pt-4">
              {title}
            </Caption>
          )}
          {content}
        </View>
      ))}
    </ScrollView>
  );
}
