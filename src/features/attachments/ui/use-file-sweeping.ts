import { useEffect } from 'react';

import { attachmentFiles } from '@/shared/services/attachment-files/device';
import type { Database } from '@/shared/services/database';

import { keepSweeping } from '../sweeping';

export function useFileSweeping(database: Database): void {
  // A function, so that the file and picker modules are not evaluated during start-up.
  useEffect(() => keepSweeping(database, () => attachmentFiles), [database]);
}
