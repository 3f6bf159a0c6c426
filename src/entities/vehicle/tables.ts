import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const VEHICLES_TOPIC = 'vehicles';

export const vehicles = sqliteTable('vehicles', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  regNumber: text('reg_number').notNull(),
  odometerKm: integer('odometer_km').notNull(),
  createdAt: integer('created_at').notNull(),
});

const ownerVehicle = () =>
  text('vehicle_id')
    .notNull()
    .references(() => vehicles.id, { onDelete: 'cascade' });

export const serviceLogs = sqliteTable(
  'service_logs',
  {
    id: text('id').primaryKey(),
    vehicleId: ownerVehicle(),
    date: text('date').notNull(),
    odometerKm: integer('odometer_km'),
    type: text('type').notNull(),
    cost: integer('cost').notNull(),
    notes: text('notes').notNull(),
  },
  (table) => [
    index('service_logs_by_vehicle').on(table.vehicleId, table.date),
    index('service_logs_by_date').on(table.date),
  ],
);

export const distanceServices = sqliteTable(
  'distance_services',
  {
    id: text('id').primaryKey(),
    vehicleId: ownerVehicle(),
    name: text('name').notNull(),
    intervalKm: integer('interval_km').notNull(),
    lastServiceKm: integer('last_service_km').notNull(),
    warnKm: integer('warn_km').notNull(),
    /** Snoozed off Home until this instant. */
    hiddenUntil: integer('hidden_until'),
  },
  (table) => [index('distance_services_by_vehicle').on(table.vehicleId)],
);

export type Vehicle = typeof vehicles.$inferSelect;
export type ServiceLog = typeof serviceLogs.$inferSelect;
export type DistanceService = typeof distanceServices.$inferSelect;
