import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { allowsLeadDays, LEAD_ALERT_TIME, REMINDER_LIMITS } from '@/entities/reminder';
import { fieldRules } from '@/shared/forms';
import { useWording } from '@/shared/hooks';
import {
  Bound,
  Button,
  Chip,
  ChipGroup,
  FieldFrame,
  raiseSheet,
  showToast,
  TextField,
  useTypedForm,
} from '@/shared/ui';

import { fittingLeadDays, intervalOfInput, longestLead } from '../input';
import type { ReminderControl } from './use-reminder-form';

const USUAL_LEAD_DAYS = [30, 15, 7, 3, 1];

const longestFirst = (days: number[]): number[] =>
  [...new Set(days)].sort((one, other) => other - one);

function OwnLeadForm({ most, onAdd }: { most: number; onAdd(days: number): void }): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const { control, handleSubmit } = useTypedForm(
    z.object({ days: fieldRules(wording).wholeNumber(1, most) }),
    { days: '' },
  );
  const add = (): Promise<void> => handleSubmit(({ days }) => onAdd(days))();
  return (
    <>
      <Bound
        as={TextField}
        control={control}
        name="days"
        label={t('editor.lead.daysBefore')}
        inputMode="numeric"
        onSubmitEditing={add}
      />
      <Button label={t('editor.lead.add')} onPress={add} />
    </>
  );
}

export function LeadDayChips({
  control,
  saved,
}: {
  control: ReminderControl;
  saved: number[];
}): ReactElement | null {
  const { t, format } = useWording();
  const { field } = useController({ control, name: 'leadDays' });
  const [kind, intervalCount, intervalUnit] = useWatch({
    control,
    name: ['kind', 'intervalCount', 'intervalUnit'],
  });
  const interval = { kind, intervalCount, intervalUnit };
  if (!allowsLeadDays(intervalOfInput(interval))) return null;

  const most = Math.min(longestLead(interval), REMINDER_LIMITS.leadDays);
  const chosen = fittingLeadDays({ ...interval, leadDays: field.value }, saved);
  const offered = longestFirst([
    ...USUAL_LEAD_DAYS.filter((days) => days <= most),
    ...chosen,
    ...saved,
  ]).filter((days) => days > 0);

  const add = (days: number): void => {
    const more = longestFirst([...chosen, days]);
    if (more.length <= REMINDER_LIMITS.leadAlerts) field.onChange(more);
    else {
      const message = t('editor.problem.manyLeads', { most: REMINDER_LIMITS.leadAlerts });
      showToast({ kind: 'error', message });
    }
  };
  const addOwn = async (): Promise<void> => {
    const days = await raiseSheet<number>({
      title: t('editor.lead.label'),
      content: (close) => <OwnLeadForm most={most} onAdd={close} />,
    });
    if (days) add(days);
  };

  return (
    <FieldFrame
      label={t('editor.lead.label')}
      hint={t('editor.lead.hint', { time: format.time(LEAD_ALERT_TIME) })}
    >
      <ChipGroup label={t('editor.lead.label')}>
        {offered.map((days) => (
          <Chip
            key={days}
            role="checkbox"
            label={t('editor.lead.days', { count: days })}
            isSelected={chosen.includes(days)}
            onPress={() =>
              chosen.includes(days)
                ? field.onChange(chosen.filter((other) => other !== days))
                : add(days)
            }
          />
        ))}
        <Chip icon="add" label={t('editor.lead.other')} onPress={addOwn} />
      </ChipGroup>
    </FieldFrame>
  );
}
