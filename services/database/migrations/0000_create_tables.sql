CREATE TABLE `accounts` (
	`id` text PRIMARY KEY NOT NULL,
	`email` text NOT NULL,
	`locale` text NOT NULL,
	`role` text NOT NULL,
	`is_mail_enabled` integer NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `users` (
	`id` text PRIMARY KEY NOT NULL,
	`display_name` text NOT NULL,
	`country` text,
	`photo_key` text
);
--> statement-breakpoint
CREATE TABLE `photos` (
	`media_key` text PRIMARY KEY NOT NULL,
	`byte_count` integer NOT NULL,
	`is_uploaded` integer NOT NULL,
	`stored_at_ms` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `clock_offsets` (
	`id` integer PRIMARY KEY NOT NULL,
	`offset_ms` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `completed_pulls` (
	`key` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `outbox_items` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`queue` text NOT NULL,
	`kind` text NOT NULL,
	`entity_key` text NOT NULL,
	`parent_keys` text NOT NULL,
	`is_creation` integer NOT NULL,
	`payload` text NOT NULL,
	`media_keys` text NOT NULL,
	`summary` text NOT NULL,
	`status` text DEFAULT 'pending' NOT NULL,
	`attempt_count` integer DEFAULT 0 NOT NULL,
	`next_attempt_at_ms` integer DEFAULT 0 NOT NULL,
	`has_received_response` integer DEFAULT false NOT NULL,
	`error_code` text,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `outbox_items_queue_index` ON `outbox_items` (`status`,`queue`,`id`);--> statement-breakpoint
CREATE INDEX `outbox_items_entity_index` ON `outbox_items` (`entity_key`,`id`);