import type { ReactElement } from 'react';

import { type Ledger, readLedgers, rentTotalsOf, TENANTS_TOPIC } from '@/entities/tenant';
import { RentStatusLine, RentTiles, tenantForm } from '@/features/collect-rent/ui';
import {
  RecordsScreen,
  SectionedList,
  sectionOf,
  useLedgerActions,
} from '@/features/ledger-records/ui';
import { useStored, useToday, useWording } from '@/shared/hooks';
import { openScreen } from '@/shared/navigation';
import { type MonthKey, monthOf } from '@/shared/time';
import { Caption, HeadlineCard, ItemRow } from '@/shared/ui';

function TenantRow({ ledger, month }: { ledger: Ledger; month: MonthKey }): ReactElement {
  const { t, format } = useWording();
  const { offerEditing } = useLedgerActions();
  const { tenant, months } = ledger;
  const latest = months[months.length - 1];
  const { pending } = rentTotalsOf(months);
  return (
    <ItemRow
      testID="tenant-row"
      icon="key"
      tone="orange"
      title={tenant.name}
      detail={
        latest?.month === month ? (
          <RentStatusLine month={latest} />
        ) : (
          t(latest ? 'rent.tenant.ended' : 'rent.tenant.starts', {
            month: format.month(latest?.month ?? tenant.startMonth),
          })
        )
      }
      value={pending > 0 && format.money(pending)}
      valueDetail={pending > 0 && t('ledgers.outstanding')}
      onPress={() => openScreen('TenantLedger', { tenantId: tenant.id })}
      onLongPress={() => offerEditing(tenantForm(tenant))}
    />
  );
}

function Tenants({ ledgers, month }: { ledgers: Ledger[]; month: MonthKey }): ReactElement {
  const { t, format } = useWording();
  const months = ledgers.flatMap((ledger) => ledger.months);
  const hasLeft = ({ tenant }: Ledger): boolean => (tenant.endMonth ?? month) < month;
  const sections = (['present', 'former'] as const).map((group) =>
    sectionOf({
      type: group,
      title: t(`rent.tenants.${group}`),
      items: ledgers.filter((ledger) => hasLeft(ledger) === (group === 'former')),
      keyOf: ({ tenant }) => tenant.id,
      render: (ledger) => <TenantRow ledger={ledger} month={month} />,
    }),
  );
  return (
    <SectionedList sections={sections}>
      <HeadlineCard
        caption={t('ledgers.outstanding')}
        figure={format.money(rentTotalsOf(months).pending)}
      />
      <Caption className="pt-2">{format.month(month)}</Caption>
      <RentTiles totals={rentTotalsOf(months.filter((each) => each.month === month))} />
    </SectionedList>
  );
}

export function RentScreen(): ReactElement {
  const { t } = useWording();
  const month = monthOf(useToday());
  const query = useStored({ key: ['rent', month], topics: [TENANTS_TOPIC], read: readLedgers });
  return (
    <RecordsScreen
      title={t('common.tabs.RentTab')}
      query={query}
      isEmpty={(ledgers) => ledgers.length === 0}
      whenEmpty={{ icon: 'key', title: t('rent.empty.title'), message: t('rent.empty.help') }}
      add={{ label: t('rent.tenant.add'), form: tenantForm() }}
    >
      {(ledgers) => <Tenants ledgers={ledgers} month={month} />}
    </RecordsScreen>
  );
}
