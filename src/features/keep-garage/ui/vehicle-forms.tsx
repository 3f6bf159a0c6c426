import { z } from 'zod';

import {
  addVehicle,
  correctOdometer,
  renameVehicle,
  updateOdometer,
  type Vehicle,
  VEHICLE_LIMITS,
} from '@/entities/vehicle';
import { type FormSetting, type LedgerForm, planForm } from '@/features/ledger-records/ui';
import { openScreen } from '@/shared/navigation';
import { Bound, TextField } from '@/shared/ui';

import { KmField } from './km-field';

export const vehicleForm =
  (vehicle?: Vehicle): LedgerForm =>
  ({ t, rule }) =>
    planForm({
      title: t(vehicle ? 'garage.vehicle.edit' : 'garage.vehicle.add'),
      rules: z.object({
        name: rule.text(VEHICLE_LIMITS.nameLength),
        regNumber: rule.optionalText(VEHICLE_LIMITS.regNumberLength),
        odometerKm: rule.optional(rule.wholeNumber(0, VEHICLE_LIMITS.km)),
      }),
      initial: { name: vehicle?.name ?? '', regNumber: vehicle?.regNumber ?? '', odometerKm: '' },
      fields: ({ control }) => (
        <>
          <Bound as={TextField} control={control} name="name" label={t('ledgers.name')} />
          <Bound
            as={TextField}
            control={control}
            name="regNumber"
            label={t('garage.vehicle.regNumber')}
            hint={t('ledgers.optional')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          {!vehicle && (
            <Bound
              as={KmField}
              control={control}
              name="odometerKm"
              label={t('garage.odometer.label')}
              hint={t('ledgers.optional')}
            />
          )}
        </>
      ),
      write: async (writing, { odometerKm, ...names }) =>
        vehicle
          ? renameVehicle(writing, vehicle.id, names)
          : addVehicle(writing, { ...names, odometerKm: odometerKm ?? 0 }),
      onSaved: (vehicleId) => vehicleId && openScreen('VehicleDetail', { vehicleId }),
      removal: vehicle && {
        name: vehicle.name,
        consequence: t('garage.vehicle.deleted'),
        owner: { field: 'vehicleId', id: vehicle.id },
      },
    });

/** What updating and correcting the odometer have in common. */
function readingPlan({ odometerKm }: Vehicle, { t, format, rule }: FormSetting) {
  return {
    rules: z.object({ km: rule.wholeNumber(0, VEHICLE_LIMITS.km) }),
    field: {
      as: KmField,
      name: 'km' as const,
      label: t('garage.odometer.label'),
      hint: t('garage.odometer.present', { km: format.number(odometerKm) }),
    },
  };
}

const odometerCorrectionForm =
  (vehicle: Vehicle, typedKm: string): LedgerForm =>
  (setting) => {
    const { t, format } = setting;
    const { rules, field } = readingPlan(vehicle, setting);
    return planForm({
      title: t('ledgers.correct'),
      rules,
      initial: { km: typedKm },
      fields: ({ control }) => <Bound control={control} {...field} />,
      confirm: ({ km }) => ({
        title: t('garage.odometer.confirmTitle', {
          from: format.number(vehicle.odometerKm),
          to: format.number(km),
        }),
        message: t('garage.odometer.confirmMessage'),
        label: t('garage.odometer.confirm'),
      }),
      write: (writing, { km }) => correctOdometer(writing, vehicle.id, km),
    });
  };

export const odometerForm =
  (vehicle: Vehicle): LedgerForm =>
  (setting) => {
    const { t } = setting;
    const { rules, field } = readingPlan(vehicle, setting);
    return planForm({
      title: t('garage.odometer.update'),
      rules,
      initial: { km: '' },
      fields: ({ control }) => <Bound control={control} {...field} />,
      write: (writing, { km }) => updateOdometer(writing, vehicle.id, km),
      refusals: { 'garage.refusal.lowerReading': 'km' },
      instead: {
        label: t('ledgers.correct'),
        form: ({ km }) => odometerCorrectionForm(vehicle, km),
      },
    });
  };
