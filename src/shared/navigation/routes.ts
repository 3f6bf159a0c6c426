import type { RouteProp } from '@react-navigation/native';

import type { DateKey, Stamp } from '@/shared/time';

export const TABS = ['HomeTab', 'RemindersTab', 'GarageTab', 'RentTab', 'MoreTab'] as const;

export type Tab = (typeof TABS)[number];

/** What a new reminder starts with, from the place where Add was pressed. */
export interface NewReminderHints {
  date?: DateKey;
  title?: string;
  vehicleId?: string;
  tenantId?: string;
}

/** Every screen can be pushed in every tab. */
export type Routes = {
  Home: undefined;
  /** A new `focusSearchAt` puts the cursor in the search field. */
  Reminders: { focusSearchAt?: number } | undefined;
  Garage: undefined;
  Rent: undefined;
  More: undefined;
  TemplatePicker: NewReminderHints | undefined;
  ReminderEditor: { reminderId: string } | ({ templateId: string } & NewReminderHints);
  /** `focus` names the occurrence to act on, where it is not the current one. */
  ReminderDetail: { reminderId: string; focus?: { scheduledAt: Stamp; doseId: string | null } };
  VehicleDetail: { vehicleId: string };
  TenantLedger: { tenantId: string };
  Debts: undefined;
  DebtDetail: { debtId: string };
  Statistics: undefined;
  /** What lies behind a bar or a figure, as the statistics feature writes it. */
  StatisticsEntries: { listing: string };
  AlertHealth: undefined;
  Settings: undefined;
};

export interface ScreenProps<Name extends keyof Routes> {
  route: RouteProp<Routes, Name>;
}
