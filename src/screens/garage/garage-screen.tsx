import type { ReactElement } from 'react';

import { LoadingRows, Screen } from '@/shared/ui';

export function GarageScreen(): ReactElement {
  return (
    <Screen title="">
      <LoadingRows />
    </Screen>
  );
}
