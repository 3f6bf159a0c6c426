import fc from 'fast-check';

import { APP_LANGUAGES, wordingFor } from '@/shared/i18n';
import { dateOfDayNumber } from '@/shared/time';
import { readAmount, readDate, readTime } from '@/shared/typed-input';
import { INDIA } from '~tools/simulation/node-device';

const formatOf = (language, country) =>
  wordingFor({ language, currency: 'INR', firstWeekday: null }, { ...INDIA, country }).format;

test.each([
  ['1 234,50', ',', { value: 123450 }],
  ['1,25,000.50', '.', { value: 12500050 }],
  ['1.250,50', '.', { value: 125050 }],
  ['₹ १,२५०', '.', { value: 125000 }],
  ['౧౨౫౦.౫', '.', { value: 125050 }],
  ['12,3,4', '.', { problem: 'notAmount' }],
  ['1,250', ',', { problem: 'ambiguous' }],
  ['-5', '.', { problem: 'negative' }],
  ['1.2345', '.', { problem: 'decimals' }],
])('the amount %s is read, or refused with its cause', (text, mark, expected) => {
  expect(readAmount(text, mark)).toEqual(expected);
});

test.each([
  ['8', '08:00'],
  ['830', '08:30'],
  ['20h30', '20:30'],
  ['12:05 a. m.', '00:05'],
  ['25:00', undefined],
])('the time %s is %s', (text, time) => {
  expect(readTime(text).value).toBe(time);
});

test('a date or an amount that the app shows can be typed back, in every language', () => {
  const formats = APP_LANGUAGES.flatMap((language) =>
    ['IN', 'US', 'FR'].map((country) => formatOf(language, country)),
  );
  fc.assert(
    fc.property(
      fc.constantFrom(...formats),
      fc.integer({ min: 0, max: 40_000 }),
      fc.integer({ min: 0, max: 1e10 }),
      (format, day, amount) => {
        const date = dateOfDayNumber(day);
        for (const style of ['digits', 'dayMonthYear']) {
          expect(readDate(format.date(date, style), format.dateHabits())).toEqual({ value: date });
        }
        expect(readAmount(format.typedAmount(amount), format.decimalMark)).toEqual({
          value: amount,
        });
      },
    ),
    { numRuns: 400 },
  );
});
