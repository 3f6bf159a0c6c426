import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { z } from 'zod';

import { fieldRules } from '@/shared/forms';
import { useRuntime, useWording } from '@/shared/hooks';
import { messenger } from '@/shared/services/messenger/device';
import {
  Bound,
  Button,
  MenuRow,
  raiseSheet,
  showToast,
  TextField,
  useTypedForm,
} from '@/shared/ui';

const LONGEST_FEEDBACK = 10_000;

/** A browser has no share sheet, so there the text is copied. */
const IS_COPIED = Platform.OS === 'web';

function FeedbackForm({ onDone }: { onDone(): void }): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const { appVersion } = useRuntime();
  const { control, handleSubmit, setError, reset } = useTypedForm(
    z.object({ text: fieldRules(wording).text(LONGEST_FEEDBACK) }),
    { text: '' },
  );

  const share = async ({ text }: { text: string }): Promise<void> => {
    try {
      await messenger.share(`${text}\n\n${t('settings.version')} ${appVersion}`);
    } catch {
      setError('text', { message: t('rent.message.failed') });
      return;
    }
    // A share sheet may have been backed out of, so on a phone the text stays for another try.
    if (!IS_COPIED) return reset({ text });
    showToast({ message: t('rent.message.copied') });
    onDone();
  };

  return (
    <>
      <Bound
        as={TextField}
        control={control}
        name="text"
        multiline
        label={t('settings.feedback.field')}
        hint={t('settings.feedback.hint')}
      />
      <Button
        icon={IS_COPIED ? 'copy' : 'share-social'}
        label={t(IS_COPIED ? 'rent.message.copy' : 'settings.feedback.share')}
        onPress={() => handleSubmit(share)()}
      />
    </>
  );
}

export function FeedbackRow(): ReactElement {
  const { t } = useWording();
  const label = t('settings.feedback.label');
  return (
    <MenuRow
      icon="chatbubble-ellipses"
      tone="accent"
      label={label}
      onPress={() =>
        raiseSheet({ title: label, content: (close) => <FeedbackForm onDone={close} /> })
      }
    />
  );
}
