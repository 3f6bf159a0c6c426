import type { ReactElement } from 'react';

import type { Ledger } from '@/entities/tenant';
import { useWording } from '@/shared/hooks';
import { messenger } from '@/shared/services/messenger/device';
import { ask, Button, showToast } from '@/shared/ui';

import { rentMessageOf } from '../rent-message';

export function SendReminderButton({ ledger }: { ledger: Ledger }): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const { phone } = ledger.tenant;

  /** In a browser the chat link is a visit to a website, which is the person's to choose. */
  const offerInBrowser = async (text: string): Promise<void> => {
    const copy = { value: 'copy', label: t('rent.message.copy'), look: 'tinted' } as const;
    const chat = { value: 'chat', label: t('rent.message.openChat') } as const;
    const way = await ask<'chat' | 'copy'>({
      title: t('rent.message.send'),
      message: text,
      answers: phone ? [chat, copy] : [copy],
    });
    if (way === 'chat') await messenger.openChat(phone, text);
    if (way === 'copy') {
      await messenger.share(text);
      showToast({ message: t('rent.message.copied') });
    }
  };

  const send = async (): Promise<unknown> => {
    const text = rentMessageOf(ledger, wording);
    const hasWhatsApp = await messenger.hasWhatsApp();
    if (hasWhatsApp === null) return offerInBrowser(text);
    const share = (): Promise<unknown> => messenger.share(text);
    return hasWhatsApp && phone ? messenger.openChat(phone, text).catch(share) : share();
  };

  return (
    <Button
      icon="chatbubble-ellipses"
      label={t('rent.message.send')}
      onPress={() =>
        send().catch(() => showToast({ kind: 'error', message: t('rent.message.failed') }))
      }
    />
  );
}
