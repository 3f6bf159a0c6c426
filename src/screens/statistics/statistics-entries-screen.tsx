import type { ReactElement } from 'react';

import { EntryList, listingOf } from '@/features/statistics/ui';
import { useWording } from '@/shared/hooks';
import type { ScreenProps } from '@/shared/navigation';
import { Screen } from '@/shared/ui';

export function StatisticsEntriesScreen({ route }: ScreenProps<'StatisticsEntries'>): ReactElement {
  const { t } = useWording();
  return (
    <Screen title={t('statistics.entries.title')}>
      <EntryList listing={listingOf(route.params)} />
    </Screen>
  );
}
