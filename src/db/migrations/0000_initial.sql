CREATE TABLE `bake_logs` (
	`id` text PRIMARY KEY NOT NULL,
	`bake_id` text,
	`title` text NOT NULL,
	`appearance` text NOT NULL,
	`baked_at` integer NOT NULL,
	`hydration_pct` real,
	`room_temp_c` real,
	`bulk_minutes` integer,
	`photos` text NOT NULL,
	`crumb_rating` integer,
	`crust_rating` integer,
	`notes` text NOT NULL,
	FOREIGN KEY (`bake_id`) REFERENCES `bakes`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `bake_logs_baked_at` ON `bake_logs` (`baked_at`);--> statement-breakpoint
CREATE INDEX `bake_logs_bake_id` ON `bake_logs` (`bake_id`);--> statement-breakpoint
CREATE TABLE `bakes` (
	`id` text PRIMARY KEY NOT NULL,
	`recipe_id` text,
	`starter_id` text,
	`recipe` text NOT NULL,
	`room_temp_c` real NOT NULL,
	`strength` text NOT NULL,
	`bulk_calibration_factor` real NOT NULL,
	`predicted_bulk_min` integer NOT NULL,
	`start_at` integer NOT NULL,
	`target_finish_at` integer NOT NULL,
	`starter_feeding` text,
	`status` text NOT NULL,
	`steps` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `bakes_status` ON `bakes` (`status`);--> statement-breakpoint
CREATE INDEX `bakes_start_at` ON `bakes` (`start_at`);--> statement-breakpoint
CREATE TABLE `dough_checks` (
	`id` text PRIMARY KEY NOT NULL,
	`bake_id` text NOT NULL,
	`photo_file_name` text NOT NULL,
	`created_at` integer NOT NULL,
	`fields` text NOT NULL,
	`result` text,
	FOREIGN KEY (`bake_id`) REFERENCES `bakes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `dough_checks_bake_id` ON `dough_checks` (`bake_id`);--> statement-breakpoint
CREATE TABLE `feedings` (
	`id` text PRIMARY KEY NOT NULL,
	`starter_id` text NOT NULL,
	`fed_at` integer NOT NULL,
	`seed_g` real NOT NULL,
	`flour_g` real NOT NULL,
	`water_g` real NOT NULL,
	`flour_type` text NOT NULL,
	`temp_c` real NOT NULL,
	`storage` text NOT NULL,
	`rise_ratio` real,
	`hours_to_peak` real,
	`note` text NOT NULL,
	FOREIGN KEY (`starter_id`) REFERENCES `starters`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `feedings_starter_id_fed_at` ON `feedings` (`starter_id`,`fed_at`);--> statement-breakpoint
CREATE TABLE `recipes` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`description` text NOT NULL,
	`category` text NOT NULL,
	`difficulty` text NOT NULL,
	`appearance` text NOT NULL,
	`yield_count` integer NOT NULL,
	`yield_unit` text NOT NULL,
	`flour_g` real NOT NULL,
	`flours` text NOT NULL,
	`hydration_pct` real NOT NULL,
	`starter_pct` real NOT NULL,
	`salt_pct` real NOT NULL,
	`extras` text NOT NULL,
	`autolyse_minutes` integer NOT NULL,
	`fold_sets` integer NOT NULL,
	`proof_minutes` integer NOT NULL,
	`retard_hours` real NOT NULL,
	`bake_minutes` integer NOT NULL,
	`oven_temp_c` real NOT NULL,
	`method` text NOT NULL,
	`updated_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `recipes_updated_at` ON `recipes` (`updated_at`);--> statement-breakpoint
CREATE TABLE `starters` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`flour_type` text NOT NULL,
	`hydration_pct` real NOT NULL,
	`created_at` integer NOT NULL,
	`archived` integer NOT NULL,
	`feeding_reminder_on` integer NOT NULL,
	`peak_reminder_on` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `stored_values` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
