import type { ReactElement } from 'react';

import { useWording } from '@/shared/hooks';
import { useIsCramped } from '@/shared/theme';
import { Button, chooseOne, IconButton } from '@/shared/ui';

import { SORT_ORDERS, type SortOrder } from '../results';

interface SortButtonProps {
  sort: SortOrder;
  hasText: boolean;
  onChange(sort: SortOrder): void;
}

export function SortButton({ sort, hasText, onChange }: SortButtonProps): ReactElement {
  const { t } = useWording();
  const isCramped = useIsCramped();
  // With no text every reminder matches equally well, and the best order is the due order.
  const orders = SORT_ORDERS.filter((order) => hasText || order !== 'best');
  const shown = orders.includes(sort) ? sort : 'due';
  const name = t(`search.sort.order.${shown}`);
  const spokenLabel = t('search.sort.current', { order: name });

  async function choose(): Promise<void> {
    const choices = orders.map((value) => ({ value, label: t(`search.sort.order.${value}`) }));
    const chosen = await chooseOne(t('search.sort.title'), choices, shown);
    if (chosen) onChange(chosen === orders[0] ? 'best' : chosen);
  }

  return isCramped ? (
    <IconButton icon="swap-vertical" label={spokenLabel} onPress={choose} />
  ) : (
    <Button
      look="bare"
      icon="swap-vertical"
      label={name}
      spokenLabel={spokenLabel}
      onPress={choose}
    />
  );
}
