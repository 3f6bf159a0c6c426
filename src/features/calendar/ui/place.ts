import { create } from 'zustand';

import type { DateKey } from '@/shared/time';

interface Place {
  /** The chosen day, whose month the grid shows. Null follows today past midnight. */
  date: DateKey | null;
  /** Counts the presses of Today, which the lists answer by going back to their start. */
  returns: number;
}

export const usePlace = create<Place>(() => ({ date: null, returns: 0 }));

export const chooseDate = (date: DateKey, today: DateKey): void =>
  usePlace.setState({ date: date === today ? null : date });

export const returnToToday = (): void =>
  usePlace.setState(({ returns }) => ({ date: null, returns: returns + 1 }));
