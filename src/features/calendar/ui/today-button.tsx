import type { ReactElement } from 'react';

import { useWording } from '@/shared/hooks';
import { useIsCramped } from '@/shared/theme';
import { Button, IconButton } from '@/shared/ui';

import { returnToToday } from './place';

/** For the title bar, over the calendar and the agenda alike. */
export function TodayButton(): ReactElement {
  const { t } = useWording();
  const action = { label: t('common.today'), onPress: returnToToday };
  return useIsCramped() ? (
    <IconButton icon="today-outline" {...action} />
  ) : (
    <Button look="bare" {...action} />
  );
}
