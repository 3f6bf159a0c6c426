import { getLocales } from 'expo-localization';

import type { Weekday } from '@/shared/time';

import type { Region } from '.';
import { currencyOfCountry } from './country-currencies';

type LocaleWithWeek = Intl.Locale & { getWeekInfo?: () => { firstDay: number } };

/** A browser tells only its languages; the rest follows from the first of them. */
export function readDeviceRegion(): Region {
  const locales = getLocales();
  const locale: LocaleWithWeek = new Intl.Locale(locales[0].languageTag).maximize();
  const firstDay = locale.getWeekInfo?.().firstDay;
  return {
    languages: locales.flatMap(({ languageCode }) => languageCode ?? []),
    country: locale.region ?? null,
    currency: currencyOfCountry(locale.region ?? null),
    firstWeekday: firstDay ? ((firstDay % 7) as Weekday) : null,
    uses24HourClock: null,
  };
}
