import { Refusal, type Translate } from '@/shared/i18n';
import { ask } from '@/shared/ui';

/** In a dialog, since the cause is too long for a toast and may need to be read twice. */
export async function tellFailure(
  t: Translate,
  title: string,
  error: unknown,
  otherwise: string,
): Promise<void> {
  if (!(error instanceof Refusal)) console.warn(error);
  const message = error instanceof Refusal ? error.explain(t) : otherwise;
  await ask({ title, message, answers: [], cancelLabel: t('common.ok') });
}
