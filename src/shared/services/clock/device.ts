import { getCalendars } from 'expo-localization';

import type { Clock } from '.';

// Hermes keeps the zone that it started in, so the phone itself is asked.
export const deviceClock: Clock = () => ({
  now: Date.now(),
  zone: getCalendars()[0].timeZone ?? 'UTC',
});
