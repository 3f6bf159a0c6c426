import type { ReactElement } from 'react';

import { useWording } from '@/shared/hooks';
import { Button } from '@/shared/ui';

import { returnToToday } from './place';

/** For the title bar, over the calendar and the agenda alike. */
export function TodayButton(): ReactElement {
  const { t } = useWording();
  return <Button look="bare" label={t('common.today')} onPress={returnToToday} />;
}
