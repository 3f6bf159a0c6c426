import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { CATEGORIES, STANDING_STATES } from '@/entities/reminder';
import { useWording } from '@/shared/hooks';
import { GUTTER } from '@/shared/theme';
import { Chip, chooseOne } from '@/shared/ui';

import { countChoices, type Filters } from '../narrowing';
import type { Result } from '../results';

interface FilterChipsProps {
  results: Result[];
  filters: Filters;
  onChange(filters: Filters): void;
}

/** Status comes first, so that nine categories never push it out of sight. */
export function FilterChips({ results, filters, onChange }: FilterChipsProps): ReactElement {
  const { t, format } = useWording();
  const counts = countChoices(results, filters);
  const counted = (name: string, count = 0): string => `${name} ${format.number(count)}`;
  const categories = CATEGORIES.filter(
    (category) => counts.category.has(category) || category === filters.category,
  );
  const statusLabel =
    filters.status &&
    counted(t(`reminder.state.${filters.status}`), counts.status.get(filters.status));

  async function chooseStatus(): Promise<void> {
    const status = await chooseOne(
      t('search.filter.status'),
      [null, ...STANDING_STATES].map((value) => ({
        value,
        label: t(value ? `reminder.state.${value}` : 'search.filter.anyStatus'),
        detail: t('search.count', { count: counts.status.get(value) ?? 0 }),
      })),
      filters.status,
    );
    if (status !== undefined) onChange({ ...filters, status });
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ marginHorizontal: -GUTTER, flexGrow: 0 }}
      contentContainerStyle={{ paddingHorizontal: GUTTER, gap: 8 }}
    >
      <Chip
        icon="chevron-down"
        label={statusLabel ?? t('search.filter.status')}
        spokenLabel={statusLabel ? `${t('search.filter.status')}, ${statusLabel}` : undefined}
        isSelected={filters.status !== null}
        onPress={chooseStatus}
      />
      <View role="radiogroup" aria-label={t('search.filter.category')} className="flex-row gap-2">
        {[null, ...categories].map((category) => (
          <Chip
            key={category ?? 'all'}
            role="radio"
            label={counted(
              t(category ? `reminder.category.${category}` : 'search.filter.all'),
              counts.category.get(category),
            )}
            isSelected={category === filters.category}
            onPress={() =>
              onChange({ ...filters, category: category === filters.category ? null : category })
            }
          />
        ))}
      </View>
    </ScrollView>
  );
}
