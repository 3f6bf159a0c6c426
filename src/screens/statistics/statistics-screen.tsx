import type { ReactElement } from 'react';

import { LoadingRows, Screen } from '@/shared/ui';

export function StatisticsScreen(): ReactElement {
  return (
    <Screen title="">
      <LoadingRows />
    </Screen>
  );
}
