import type { ReactElement } from 'react';
import { View } from 'react-native';

import { GroupHeading, IconButton, ScreenList, Text } from '@/shared/ui';

export interface ListLine {
  key: string;
  /** Lines of one type reuse each other's views. */
  type: string;
  render(): ReactElement;
}

interface Section<Item> {
  type: string;
  title?: string;
  add?: { label: string; onPress(): unknown };
  /** Without it an empty section is left out, heading and all. */
  whenEmpty?: string;
  items: readonly Item[];
  keyOf(item: Item): string;
  render(item: Item): ReactElement;
}

function SectionHeading({
  title,
  add,
}: Pick<Section<never>, 'add'> & { title: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <GroupHeading>{title}</GroupHeading>
      </View>
      {add && <IconButton icon="add" look="tinted" className="mb-2 mt-3" {...add} />}
    </View>
  );
}

export function sectionOf<Item>(section: Section<Item>): ListLine[] {
  const { type, title, add, whenEmpty, items, keyOf, render } = section;
  const rows = items.map((item): ListLine => ({
    key: `${type}:${keyOf(item)}`,
    type,
    render: () => render(item),
  }));
  if (rows.length === 0 && whenEmpty) {
    rows.push({
      key: `${type}-empty`,
      type: 'empty',
      render: () => (
        <Text size="small" tone="soft" className="pb-2">
          {whenEmpty}
        </Text>
      ),
    });
  }
  return title && rows.length > 0
    ? [
        { key: type, type: 'heading', render: () => <SectionHeading {...{ title, add }} /> },
        ...rows,
      ]
    : rows;
}

interface SectionedListProps {
  sections: ListLine[][];
  /** Cards and buttons above the first section. */
  children: ReactElement | (ReactElement | false)[];
}

/** Sections of different kinds of row, in one virtualised list. */
export function SectionedList({ sections, children }: SectionedListProps): ReactElement {
  return (
    <ScreenList
      data={sections.flat()}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={({ item }) => item.render()}
      ListHeaderComponent={<View className="gap-2">{children}</View>}
    />
  );
}
