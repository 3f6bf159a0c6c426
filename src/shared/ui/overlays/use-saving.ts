import { useRuntime, useWording } from '@/shared/hooks';
import { Refusal } from '@/shared/i18n';
import type { Writing } from '@/shared/services/database';
import type { Settings } from '@/shared/stores';

import { showToast } from './toast';

export type Saved<Result> =
  { isSaved: true; result: Result } | { isSaved: false; result?: undefined };

export interface Saving {
  /**
   * Runs one transaction. A failure is rolled back and shown in a toast, and never thrown, so a
   * form keeps what was typed. `onRefusal` puts a rule's refusal beside a field instead.
   */
  save<Result>(
    job: (writing: Writing) => Promise<Result>,
    onRefusal?: (message: string, refusal: Refusal) => void,
  ): Promise<Saved<Result>>;
  saveSettings(changes: Partial<Settings>): Promise<Saved<void>>;
}

export function useSaving(): Saving {
  const { database, settings } = useRuntime();
  const { t } = useWording();

  const report = <Result>(
    work: Promise<Result>,
    onRefusal?: (message: string, refusal: Refusal) => void,
  ): Promise<Saved<Result>> =>
    work.then(
      (result) => ({ isSaved: true, result }),
      (error: unknown) => {
        if (!(error instanceof Refusal)) {
          console.warn(error);
          showToast({ kind: 'error', message: t('common.saveFailed') });
        } else if (onRefusal) onRefusal(error.explain(t), error);
        else showToast({ kind: 'error', message: error.explain(t) });
        return { isSaved: false };
      },
    );

  return {
    save: (job, onRefusal) => report(database.write(job), onRefusal),
    saveSettings: (changes) => report(settings.update(changes)),
  };
}
