import { findCurrencies } from '@/features/change-settings';

const codes = (typed: string, locale = 'en-IN') =>
  findCurrencies(typed, 'AED', locale).map(({ code }) => code);

test('a currency is found by its code or its name, in the app’s language', () => {
  expect(codes('').slice(0, 2)).toEqual(['AED', 'INR']);
  expect(codes(' chf ')).toEqual(['CHF']);
  expect(codes('rupee')[0]).toBe('INR');
  expect(codes('bresil', 'fr-FR')).toEqual(['BRL']);
  expect(findCurrencies('eur', 'INR', 'en-IN')[0]).toEqual({ code: 'EUR', name: 'Euro' });
});

test('a code of no one country is offered, and a made-up one is not', () => {
  expect(codes('xdr')).toEqual(['XDR']);
  expect(codes('qqq')).toEqual([]);
});
