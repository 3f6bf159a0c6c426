CREATE TABLE `attachments` (
	`id` text PRIMARY KEY NOT NULL,
	`reminder_id` text NOT NULL,
	`type` text NOT NULL,
	`name` text NOT NULL,
	`local_path` text NOT NULL,
	`size_bytes` integer NOT NULL,
	`added_at` integer NOT NULL,
	FOREIGN KEY (`reminder_id`) REFERENCES `reminders`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `attachments_by_reminder` ON `attachments` (`reminder_id`);--> statement-breakpoint
CREATE TABLE `debt_payments` (
	`id` text PRIMARY KEY NOT NULL,
	`debt_id` text NOT NULL,
	`date` text NOT NULL,
	`amount` integer NOT NULL,
	`note` text NOT NULL,
	FOREIGN KEY (`debt_id`) REFERENCES `debts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `debt_payments_by_debt` ON `debt_payments` (`debt_id`,`date`);--> statement-breakpoint
CREATE TABLE `debts` (
	`id` text PRIMARY KEY NOT NULL,
	`party` text NOT NULL,
	`direction` text NOT NULL,
	`principal` integer NOT NULL,
	`start_date` text NOT NULL,
	`due_date` text,
	`status` text NOT NULL,
	`settled_at` integer,
	`hidden_until` integer
);
--> statement-breakpoint
CREATE TABLE `doses` (
	`id` text PRIMARY KEY NOT NULL,
	`reminder_id` text NOT NULL,
	`time` text NOT NULL,
	`dosage` text NOT NULL,
	FOREIGN KEY (`reminder_id`) REFERENCES `reminders`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `doses_by_reminder` ON `doses` (`reminder_id`);--> statement-breakpoint
CREATE TABLE `occurrences` (
	`id` text PRIMARY KEY NOT NULL,
	`reminder_id` text NOT NULL,
	`scheduled_at` text NOT NULL,
	`dose_id` text,
	`due_at` text NOT NULL,
	`outcome` text NOT NULL,
	`acted_at` integer,
	`snoozed_until` integer,
	`hidden_until` integer,
	`dosage` text,
	`amount` integer,
	FOREIGN KEY (`reminder_id`) REFERENCES `reminders`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `occurrences_by_step` ON `occurrences` (`reminder_id`,`scheduled_at`,`dose_id`);--> statement-breakpoint
CREATE INDEX `occurrences_by_due` ON `occurrences` (`due_at`);--> statement-breakpoint
CREATE INDEX `occurrences_open` ON `occurrences` (`reminder_id`) WHERE outcome in ('pending', 'snoozed');--> statement-breakpoint
CREATE INDEX `occurrences_missed` ON `occurrences` (`reminder_id`,`scheduled_at`,`due_at`) WHERE outcome = 'missed';--> statement-breakpoint
CREATE TABLE `reminders` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`category` text NOT NULL,
	`kind` text NOT NULL,
	`anchor_at` text NOT NULL,
	`due_at` text NOT NULL,
	`lead_days` text NOT NULL,
	`interval_count` integer,
	`interval_unit` text,
	`repeat_until` text,
	`food_timing` text,
	`notes` text NOT NULL,
	`amount` integer,
	`vehicle_id` text,
	`tenant_id` text,
	`status` text NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	FOREIGN KEY (`vehicle_id`) REFERENCES `vehicles`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`tenant_id`) REFERENCES `tenants`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `reminders_by_vehicle` ON `reminders` (`vehicle_id`);--> statement-breakpoint
CREATE INDEX `reminders_by_tenant` ON `reminders` (`tenant_id`);--> statement-breakpoint
CREATE TABLE `rent_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`tenant_id` text NOT NULL,
	`month` text NOT NULL,
	`due` integer NOT NULL,
	`paid` integer NOT NULL,
	FOREIGN KEY (`tenant_id`) REFERENCES `tenants`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `rent_entries_by_tenant` ON `rent_entries` (`tenant_id`,`month`);--> statement-breakpoint
CREATE TABLE `tenants` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`phone` text NOT NULL,
	`monthly_rent` integer NOT NULL,
	`start_month` text NOT NULL,
	`end_month` text,
	`due_day` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `distance_services` (
	`id` text PRIMARY KEY NOT NULL,
	`vehicle_id` text NOT NULL,
	`name` text NOT NULL,
	`interval_km` integer NOT NULL,
	`last_service_km` integer NOT NULL,
	`warn_km` integer NOT NULL,
	`hidden_until` integer,
	FOREIGN KEY (`vehicle_id`) REFERENCES `vehicles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `distance_services_by_vehicle` ON `distance_services` (`vehicle_id`);--> statement-breakpoint
CREATE TABLE `service_logs` (
	`id` text PRIMARY KEY NOT NULL,
	`vehicle_id` text NOT NULL,
	`date` text NOT NULL,
	`odometer_km` integer,
	`type` text NOT NULL,
	`cost` integer NOT NULL,
	`notes` text NOT NULL,
	FOREIGN KEY (`vehicle_id`) REFERENCES `vehicles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `service_logs_by_vehicle` ON `service_logs` (`vehicle_id`,`date`);--> statement-breakpoint
CREATE INDEX `service_logs_by_date` ON `service_logs` (`date`);--> statement-breakpoint
CREATE TABLE `vehicles` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`reg_number` text NOT NULL,
	`odometer_km` integer NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `app_state` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
