export { parseBackup } from './reading/parse-backup';
export { finishRestore, restoreBackup } from './restore';
export { writeBackup } from './write-backup';
