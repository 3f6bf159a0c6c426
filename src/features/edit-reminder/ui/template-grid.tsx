import { type ReactElement, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import type { Category } from '@/entities/reminder';
import { CATEGORY_LOOKS } from '@/entities/reminder/ui';
import { groupBy } from '@/shared/collections';
import { useWording } from '@/shared/hooks';
import { GUTTER, useTextScale, WIDEST_CONTENT } from '@/shared/theme';
import {
  Chip,
  GroupHeading,
  IconDisc,
  MenuGroup,
  MenuRow,
  ScreenScroll,
  Surface,
  Text,
  Touchable,
} from '@/shared/ui';

import { type Template, type TemplateId, TEMPLATES } from '../templates';
import { TEMPLATE_ICONS } from './template-icons';

const NARROWEST_TILE = 108;

interface TemplateGridProps {
  /** The category to show ahead of the others. */
  first?: Category;
  onPick(id: TemplateId): void;
}

function TemplateTile({
  template: { id, category },
  onPick,
}: Pick<TemplateGridProps, 'onPick'> & { template: Template }): ReactElement {
  const { t } = useWording();
  return (
    <Surface corner="row" className="grow">
      <Touchable
        aria-label={t(`templates.name.${id}`)}
        onPress={() => onPick(id)}
        className="grow items-center gap-2 px-1 py-3"
      >
        <IconDisc name={TEMPLATE_ICONS[id]} tone={CATEGORY_LOOKS[category].tone} />
        <Text size="small" weight="semibold" className="max-w-full text-center">
          {t(`templates.name.${id}`)}
        </Text>
      </Touchable>
    </Surface>
  );
}

export function TemplateGrid({ first, onPick }: TemplateGridProps): ReactElement {
  const { t } = useWording();
  const [only, setOnly] = useState<Category | null>(null);
  const room = Math.min(useWindowDimensions().width, WIDEST_CONTENT) - 2 * GUTTER;
  const columns = Math.max(1, Math.floor(room / (NARROWEST_TILE * useTextScale())));
  const groups = [...groupBy(TEMPLATES, ({ category }) => category)]
    .filter(([category]) => category !== 'custom')
    .sort(([one], [other]) => Number(other === first) - Number(one === first));

  return (
    <>
      <View role="radiogroup" aria-label={t('editor.category')} className="pb-2">
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerClassName="gap-2 px-gutter"
        >
          {[null, ...groups.map(([category]) => category)].map((category) => (
            <Chip
              key={category}
              role="radio"
              label={category ? t(`reminder.category.${category}`) : t('templates.all')}
              isSelected={category === only}
              onPress={() => setOnly(category)}
            />
          ))}
        </ScrollView>
      </View>
      <ScreenScroll key={only}>
        <MenuGroup>
          <MenuRow
            icon={TEMPLATE_ICONS.custom}
            tone="accent"
            label={t('templates.name.custom')}
            detail={t('templates.customHelp')}
            onPress={() => onPick('custom')}
          />
        </MenuGroup>
        {groups
          .filter(([category]) => only === null || category === only)
          .map(([category, templates]) => (
            <View key={category} className="-mt-1">
              <GroupHeading>{t(`reminder.category.${category}`)}</GroupHeading>
              <View className="-m-1 flex-row flex-wrap">
                {templates.map((template) => (
                  <View key={template.id} className="p-1" style={{ width: `${99.99 / columns}%` }}>
                    <TemplateTile template={template} onPick={onPick} />
                  </View>
                ))}
              </View>
            </View>
          ))}
      </ScreenScroll>
    </>
  );
}
