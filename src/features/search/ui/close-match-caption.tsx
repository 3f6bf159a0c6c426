import type { ReactElement } from 'react';

import { useWording } from '@/shared/hooks';
import { GroupHeading } from '@/shared/ui';

import type { Findings } from '../find-records';
import { shortened } from './shortened';

export function CloseMatchCaption({ findings }: { findings: Findings }): ReactElement | null {
  const { t } = useWording();
  const { text, query, results } = findings;
  return query?.nearSpellings && results.length > 0 ? (
    <GroupHeading>{t('search.closeMatches', { text: shortened(text) })}</GroupHeading>
  ) : null;
}
