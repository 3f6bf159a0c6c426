import type { ReactElement } from 'react';

import { REMINDERS_TOPIC } from '@/entities/reminder';
import {
  type Ledger,
  readLedger,
  type RentMonth,
  rentTotalsOf,
  TENANTS_TOPIC,
} from '@/entities/tenant';
import { showPhoneNumber } from '@/features/collect-rent';
import {
  RENT_STATUS_LOOKS,
  rentPaymentForm,
  RentStatusLine,
  RentTiles,
  SendReminderButton,
  tenantForm,
} from '@/features/collect-rent/ui';
import { type LinkedReminder, readLinkedReminders } from '@/features/ledger-records';
import {
  linkedRemindersSection,
  RecordScreen,
  SectionedList,
  sectionOf,
  useLedgerActions,
} from '@/features/ledger-records/ui';
import { CLOCK_TOPIC, useStored, useWording } from '@/shared/hooks';
import type { ScreenProps } from '@/shared/navigation';
import { HeadlineCard, ItemRow } from '@/shared/ui';

function MonthRow({ month }: { month: RentMonth }): ReactElement {
  const { t, format } = useWording();
  const { openForm } = useLedgerActions();
  return (
    <ItemRow
      testID="month-row"
      {...RENT_STATUS_LOOKS[month.status]}
      title={format.month(month.month)}
      detail={<RentStatusLine month={month} />}
      value={format.money(month.paid)}
      valueDetail={t('rent.month.of', { due: format.money(month.due) })}
      onPress={() => openForm(rentPaymentForm(month))}
    />
  );
}

function LedgerParts({
  ledger,
  linked,
}: {
  ledger: Ledger;
  linked: LinkedReminder[];
}): ReactElement {
  const { t, format } = useWording();
  const { tenant, months } = ledger;
  const totals = rentTotalsOf(months);
  const sections = [
    linkedRemindersSection(
      linked,
      { tenantId: tenant.id },
      {
        title: t('common.tabs.RemindersTab'),
        addLabel: t('reminder.add'),
        whenEmpty: t('rent.noReminders'),
      },
    ),
    sectionOf({
      type: 'month',
      title: t('rent.month.title'),
      whenEmpty: t('rent.tenant.starts', { month: format.month(tenant.startMonth) }),
      items: [...months].reverse(),
      keyOf: ({ month }) => month,
      render: (month) => <MonthRow month={month} />,
    }),
  ];
  return (
    <SectionedList sections={sections}>
      <HeadlineCard
        caption={t('rent.tenant.monthlyRent')}
        figure={format.money(tenant.monthlyRent)}
        note={showPhoneNumber(tenant.phone)}
      />
      <RentTiles totals={totals} />
      {totals.pending > 0 && <SendReminderButton ledger={ledger} />}
    </SectionedList>
  );
}

export function TenantLedgerScreen({ route }: ScreenProps<'TenantLedger'>): ReactElement {
  const { t } = useWording();
  const { tenantId } = route.params;
  const query = useStored({
    key: ['ledger', tenantId],
    topics: [TENANTS_TOPIC, REMINDERS_TOPIC, CLOCK_TOPIC],
    async read(reading) {
      const ledger = await readLedger(reading, tenantId);
      return ledger && { ledger, linked: await readLinkedReminders(reading, 'tenantId', tenantId) };
    },
  });
  return (
    <RecordScreen
      query={query}
      whenGone={t('rent.gone')}
      titleOf={({ ledger }) => ledger.tenant.name}
      formOf={({ ledger }) => tenantForm(ledger.tenant)}
    >
      {(parts) => <LedgerParts {...parts} />}
    </RecordScreen>
  );
}
