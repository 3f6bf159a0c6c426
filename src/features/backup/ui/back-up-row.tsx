import type { ReactElement } from 'react';

import { useRuntime, useSetting, useWording } from '@/shared/hooks';
import { fileExchange } from '@/shared/services/file-exchange/device';
import { type ShowStage, showToast, useSaving, WorkRow } from '@/shared/ui';

import { describeWhen } from '../describe';
import { writeBackup } from '../write-backup';
import { tellFailure } from './tell-failure';

export function BackUpRow(): ReactElement {
  const runtime = useRuntime();
  const wording = useWording();
  const { t } = wording;
  const lastBackupAt = useSetting('lastBackupAt');
  const { saveSettings } = useSaving();

  const backUp = async (showStage: ShowStage): Promise<void> => {
    try {
      await showStage(t('backup.make.working'));
      const { exportedAt, ...file } = await writeBackup(runtime);
      await fileExchange.send(file);
      runtime.analytics.track('backup_made');
      showToast({ message: t('backup.make.done') });
      await saveSettings({ lastBackupAt: exportedAt });
    } catch (error) {
      await showStage(null);
      await tellFailure(t, t('backup.make.failed'), error, t('backup.make.failedHelp'));
    }
  };

  return (
    <WorkRow
      icon="save"
      tone="good"
      label={t('backup.make.label')}
      detail={
        lastBackupAt === null
          ? t('backup.make.never')
          : t('backup.make.last', {
              when: describeWhen(lastBackupAt, runtime.clock().zone, wording),
            })
      }
      work={backUp}
    />
  );
}
