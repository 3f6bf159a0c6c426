import { getCalendars, getLocales } from 'expo-localization';

import type { Weekday } from '@/shared/time';

import type { Region } from '.';

export function readDeviceRegion(): Region {
  const locales = getLocales();
  const { regionCode, currencyCode } = locales[0];
  const { firstWeekday, uses24hourClock } = getCalendars()[0];
  return {
    languages: locales.flatMap(({ languageCode }) => languageCode ?? []),
    country: regionCode,
    currency: currencyCode,
    // expo-localization counts from Sunday as 1.
    firstWeekday: firstWeekday ? ((firstWeekday - 1) as Weekday) : null,
    uses24HourClock: uses24hourClock,
  };
}
