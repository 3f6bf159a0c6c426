import { openScreen, type Routes } from '@/shared/navigation';

import type { HistoryFilter } from '../history/filter';
import type { Listing } from '../listings';

// A listing travels as text, since the table of routes lies in a layer that knows no reminders.

export const openListing = (listing: Listing): void =>
  openScreen('StatisticsEntries', { listing: JSON.stringify(listing) });

export const listingOf = ({ listing }: Routes['StatisticsEntries']): Listing => JSON.parse(listing);

export const openHistory = (filter: HistoryFilter): void =>
  openListing({ of: 'history', ...filter });
