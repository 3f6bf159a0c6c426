import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useSetting, useWording } from '@/shared/hooks';
import { Button, Caption, Chip, ChipGroup, useSaving } from '@/shared/ui';

import { shortened } from './shortened';

export function RecentSearchChips({ onPick }: { onPick(text: string): void }): ReactElement | null {
  const { t } = useWording();
  const { saveSettings } = useSaving();
  const recent = useSetting('recentSearches');
  if (recent.length === 0) return null;
  return (
    <View>
      <View className="flex-row flex-wrap items-center justify-between">
        <Caption role="heading" aria-level={2} className="shrink">
          {t('search.recent.title')}
        </Caption>
        <Button
          look="bare"
          label={t('search.recent.clear')}
          spokenLabel={t('search.recent.clearSpoken')}
          onPress={() => saveSettings({ recentSearches: [] })}
        />
      </View>
      <ChipGroup label={t('search.recent.title')}>
        {recent.map((text) => (
          <Chip key={text} label={shortened(text)} onPress={() => onPick(text)} />
        ))}
      </ChipGroup>
    </View>
  );
}
