import type { ReactElement } from 'react';

import { useRuntime, useWording } from '@/shared/hooks';
import { fileExchange } from '@/shared/services/file-exchange/device';
import { type IconName, offerActions, type ShowStage, showToast, WorkRow } from '@/shared/ui';

import { CSV_TABLES, type CsvTable, writeCsv } from '../write-csv';

const ICONS: Record<CsvTable, IconName> = {
  reminders: 'notifications',
  history: 'time',
  serviceLog: 'car',
  rent: 'key',
  debts: 'swap-horizontal',
  debtPayments: 'receipt',
};

export function ExportRow(): ReactElement {
  const runtime = useRuntime();
  const { t } = useWording();

  const send = async (table: CsvTable, showStage: ShowStage): Promise<void> => {
    try {
      await showStage(t('csv.working'));
      await fileExchange.send(await writeCsv(runtime, table));
      runtime.analytics.track('csv_exported');
    } catch (error) {
      console.warn(error);
      showToast({ kind: 'error', message: t('backup.make.failedHelp') });
    }
  };

  return (
    <WorkRow
      icon="grid"
      tone="teal"
      label={t('csv.label')}
      detail={t('csv.detail')}
      work={(showStage) =>
        offerActions(
          t('csv.choose'),
          CSV_TABLES.map((table) => ({
            icon: ICONS[table],
            label: t(`csv.table.${table}`),
            onPress: () => send(table, showStage),
          })),
        )
      }
    />
  );
}
