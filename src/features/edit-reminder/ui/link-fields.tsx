import type { ReactElement } from 'react';

import { tenants, TENANTS_TOPIC } from '@/entities/tenant';
import { vehicles, VEHICLES_TOPIC } from '@/entities/vehicle';
import { useStored, useWording } from '@/shared/hooks';
import { dotted } from '@/shared/i18n';
import type { Reading } from '@/shared/services/database';
import { Bound, type Choice, ChoiceField } from '@/shared/ui';

import type { ReminderControl } from './use-reminder-form';

const LINKS = ['vehicleId', 'tenantId'] as const;

const readLinkChoices = async ({
  sql,
}: Reading): Promise<Record<(typeof LINKS)[number], Choice<string>[]>> => ({
  vehicleId: (await sql.select().from(vehicles).orderBy(vehicles.name)).map(
    ({ id, name, regNumber }) => ({ value: id, label: dotted(name, regNumber) }),
  ),
  tenantId: await sql
    .select({ value: tenants.id, label: tenants.name })
    .from(tenants)
    .orderBy(tenants.name),
});

/** Each shows once there is something to link to. */
export function LinkFields({ control }: { control: ReminderControl }): ReactElement {
  const { t } = useWording();
  const { data } = useStored({
    key: ['reminder-link-choices'],
    topics: [VEHICLES_TOPIC, TENANTS_TOPIC],
    read: readLinkChoices,
  });
  return (
    <>
      {LINKS.map((name) =>
        data?.[name].length ? (
          <Bound
            key={name}
            as={ChoiceField<string | null>}
            control={control}
            name={name}
            label={t(`editor.link.${name}`)}
            choices={[{ value: null, label: t('editor.link.none') }, ...data[name]]}
          />
        ) : null,
      )}
    </>
  );
}
