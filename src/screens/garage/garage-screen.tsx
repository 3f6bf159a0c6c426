import type { ReactElement } from 'react';

import { REMINDERS_TOPIC } from '@/entities/reminder';
import {
  readServiceStandings,
  readSpentThisYear,
  readVehicles,
  type ServiceStanding,
  type Vehicle,
  VEHICLES_TOPIC,
} from '@/entities/vehicle';
import { RemainingKm, vehicleForm } from '@/features/keep-garage/ui';
import { type LinkedReminder, readLinkedReminders } from '@/features/ledger-records';
import {
  LinkedDueLine,
  RecordsScreen,
  SectionedList,
  sectionOf,
  useLedgerActions,
} from '@/features/ledger-records/ui';
import { groupBy } from '@/shared/collections';
import { CLOCK_TOPIC, useStored, useWording } from '@/shared/hooks';
import { dotted } from '@/shared/i18n';
import { openScreen } from '@/shared/navigation';
import type { Reading } from '@/shared/services/database';
import { HeadlineCard, ItemRow } from '@/shared/ui';

/** A date and a distance cannot be compared, so a vehicle shows the next of each. */
interface NextDue {
  vehicle: Vehicle;
  byDate?: LinkedReminder;
  byDistance?: ServiceStanding;
}

async function readGarage(reading: Reading): Promise<{ rows: NextDue[]; spent: number }> {
  const reminders = groupBy(
    await readLinkedReminders(reading, 'vehicleId'),
    ({ reminder }) => reminder.vehicleId,
  );
  const services = groupBy(await readServiceStandings(reading), ({ vehicle }) => vehicle.id);
  const rows = (await readVehicles(reading)).map((vehicle) => ({
    vehicle,
    byDate: reminders
      .get(vehicle.id)
      ?.find(({ standing }) => standing.current || standing.state === 'overdue'),
    byDistance: services.get(vehicle.id)?.[0],
  }));
  return { rows, spent: await readSpentThisYear(reading) };
}

function VehicleRow({ vehicle, byDate, byDistance }: NextDue): ReactElement {
  const { t, format } = useWording();
  const { offerEditing } = useLedgerActions();
  return (
    <ItemRow
      testID="vehicle-row"
      icon="car"
      tone="blue"
      title={vehicle.name}
      detail={
        <>
          {dotted(vehicle.regNumber, t('garage.km', { km: format.number(vehicle.odometerKm) }))}
          {byDate && `\n${byDate.reminder.title} · `}
          {byDate && <LinkedDueLine {...byDate} />}
          {byDistance && `\n${byDistance.service.name} · `}
          {byDistance && <RemainingKm standing={byDistance} />}
          {!byDate && !byDistance && `\n${t('home.empty.title')}`}
        </>
      }
      onPress={() => openScreen('VehicleDetail', { vehicleId: vehicle.id })}
      onLongPress={() => offerEditing(vehicleForm(vehicle))}
    />
  );
}

export function GarageScreen(): ReactElement {
  const { t, format } = useWording();
  const query = useStored({
    key: ['garage'],
    topics: [VEHICLES_TOPIC, REMINDERS_TOPIC, CLOCK_TOPIC],
    read: readGarage,
  });
  return (
    <RecordsScreen
      title={t('common.tabs.GarageTab')}
      query={query}
      isEmpty={({ rows }) => rows.length === 0}
      whenEmpty={{ icon: 'car', title: t('garage.empty.title'), message: t('garage.empty.help') }}
      add={{ label: t('garage.vehicle.add'), form: vehicleForm() }}
    >
      {({ rows, spent }) => (
        <SectionedList
          sections={[
            sectionOf({
              type: 'vehicle',
              title: t('garage.vehicles'),
              items: rows,
              keyOf: ({ vehicle }) => vehicle.id,
              render: (row) => <VehicleRow {...row} />,
            }),
          ]}
        >
          <HeadlineCard caption={t('garage.spentThisYear')} figure={format.money(spent)} />
        </SectionedList>
      )}
    </RecordsScreen>
  );
}
