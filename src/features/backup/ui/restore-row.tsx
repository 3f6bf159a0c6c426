import type { ReactElement } from 'react';

import { useRuntime, useWording } from '@/shared/hooks';
import type { Runtime } from '@/shared/runtime';
import { fileExchange } from '@/shared/services/file-exchange/device';
import { askToConfirm, type ShowStage, showToast, WorkRow } from '@/shared/ui';

import { describeBackup } from '../describe';
import { checkBackupSize } from '../reading/faults';
import { parseBackup } from '../reading/parse-backup';
import { restoreBackup } from '../restore';
import { tellFailure } from './tell-failure';

async function pickAndRestore(runtime: Runtime, showStage: ShowStage): Promise<void> {
  const wording = runtime.wording();
  const { t } = wording;
  const { zone } = runtime.clock();
  let otherFailure: string = t('backup.restore.unreadable');
  try {
    const file = await fileExchange.pick();
    if (!file) return;
    checkBackupSize(file.size);
    await showStage(t('backup.restore.checking'));
    const backup = parseBackup(await file.text(), zone);
    await showStage(null);
    const isConfirmed = await askToConfirm({
      title: t('backup.restore.question'),
      message: `${describeBackup(backup, zone, wording)}\n\n${t('backup.restore.warning')}`,
      label: t('backup.restore.confirm'),
    });
    if (!isConfirmed) return;

    otherFailure = t('common.saveFailed');
    await showStage(t('backup.restore.working'));
    const { areSettingsApplied } = await restoreBackup(runtime, backup);
    // The backup may have brought another language.
    const message = runtime
      .wording()
      .t(areSettingsApplied ? 'backup.restore.done' : 'backup.restore.doneWithoutSettings');
    showToast({ message, kind: areSettingsApplied ? 'success' : 'error' });
  } catch (error) {
    await showStage(null);
    await tellFailure(t, t('backup.restore.failed'), error, otherFailure);
  }
}

export function RestoreRow(): ReactElement {
  const runtime = useRuntime();
  const { t } = useWording();
  return (
    <WorkRow
      icon="folder-open"
      tone="amber"
      label={t('backup.restore.label')}
      detail={t('backup.restore.detail')}
      work={(showStage) => pickAndRestore(runtime, showStage)}
    />
  );
}
