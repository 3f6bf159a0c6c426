import type { ReactElement } from 'react';

import { REMINDERS_TOPIC } from '@/entities/reminder';
import {
  type DistanceService,
  readServiceLogs,
  readServiceStandings,
  readSpentThisYear,
  readVehicle,
  type ServiceLog,
  type ServiceStanding,
  type Vehicle,
  VEHICLES_TOPIC,
} from '@/entities/vehicle';
import {
  distanceServiceForm,
  odometerForm,
  serviceLogForm,
  ServiceRow,
  vehicleForm,
} from '@/features/keep-garage/ui';
import { type LinkedReminder, readLinkedReminders } from '@/features/ledger-records';
import {
  linkedRemindersSection,
  RecordScreen,
  SectionedList,
  sectionOf,
  useLedgerActions,
} from '@/features/ledger-records/ui';
import { sumBy } from '@/shared/collections';
import { CLOCK_TOPIC, useStored, useWording } from '@/shared/hooks';
import { dotted } from '@/shared/i18n';
import type { ScreenProps } from '@/shared/navigation';
import type { Reading } from '@/shared/services/database';
import { Button, HeadlineCard, ItemRow, Text, TileRow } from '@/shared/ui';

interface VehicleFile {
  vehicle: Vehicle;
  documents: LinkedReminder[];
  standings: ServiceStanding[];
  log: ServiceLog[];
  spentThisYear: number;
}

async function readVehicleFile(reading: Reading, vehicleId: string): Promise<VehicleFile | null> {
  const vehicle = await readVehicle(reading, vehicleId);
  return (
    vehicle && {
      vehicle,
      documents: await readLinkedReminders(reading, 'vehicleId', vehicleId),
      standings: await readServiceStandings(reading, vehicleId),
      log: await readServiceLogs(reading, { vehicleId }),
      spentThisYear: await readSpentThisYear(reading, vehicleId),
    }
  );
}

function LogRow(subject: {
  vehicle: Vehicle;
  services: DistanceService[];
  entry: ServiceLog;
}): ReactElement {
  const { t, format } = useWording();
  const { openForm, offerEditing } = useLedgerActions();
  const { type, date, odometerKm, cost, notes } = subject.entry;
  const form = serviceLogForm(subject);
  return (
    <ItemRow
      testID="log-row"
      icon="construct"
      tone="slate"
      title={type}
      detail={dotted(
        format.date(date, 'dayMonthYear'),
        odometerKm !== null && t('garage.km', { km: format.number(odometerKm) }),
      )}
      value={format.money(cost)}
      onPress={() => openForm(form)}
      onLongPress={() => offerEditing(form)}
    >
      {notes ? (
        <Text size="small" tone="soft" numberOfLines={3} className="px-3 pb-3">
          {notes}
        </Text>
      ) : null}
    </ItemRow>
  );
}

function VehicleParts(file: VehicleFile): ReactElement {
  const { vehicle, documents, standings, log, spentThisYear } = file;
  const { t, format } = useWording();
  const { openForm } = useLedgerActions();
  const services = standings.map(({ service }) => service);
  const sections = [
    linkedRemindersSection(
      documents,
      { vehicleId: vehicle.id },
      {
        title: t('garage.documents.title'),
        addLabel: t('garage.documents.add'),
        whenEmpty: t('garage.documents.empty'),
      },
    ),
    sectionOf({
      type: 'service',
      title: t('garage.service.title'),
      add: {
        label: t('garage.service.add'),
        onPress: () => openForm(distanceServiceForm(vehicle)),
      },
      whenEmpty: t('garage.service.empty'),
      items: standings,
      keyOf: ({ service }) => service.id,
      render: (standing) => <ServiceRow standing={standing} services={services} />,
    }),
    sectionOf({
      type: 'log',
      title: t('garage.log.title'),
      add: {
        label: t('garage.log.add'),
        onPress: () => openForm(serviceLogForm({ vehicle, services })),
      },
      whenEmpty: t('garage.log.empty'),
      items: log,
      keyOf: ({ id }) => id,
      render: (entry) => <LogRow {...{ vehicle, services, entry }} />,
    }),
  ];
  return (
    <SectionedList sections={sections}>
      <HeadlineCard
        caption={t('garage.odometer.label')}
        figure={t('garage.km', { km: format.number(vehicle.odometerKm) })}
        note={vehicle.regNumber}
      />
      <TileRow
        tiles={[
          { caption: t('garage.spentThisYear'), figure: format.money(spentThisYear) },
          { caption: t('garage.spentInAll'), figure: format.money(sumBy(log, ({ cost }) => cost)) },
        ]}
      />
      <Button
        icon="speedometer"
        label={t('garage.odometer.update')}
        onPress={() => openForm(odometerForm(vehicle))}
      />
    </SectionedList>
  );
}

export function VehicleDetailScreen({ route }: ScreenProps<'VehicleDetail'>): ReactElement {
  const { t } = useWording();
  const { vehicleId } = route.params;
  const query = useStored({
    key: ['vehicle', vehicleId],
    topics: [VEHICLES_TOPIC, REMINDERS_TOPIC, CLOCK_TOPIC],
    read: (reading) => readVehicleFile(reading, vehicleId),
  });
  return (
    <RecordScreen
      query={query}
      whenGone={t('garage.gone')}
      titleOf={({ vehicle }) => vehicle.name}
      formOf={({ vehicle }) => vehicleForm(vehicle)}
    >
      {(file) => <VehicleParts {...file} />}
    </RecordScreen>
  );
}
