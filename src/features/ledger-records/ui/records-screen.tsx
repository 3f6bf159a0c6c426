import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import {
  AddButton,
  type IconName,
  NothingHere,
  Screen,
  ScreenScroll,
  WhenLoaded,
} from '@/shared/ui';

import type { LedgerForm } from './ledger-form';
import { useLedgerActions } from './use-ledger-actions';

interface RecordsScreenProps<Data> {
  title: string;
  query: UseQueryResult<Data>;
  isEmpty(data: Data): boolean;
  whenEmpty: { icon: IconName; title: string; message: string };
  add: { label: string; form: LedgerForm };
  children(data: Data): ReactElement;
}

/** The list of vehicles, tenants or debts, with its Add button and its empty state. */
export function RecordsScreen<Data>({
  title,
  query,
  isEmpty,
  whenEmpty,
  add,
  children,
}: RecordsScreenProps<Data>): ReactElement {
  const { openForm } = useLedgerActions();
  const action = { label: add.label, onPress: () => void openForm(add.form) };
  return (
    <Screen title={title}>
      <WhenLoaded query={query}>
        {(data) =>
          isEmpty(data) ? (
            <ScreenScroll>
              <NothingHere {...whenEmpty} action={action} />
            </ScreenScroll>
          ) : (
            <>
              {children(data)}
              <AddButton {...action} />
            </>
          )
        }
      </WhenLoaded>
    </Screen>
  );
}
