import { eq } from 'drizzle-orm';
import type { ReactElement } from 'react';

import {
  alertsOf,
  describeDose,
  describeInstant,
  describeRepeat,
  type TrackedReminder,
} from '@/entities/reminder';
import { tenants, TENANTS_TOPIC } from '@/entities/tenant';
import { vehicles, VEHICLES_TOPIC } from '@/entities/vehicle';
import { takeFirst } from '@/shared/collections';
import { useMoment, useStored, useWording } from '@/shared/hooks';
import { openScreen } from '@/shared/navigation';
import { Caption, MenuGroup, MenuRow, Surface, Text } from '@/shared/ui';

const ALERTS_SHOWN = 5;

export function ReminderFacts({ tracked }: { tracked: TrackedReminder }): ReactElement {
  const wording = useWording();
  const { t, format } = wording;
  const moment = useMoment();
  const { reminder, doses } = tracked;
  const { vehicleId, tenantId, repeatUntil } = reminder;
  const { data: linked } = useStored({
    key: ['reminder-links', vehicleId, tenantId],
    topics: [VEHICLES_TOPIC, TENANTS_TOPIC],
    read: async ({ sql }) => ({
      vehicle:
        vehicleId && (await sql.select().from(vehicles).where(eq(vehicles.id, vehicleId)).get()),
      tenant: tenantId && (await sql.select().from(tenants).where(eq(tenants.id, tenantId)).get()),
    }),
  });
  const repeat = describeRepeat(reminder, wording);
  const alerts = takeFirst(alertsOf(tracked, moment), ALERTS_SHOWN).map(({ at }) =>
    describeInstant(at, moment, wording),
  );

  return (
    <>
      <MenuGroup>
        {repeat && (
          <MenuRow
            icon="repeat"
            label={repeat}
            detail={
              repeatUntil
                ? t('detail.until', { date: format.date(repeatUntil, 'dayMonthYear') })
                : undefined
            }
          />
        )}
        {doses.map((dose) => (
          <MenuRow
            key={dose.id}
            icon="medkit"
            tone="pink"
            label={format.time(dose.time)}
            detail={describeDose(reminder, dose, wording)}
          />
        ))}
        <MenuRow
          icon="notifications"
          label={t(alerts.length > 0 ? 'detail.nextAlerts' : 'detail.noAlerts')}
          detail={alerts.join('\n')}
        />
        {vehicleId && linked?.vehicle && (
          <MenuRow
            icon="car"
            tone="blue"
            label={linked.vehicle.name}
            detail={linked.vehicle.regNumber}
            onPress={() => openScreen('VehicleDetail', { vehicleId })}
          />
        )}
        {tenantId && linked?.tenant && (
          <MenuRow
            icon="key"
            tone="orange"
            label={linked.tenant.name}
            onPress={() => openScreen('TenantLedger', { tenantId })}
          />
        )}
      </MenuGroup>
      {reminder.notes !== '' && (
        <Surface corner="tile" className="gap-1 p-4">
          <Caption>{t('detail.notes')}</Caption>
          <Text selectable>{reminder.notes}</Text>
        </Surface>
      )}
    </>
  );
}
