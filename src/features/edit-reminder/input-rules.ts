import { z } from 'zod';

import {
  LEAD_ALERT_TIME,
  REMINDER_LIMITS,
  type ReminderDraft,
  type Schedule,
} from '@/entities/reminder';
import { fieldRules } from '@/shared/forms';
import type { Wording } from '@/shared/i18n';
import type { Moment } from '@/shared/time';

import { changedFields, fittingLeadDays, type ReminderInput } from './input';
import { isEverDue } from './outlook';

export interface Editing {
  /** What the fields held when the editor opened. */
  initial: ReminderInput;
  /** Null for a new reminder. */
  stored: Schedule | null;
}

/** The fields that decide when a reminder rings. */
export const TIMING_FIELDS = [
  'kind',
  'date',
  'time',
  'leadDays',
  'intervalCount',
  'intervalUnit',
  'repeatUntil',
  'doses',
] as const;

/** A slip in a field that the kind hides must not block saving. */
const withoutHiddenFields = (input: ReminderInput): ReminderInput => ({
  ...input,
  ...(input.kind !== 'recurring' && { time: LEAD_ALERT_TIME }),
  ...(input.kind !== 'medicine' && { doses: [] }),
  ...(input.kind === 'expiry' && { intervalCount: '1', intervalUnit: 'month', repeatUntil: '' }),
});

export function reminderRules(
  { initial, stored }: Editing,
  wording: Wording,
  clock: () => Moment,
): z.ZodType<ReminderDraft, ReminderInput> {
  const { t } = wording;
  const rules = fieldRules(wording);
  const typedFields = z.object({
    title: rules.text(REMINDER_LIMITS.titleLength),
    date: rules.date(),
    time: rules.time(),
    intervalCount: rules.wholeNumber(1, REMINDER_LIMITS.intervalCount),
    repeatUntil: rules.optional(rules.date()),
    doses: z.array(
      z
        .object({
          doseId: z.string().nullable(),
          time: rules.time(),
          dosage: rules.optionalText(REMINDER_LIMITS.dosageLength),
        })
        .transform(({ doseId, ...dose }) => (doseId === null ? dose : { id: doseId, ...dose })),
    ),
    amount: rules.optional(rules.amount()),
    notes: rules.optionalText(REMINDER_LIMITS.notesLength),
  });

  return z.custom<ReminderInput>().transform((typed, context) => {
    const refuse = (path: PropertyKey[], message: string): void =>
      context.addIssue({ code: 'custom', path, message });
    const input = withoutHiddenFields(typed);
    const { data, error } = typedFields.safeParse(input);
    if (error) {
      for (const { path, message } of error.issues) refuse(path, message);
      return z.NEVER;
    }
    const leadDays = fittingLeadDays(input, stored?.reminder.leadDays ?? []);
    const draft: ReminderDraft = { ...input, ...data, leadDays };
    // What is already saved is not judged again, so the notes of an ended course can be edited.
    const isNew = (...names: (keyof ReminderInput)[]): boolean =>
      !stored || changedFields(typed, initial).some((name) => names.includes(name));

    const { fewestMinutes } = REMINDER_LIMITS;
    if (input.intervalUnit === 'minute' && data.intervalCount < fewestMinutes) {
      refuse(['intervalCount'], t('editor.problem.fewMinutes', { least: fewestMinutes }));
    } else if (data.repeatUntil !== null && data.repeatUntil < data.date) {
      if (isNew('date', 'repeatUntil')) refuse(['repeatUntil'], t('editor.problem.endsTooSoon'));
    } else if (!stored && !isEverDue(draft, clock())) {
      refuse(['repeatUntil'], t('editor.problem.neverDue'));
    }
    data.doses.forEach(({ time }, index) => {
      if (data.doses.findIndex((dose) => dose.time === time) < index && isNew('doses')) {
        refuse(['doses', index, 'time'], t('editor.problem.sameDoseTime'));
      }
    });
    return draft;
  });
}
