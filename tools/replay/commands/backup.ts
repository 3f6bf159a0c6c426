import { writeBackup } from '@/features/backup';

import { type ReplayCommand, UsageError } from '../command';

const backup: ReplayCommand = async ({ runtime }, args) => {
  if (args.length > 0) throw new UsageError('backup takes no arguments.');
  return (await writeBackup(runtime)).text;
};

export default backup;
