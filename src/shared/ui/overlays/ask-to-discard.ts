import type { Translate } from '@/shared/i18n';

import { askToConfirm } from './dialog';

export const askToDiscard = (t: Translate): Promise<boolean> =>
  askToConfirm({
    title: t('common.discard.title'),
    message: t('common.discard.message'),
    label: t('common.discard.confirm'),
    cancelLabel: t('common.discard.keep'),
  });
