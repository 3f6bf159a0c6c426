import { z } from 'zod';

import type { Wording } from '@/shared/i18n';
import { type DateKey, isMonthKey, type MonthKey, type TimeOfDay } from '@/shared/time';
import {
  type Amount,
  LARGEST_AMOUNT,
  readAmount,
  readDate,
  readTime,
  readWholeNumber,
  type Typed,
} from '@/shared/typed-input';

/** Turns what was typed into a value, or into a message that names the cause. */
export type FieldRule<Value> = z.ZodType<Value, string>;

export interface FieldRules {
  text(longest: number): FieldRule<string>;
  optionalText(longest: number): FieldRule<string>;
  amount(): FieldRule<Amount>;
  positiveAmount(): FieldRule<Amount>;
  wholeNumber(least: number, most: number): FieldRule<number>;
  date(): FieldRule<DateKey>;
  month(): FieldRule<MonthKey>;
  time(): FieldRule<TimeOfDay>;
  /** An empty field becomes null. */
  optional<Value>(rule: FieldRule<Value>): FieldRule<Value | null>;
}

/** `read` gives a value, or as its problem the message to show. */
export const typedRule = <Value>(read: (text: string) => Typed<Value, string>): FieldRule<Value> =>
  z.string().transform((text, context) => {
    const { value, problem } = read(text);
    if (problem === undefined) return value as Value;
    context.addIssue({ code: 'custom', message: problem });
    return z.NEVER;
  });

export function fieldRules({ t, format }: Wording): FieldRules {
  const optionalText = (longest: number): z.ZodString =>
    z
      .string()
      .trim()
      .max(longest, t('common.problem.tooLong', { most: format.number(longest) }));

  const amount = (): FieldRule<Amount> =>
    typedRule((text) => {
      const { value, problem } = readAmount(text, format.decimalMark);
      if (problem === undefined) return { value };
      const digits = text.replace(/[^\p{Nd}]/gu, '');
      return {
        problem: t(`common.problem.${problem}`, {
          example: format.typedAmount(125050),
          most: format.money(LARGEST_AMOUNT),
          large: digits,
          small: `${digits.slice(0, -3)}${format.decimalMark}${digits.slice(-3, -1)}`,
        }),
      };
    });

  return {
    optionalText,
    text: (longest) => optionalText(longest).min(1, t('common.problem.required')),
    amount,
    positiveAmount: () => amount().refine((value) => value > 0, t('common.problem.zero')),
    wholeNumber: (least, most) =>
      typedRule((text) => {
        const { value, problem } = readWholeNumber(text);
        if (problem !== undefined) return { problem: t(`common.problem.${problem}`) };
        return value >= least && value <= most
          ? { value }
          : {
              problem: t('common.problem.outOfRange', {
                least: format.number(least),
                most: format.number(most),
              }),
            };
      }),
    date: () =>
      typedRule((text) => {
        const { value, problem } = readDate(text, format.dateHabits());
        const example = format.date('2030-12-31', 'digits');
        return problem === undefined
          ? { value }
          : { problem: t(`common.problem.${problem}`, { example }) };
      }),
    month: () => z.string().refine(isMonthKey, t('common.problem.required')),
    time: () =>
      typedRule((text) => {
        const { value, problem } = readTime(text);
        return problem === undefined ? { value } : { problem: t(`common.problem.${problem}`) };
      }),
    optional: <Value>(rule: FieldRule<Value>) =>
      typedRule<Value | null>((text) => {
        if (text.trim() === '') return { value: null };
        const result = rule.safeParse(text);
        return result.success
          ? { value: result.data }
          : { problem: result.error.issues[0]?.message ?? '' };
      }),
  };
}
