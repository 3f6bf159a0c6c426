import type { ReactNode } from 'react';
import type { DefaultValues, FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import type { FieldRules } from '@/shared/forms';
import type { TextKey, Wording } from '@/shared/i18n';
import type { Writing } from '@/shared/services/database';
import type { DateKey } from '@/shared/time';

import type { Owner } from '../linked-reminders';

export interface FormSetting extends Wording {
  rule: FieldRules;
  today: DateKey;
  /** The phone's own region. */
  country: string | null;
}

export interface Confirmation {
  title: string;
  message: string;
  label: string;
}

/** A record with an `owner` has reminders, which the person may delete with it or keep. */
export type Removal = { name: string; consequence: string } & (
  { owner: Owner } | { write(writing: Writing): Promise<void> }
);

/** All that differs between the forms of the garage, the rent ledger and the debts. */
export interface FormPlan<Typed extends FieldValues, Values, Result> {
  title: string;
  rules: z.ZodType<Values, Typed>;
  initial: NoInfer<DefaultValues<Typed>>;
  fields(form: UseFormReturn<Typed, unknown, Values>, typed: Typed): ReactNode;
  saveLabel?: string;
  confirm?(values: Values): Confirmation;
  write(writing: Writing, values: Values): Promise<Result>;
  /** The field that each refusal stands beside. Any other shows in a toast. */
  refusals?: NoInfer<Partial<Record<TextKey, FieldPath<Typed>>>>;
  onSaved?(result: Result): void;
  /** A second button, which swaps this form for another. */
  instead?: { label: string; form(typed: Typed): LedgerForm };
  removal?: Removal;
}

export type AnyFormPlan = FormPlan<FieldValues, unknown, unknown>;

export type LedgerForm = (setting: FormSetting) => AnyFormPlan;

/** Checks a plan's parts against each other, then forgets its types so that any sheet can show it. */
export const planForm = <Typed extends FieldValues, Values, Result>(
  plan: FormPlan<Typed, Values, Result>,
): AnyFormPlan => plan as unknown as AnyFormPlan;
