import type { ReactElement } from 'react';

import {
  type DistanceService,
  hideDistanceService,
  type ServiceStanding,
} from '@/entities/vehicle';
import { useLedgerActions } from '@/features/ledger-records/ui';
import { useWording } from '@/shared/hooks';
import { dotted } from '@/shared/i18n';
import { openScreen } from '@/shared/navigation';
import { ItemRow, QuickButtons, Span } from '@/shared/ui';

import { distanceServiceForm, serviceLogForm } from './service-forms';

const STATUS_TONES = { fine: 'soft', due: 'caution', overdue: 'danger' } as const;

/** "Due · 400 km left". It goes inside a `Text`. */
export function RemainingKm({ standing }: { standing: ServiceStanding }): ReactElement {
  const { t, format } = useWording();
  const { status, remainingKm } = standing;
  const km = format.number(Math.abs(remainingKm));
  return (
    <Span tone={STATUS_TONES[status]}>
      {remainingKm === 0 ? t('reminder.state.overdue') : t(`garage.standing.${status}`, { km })}
    </Span>
  );
}

interface ServiceRowProps {
  standing: ServiceStanding;
  /** Those that can be logged in the same entry, this one among them. */
  services: DistanceService[];
  /** On Home the row names its vehicle, opens it, and can be snoozed. */
  isOnHome?: boolean;
}

export function ServiceRow({ standing, services, isOnHome }: ServiceRowProps): ReactElement {
  const { t, format } = useWording();
  const { openForm, offerEditing, hideUntilTomorrow } = useLedgerActions();
  const { vehicle, service } = standing;
  const title = dotted(isOnHome && vehicle.name, service.name);
  const form = distanceServiceForm(vehicle, service);
  const snooze = (): Promise<void> =>
    hideUntilTomorrow(title, (writing, until) => hideDistanceService(writing, service, until));
  const interval = t('garage.service.summary', {
    interval: format.number(service.intervalKm),
    last: format.number(service.lastServiceKm),
  });
  return (
    <ItemRow
      testID="service-row"
      icon="speedometer"
      tone="blue"
      title={title}
      detail={
        <>
          <RemainingKm standing={standing} />
          {!isOnHome && `\n${interval}`}
        </>
      }
      onPress={() =>
        isOnHome ? openScreen('VehicleDetail', { vehicleId: vehicle.id }) : openForm(form)
      }
      onLongPress={() => offerEditing(form)}
      actions={
        <QuickButtons
          title={title}
          onDone={() => openForm(serviceLogForm({ vehicle, services, done: service }))}
          onSnooze={isOnHome ? snooze : undefined}
        />
      }
    />
  );
}
