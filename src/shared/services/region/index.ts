import type { Weekday } from '@/shared/time';

/** What the phone's own settings say about where and how its owner reads. */
export interface Region {
  /** Preferred languages, best first, such as `hi`. */
  languages: string[];
  country: string | null;
  currency: string | null;
  firstWeekday: Weekday | null;
  uses24HourClock: boolean | null;
}
