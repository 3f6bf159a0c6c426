import { Refusal, wordingFor } from '@/shared/i18n';
import { defaultSettings } from '@/shared/stores';
import { INDIA } from '~tools/simulation/node-device';

import { UsageError } from './command';
import { replay } from './replay';

function explain(error: unknown): unknown {
  if (error instanceof Refusal) return error.explain(wordingFor(defaultSettings(INDIA), INDIA).t);
  return error instanceof UsageError ? error.message : error;
}

// A reader such as `head` may leave before the end.
process.stdout.on('error', () => process.exit());

// The process ends by itself, since process.exit() would cut off what a pipe has not yet taken.
replay(process.argv.slice(2), process.env.TZ || Intl.DateTimeFormat().resolvedOptions().timeZone)
  .then((output) => process.stdout.write(output))
  .catch((error: unknown) => {
    console.error(explain(error));
    process.exitCode = 1;
  });
