import { z } from 'zod';

import { addTenant, editTenant, type Tenant, TENANT_LIMITS } from '@/entities/tenant';
import { type LedgerForm, planForm } from '@/features/ledger-records/ui';
import { typedRule } from '@/shared/forms';
import { openScreen } from '@/shared/navigation';
import { monthOf } from '@/shared/time';
import { readAmount } from '@/shared/typed-input';
import { AmountField, Bound, MonthField, TextField } from '@/shared/ui';

import { readPhoneNumber, showPhoneNumber } from '../phone-number';

const USUAL_DUE_DAY = 5;

export const tenantForm =
  (tenant?: Tenant): LedgerForm =>
  ({ t, format, rule, today, country }) =>
    planForm({
      title: t(tenant ? 'rent.tenant.edit' : 'rent.tenant.add'),
      rules: z.object({
        name: rule.text(TENANT_LIMITS.nameLength),
        phone: typedRule<string>((text) => {
          const { value, problem } = readPhoneNumber(text, country);
          return problem ? { problem: t(`rent.phone.${problem}`) } : { value };
        }),
        monthlyRent: rule.amount(),
        rentFrom: rule.month(),
        dueDay: rule.wholeNumber(1, TENANT_LIMITS.dueDay),
        startMonth: rule.month(),
        endMonth: rule.optional(rule.month()),
      }),
      initial: {
        name: tenant?.name ?? '',
        phone: showPhoneNumber(tenant?.phone ?? ''),
        monthlyRent: tenant ? format.typedAmount(tenant.monthlyRent) : '',
        rentFrom: monthOf(today),
        dueDay: String(tenant?.dueDay ?? USUAL_DUE_DAY),
        startMonth: tenant?.startMonth ?? monthOf(today),
        endMonth: tenant?.endMonth ?? '',
      },
      fields: ({ control }, { phone, monthlyRent }) => (
        <>
          <Bound
            as={TextField}
            control={control}
            name="name"
            label={t('ledgers.name')}
            autoCapitalize="words"
          />
          <Bound
            as={TextField}
            control={control}
            name="phone"
            label={t('rent.phone.label')}
            hint={
              showPhoneNumber(readPhoneNumber(phone, country).value ?? '') || t('rent.phone.hint')
            }
            inputMode="tel"
          />
          <Bound
            as={AmountField}
            control={control}
            name="monthlyRent"
            label={t('rent.tenant.monthlyRent')}
          />
          {tenant && readAmount(monthlyRent, format.decimalMark).value !== tenant.monthlyRent && (
            <Bound
              as={MonthField}
              control={control}
              name="rentFrom"
              label={t('rent.tenant.rentFrom')}
              hint={t('rent.tenant.rentFromHint')}
            />
          )}
          <Bound
            as={TextField}
            control={control}
            name="dueDay"
            label={t('rent.tenant.dueDay')}
            inputMode="numeric"
            selectTextOnFocus
          />
          <Bound
            as={MonthField}
            control={control}
            name="startMonth"
            label={t('rent.tenant.startMonth')}
          />
          <Bound
            as={MonthField}
            control={control}
            name="endMonth"
            label={t('rent.tenant.endMonth')}
            emptyLabel={t('rent.tenant.noEnd')}
          />
        </>
      ),
      write: async (writing, { rentFrom, ...draft }) =>
        tenant ? editTenant(writing, tenant.id, draft, rentFrom) : addTenant(writing, draft),
      refusals: {
        'rent.refusal.endsBeforeStart': 'endMonth',
        'rent.refusal.paidBeforeStart': 'startMonth',
        'rent.refusal.paidAfterEnd': 'endMonth',
      },
      onSaved: (tenantId) => tenantId && openScreen('TenantLedger', { tenantId }),
      removal: tenant && {
        name: tenant.name,
        consequence: t('rent.tenant.deleted'),
        owner: { field: 'tenantId', id: tenant.id },
      },
    });
