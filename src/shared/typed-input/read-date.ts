import { type DateKey, isDateKey, type TimeOfDay, twoDigits } from '@/shared/time';

import { type Typed, withLatinDigits } from './digits';

export interface DateHabits {
  /** Whether 01/02 is in January, as in the United States. */
  isMonthFirst: boolean;
  /** For each month, the names that it may be typed by. */
  monthNames: string[][];
}

export type DateProblem = 'required' | 'notDate' | 'noSuchDate' | 'yearMissing';

const LONGEST_TEXT = 60;
const FILLERS = new Set(['de', 'del', 'of', 'st', 'nd', 'rd', 'th', 'er']);

const plain = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f.॰]/g, '')
    .toLowerCase();

function monthNamed(word: string, { monthNames }: DateHabits): number | null {
  const months = monthNames.flatMap((names, index) =>
    names.some((name) => plain(name).startsWith(word)) ? [index + 1] : [],
  );
  return months.length === 1 ? (months[0] ?? null) : null;
}

/** Eight digits from a number pad: the year first only where it cannot be last. */
function splitDigits(digits: string): string[] {
  return /^(19|20|21)/.test(digits.slice(4))
    ? [digits.slice(0, 2), digits.slice(2, 4), digits.slice(4)]
    : [digits.slice(0, 4), digits.slice(4, 6), digits.slice(6)];
}

/** Reads `31/1/2037`, `31.01.37`, `2037-01-31`, `31012037`, `31 janv. 2037` and `Jan 31, 2037`. */
export function readDate(typed: string, habits: DateHabits): Typed<DateKey, DateProblem> {
  if (typed.trim() === '') return { problem: 'required' };
  if (typed.length > LONGEST_TEXT) return { problem: 'notDate' };
  const text = withLatinDigits(typed).trim();
  const numbers = /^\d{8}$/.test(text) ? splitDigits(text) : (text.match(/\d+/g) ?? []);
  const words = (text.match(/[\p{L}\p{M}]+/gu) ?? [])
    .map(plain)
    .filter((word) => !FILLERS.has(word));
  const namedMonth = words.length === 1 ? monthNamed(words[0] ?? '', habits) : null;
  if (words.length > 0 && namedMonth === null) return { problem: 'notDate' };

  const partCount = numbers.length + words.length;
  if (partCount === 2 && numbers.every((part) => part.length <= 2))
    return { problem: 'yearMissing' };
  if (partCount !== 3) return { problem: 'notDate' };

  const isYearFirst = numbers[0]?.length === 4;
  const yearText = (isYearFirst ? numbers[0] : numbers[numbers.length - 1]) ?? '';
  const [first = 0, second = 0] = (isYearFirst ? numbers.slice(1) : numbers).map(Number);
  // A number above 12 can only be the day, whatever the region's habit.
  const isMonthFirst = isYearFirst || (habits.isMonthFirst ? first <= 12 : second > 12);
  const month = namedMonth ?? (isMonthFirst ? first : second);
  const day = namedMonth === null && isMonthFirst ? second : first;

  const year = yearText.length === 2 ? `20${yearText}` : yearText;
  const value = `${year}-${twoDigits(month)}-${twoDigits(day)}`;
  return isDateKey(value) ? { value } : { problem: 'noSuchDate' };
}

/** Reads `8`, `08:00`, `8.30`, `830`, `20h30` and `8:30 p. m.`. */
export function readTime(typed: string): Typed<TimeOfDay, 'required' | 'notTime'> {
  const text = withLatinDigits(typed).toLowerCase().replace(/\s/g, '');
  if (text === '') return { problem: 'required' };
  const [, hourText, minuteText = '0', half] =
    /^(\d{1,2}?)[:.h,]?(\d\d)?(?:([ap])\.?(?:m\.?)?)?$/.exec(text) ?? [];
  const hour = Number(hourText);
  const minute = Number(minuteText);
  if (!(half ? hour >= 1 && hour <= 12 : hour <= 23) || minute > 59) return { problem: 'notTime' };
  const fullHour = half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour;
  return { value: `${twoDigits(fullHour)}:${twoDigits(minute)}` };
}
