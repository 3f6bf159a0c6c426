import type { ReactElement } from 'react';
import { z } from 'zod';

import {
  DEFAULT_WARN_KM,
  deleteDistanceService,
  deleteServiceLog,
  type DistanceService,
  saveDistanceService,
  saveServiceLog,
  type ServiceLog,
  type Vehicle,
  VEHICLE_LIMITS,
} from '@/entities/vehicle';
import { type LedgerForm, planForm } from '@/features/ledger-records/ui';
import {
  AmountField,
  Bound,
  Chip,
  ChipGroup,
  DateField,
  FieldFrame,
  type FieldProps,
  TextField,
} from '@/shared/ui';

import { KmField } from './km-field';

const { km: MOST_KM, nameLength, notesLength } = VEHICLE_LIMITS;

export const distanceServiceForm =
  (vehicle: Vehicle, service?: DistanceService): LedgerForm =>
  ({ t, rule }) =>
    planForm({
      title: t(service ? 'garage.service.edit' : 'garage.service.add'),
      rules: z.object({
        name: rule.text(nameLength),
        intervalKm: rule.wholeNumber(1, MOST_KM),
        lastServiceKm: rule.wholeNumber(0, MOST_KM),
        warnKm: rule.wholeNumber(0, MOST_KM),
      }),
      initial: {
        name: service?.name ?? '',
        intervalKm: String(service?.intervalKm ?? ''),
        lastServiceKm: String(service?.lastServiceKm ?? vehicle.odometerKm),
        warnKm: String(service?.warnKm ?? DEFAULT_WARN_KM),
      },
      fields: ({ control }) => (
        <>
          <Bound as={TextField} control={control} name="name" label={t('ledgers.name')} />
          {(['intervalKm', 'lastServiceKm', 'warnKm'] as const).map((name) => (
            <Bound
              key={name}
              as={KmField}
              control={control}
              name={name}
              label={t(`garage.service.${name}`)}
            />
          ))}
        </>
      ),
      write: (writing, values) =>
        saveDistanceService(writing, { ...values, id: service?.id, vehicleId: vehicle.id }),
      refusals: { 'garage.refusal.alwaysDue': 'warnKm' },
      removal: service && {
        name: service.name,
        consequence: t('garage.service.deleted'),
        write: (writing) => deleteDistanceService(writing, service),
      },
    });

function ServiceChips({
  services,
  label,
  value,
  onChange,
}: FieldProps<string[]> & { services: DistanceService[] }): ReactElement {
  return (
    <FieldFrame label={label}>
      <ChipGroup label={label}>
        {services.map(({ id, name }) => (
          <Chip
            key={id}
            role="checkbox"
            label={name}
            isSelected={value.includes(id)}
            onPress={() =>
              onChange(value.includes(id) ? value.filter((other) => other !== id) : [...value, id])
            }
          />
        ))}
      </ChipGroup>
    </FieldFrame>
  );
}

interface LogSubject {
  vehicle: Vehicle;
  /** Those whose counts the entry may restart. */
  services: DistanceService[];
  /** The entry to edit, or the service that a new entry is for. */
  entry?: ServiceLog;
  done?: DistanceService;
}

export const serviceLogForm =
  ({ vehicle, services, entry, done }: LogSubject): LedgerForm =>
  ({ t, format, rule, today }) =>
    planForm({
      title: t(entry ? 'garage.log.edit' : 'garage.log.add'),
      rules: z.object({
        type: rule.text(nameLength),
        cost: rule.optional(rule.amount()),
        date: rule.date(),
        odometerKm: rule.optional(rule.wholeNumber(0, MOST_KM)),
        serviceIds: z.array(z.string()),
        notes: rule.optionalText(notesLength),
      }),
      initial: {
        type: entry?.type ?? done?.name ?? '',
        cost: entry ? format.typedAmount(entry.cost) : '',
        date: entry?.date ?? today,
        odometerKm: String(entry?.odometerKm ?? (done ? vehicle.odometerKm : '')),
        serviceIds: services
          .filter(({ id, lastServiceKm }) => id === done?.id || lastServiceKm === entry?.odometerKm)
          .map(({ id }) => id),
        notes: entry?.notes ?? '',
      },
      fields: ({ control }) => (
        <>
          <Bound as={TextField} control={control} name="type" label={t('garage.log.type')} />
          <Bound as={AmountField} control={control} name="cost" label={t('garage.log.cost')} />
          <Bound as={DateField} control={control} name="date" label={t('ledgers.date')} />
          <Bound
            as={KmField}
            control={control}
            name="odometerKm"
            label={t('garage.odometer.label')}
          />
          {services.length > 0 && (
            <Bound
              as={ServiceChips}
              control={control}
              name="serviceIds"
              label={t('garage.log.restarts')}
              services={services}
            />
          )}
          <Bound
            as={TextField}
            control={control}
            name="notes"
            label={t('ledgers.note')}
            multiline
          />
        </>
      ),
      write: (writing, { cost, ...values }) =>
        saveServiceLog(writing, {
          ...values,
          cost: cost ?? 0,
          id: entry?.id,
          vehicleId: vehicle.id,
        }),
      refusals: { 'ledgers.futureDate': 'date', 'garage.refusal.noReading': 'odometerKm' },
      removal: entry && {
        name: entry.type,
        consequence: t('garage.log.deleted'),
        write: (writing) => deleteServiceLog(writing, entry),
      },
    });
