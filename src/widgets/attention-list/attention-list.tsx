import type { ReactElement } from 'react';

import type { DebtBalance } from '@/entities/debt';
import type { AttentionItem } from '@/entities/reminder';
import { DueLine } from '@/entities/reminder/ui';
import type { ServiceStanding } from '@/entities/vehicle';
import { OccurrenceRow } from '@/features/answer-reminder/ui';
import { ServiceRow } from '@/features/keep-garage/ui';
import { DebtRow } from '@/features/repay-debts/ui';
import { groupBy } from '@/shared/collections';
import { useWording } from '@/shared/hooks';
import { dotted } from '@/shared/i18n';
import { openScreen } from '@/shared/navigation';
import { Button, GroupHeading, NothingHere, ScreenList } from '@/shared/ui';

import type { LedgerRows } from './ledger-rows';
import type { Attention } from './use-attention';

type Group = AttentionItem['group'] | 'vehicles' | 'debts';

type Line = { key: string } & (
  | { type: 'heading'; group: Group }
  | { type: 'reminder'; item: AttentionItem }
  | { type: 'service'; standing: ServiceStanding }
  | { type: 'debt'; balance: DebtBalance }
);

const headed = (group: Group, lines: Line[]): Line[] =>
  lines.length > 0 ? [{ type: 'heading', key: group, group }, ...lines] : [];

const linesOf = ({ reminders, services, debts }: Attention): Line[] => [
  ...[...groupBy(reminders, ({ group }) => group)].flatMap(([group, items]) =>
    headed(
      group,
      items.map((item) => ({
        type: 'reminder',
        key: `reminder:${item.tracked.reminder.id}`,
        item,
      })),
    ),
  ),
  ...headed(
    'vehicles',
    services.map((standing) => ({
      type: 'service',
      key: `service:${standing.service.id}`,
      standing,
    })),
  ),
  ...headed(
    'debts',
    debts.map((balance) => ({ type: 'debt', key: `debt:${balance.debt.id}`, balance })),
  ),
];

function Heading({ group }: { group: Group }): ReactElement {
  const { t } = useWording();
  if (group === 'vehicles') return <GroupHeading>{t('garage.vehicles')}</GroupHeading>;
  if (group === 'debts') return <GroupHeading>{t('debts.openDebts')}</GroupHeading>;
  return (
    <GroupHeading tone={group === 'overdue' ? 'danger' : 'soft'}>
      {t(`home.group.${group}`)}
    </GroupHeading>
  );
}

function AttentionLine({ line, ledgers }: { line: Line; ledgers: LedgerRows }): ReactElement {
  if (line.type === 'heading') return <Heading group={line.group} />;
  if (line.type === 'debt') return <DebtRow balance={line.balance} isOnHome />;
  if (line.type === 'service') {
    const services = ledgers.standings
      .map(({ service }) => service)
      .filter(({ vehicleId }) => vehicleId === line.standing.vehicle.id);
    return <ServiceRow standing={line.standing} services={services} isOnHome />;
  }
  const { tracked, current, standing } = line.item;
  const { reminder } = tracked;
  const owners = dotted(
    ledgers.vehicleNames.get(reminder.vehicleId),
    ledgers.tenantNames.get(reminder.tenantId),
  );
  return (
    <OccurrenceRow
      reminder={reminder}
      occurrence={current}
      detail={
        <>
          <DueLine reminder={reminder} occurrence={current} otherMisses={standing.otherMisses} />
          {owners && ` · ${owners}`}
        </>
      }
    />
  );
}

export function AttentionList({
  attention,
  header,
}: {
  attention: Attention;
  header: ReactElement;
}): ReactElement {
  const { t } = useWording();
  return (
    <ScreenList
      data={linesOf(attention)}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={({ item }) => <AttentionLine line={item} ledgers={attention.ledgers} />}
      ListHeaderComponent={header}
      ListFooterComponent={
        attention.ledgers.openDebts.length > 0 ? (
          <Button look="bare" label={t('debts.seeAll')} onPress={() => openScreen('Debts')} />
        ) : null
      }
      ListEmptyComponent={
        <NothingHere
          icon="checkmark-done"
          title={t('home.empty.title')}
          message={t(attention.hasAnyReminder ? 'home.empty.clear' : 'home.empty.first')}
          action={{ label: t('reminder.add'), onPress: () => openScreen('TemplatePicker') }}
        />
      }
    />
  );
}
