import type { ReactElement } from 'react';

import { LoadingRows, Screen } from '@/shared/ui';

export function RemindersScreen(): ReactElement {
  return (
    <Screen title="">
      <LoadingRows />
    </Screen>
  );
}
