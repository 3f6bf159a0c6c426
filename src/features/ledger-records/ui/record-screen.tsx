import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { useWording } from '@/shared/hooks';
import { closeScreens } from '@/shared/navigation';
import { IconButton, NothingHere, Screen, WhenLoaded } from '@/shared/ui';

import type { LedgerForm } from './ledger-form';
import { useLedgerActions } from './use-ledger-actions';

interface RecordScreenProps<Data> {
  /** Null once the record is deleted, which can happen in another tab. */
  query: UseQueryResult<Data | null>;
  whenGone: string;
  titleOf(data: Data): string;
  formOf(data: Data): LedgerForm;
  children(data: Data): ReactElement;
}

/** The screen of one vehicle, tenant or debt, with its Edit button. */
export function RecordScreen<Data>({
  query,
  whenGone,
  titleOf,
  formOf,
  children,
}: RecordScreenProps<Data>): ReactElement {
  const { t } = useWording();
  const { openForm } = useLedgerActions();
  const { data } = query;
  const edit = async (record: Data): Promise<void> => {
    if ((await openForm(formOf(record))) === 'removed') closeScreens();
  };
  return (
    <Screen
      title={data ? titleOf(data) : ''}
      actions={
        data && (
          <IconButton icon="create-outline" label={t('common.edit')} onPress={() => edit(data)} />
        )
      }
    >
      <WhenLoaded query={query}>
        {(record) =>
          record ? (
            children(record)
          ) : (
            <NothingHere
              icon="trash"
              tone="soft"
              title={whenGone}
              action={{ label: t('common.back'), onPress: () => closeScreens() }}
            />
          )
        }
      </WhenLoaded>
    </Screen>
  );
}
