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
CREATE TABLE `emergency_alerts` (
	`id` text PRIMARY KEY NOT NULL,
	`hunt_day_id` text NOT NULL,
	`sender_id` text NOT NULL,
	`sender_name` text NOT NULL,
	`position` text,
	`acknowledgement_count` integer NOT NULL,
	`is_acknowledged` integer NOT NULL,
	`revision` integer,
	`created_at` text NOT NULL,
	`resolved_at` text
);
--> statement-breakpoint
CREATE TABLE `blocks` (
	`user_id` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `friendships` (
	`user_id` text PRIMARY KEY NOT NULL,
	`state` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `group_members` (
	`group_id` text NOT NULL,
	`user_id` text NOT NULL,
	`role` text NOT NULL,
	`status` text NOT NULL,
	PRIMARY KEY(`group_id`, `user_id`)
);
--> statement-breakpoint
CREATE INDEX `group_members_user_index` ON `group_members` (`user_id`);--> statement-breakpoint
CREATE TABLE `groups` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`description` text,
	`requires_approval` integer NOT NULL,
	`member_count` integer NOT NULL,
	`territory_share_count` integer DEFAULT 0 NOT NULL,
	`stored_member_revision` integer
);
--> statement-breakpoint
CREATE TABLE `hunt_days` (
	`id` text PRIMARY KEY NOT NULL,
	`organiser_id` text NOT NULL,
	`territory_id` text,
	`territory_name` text,
	`group_id` text,
	`group_name` text,
	`title` text NOT NULL,
	`notes` text,
	`starts_at` text NOT NULL,
	`ends_at` text NOT NULL,
	`time_zone` text NOT NULL,
	`is_community_event` integer NOT NULL,
	`state` text NOT NULL,
	`live_started_at` text,
	`live_ended_at` text,
	`revision` integer DEFAULT 0 NOT NULL,
	`invitations_revision` integer
);
--> statement-breakpoint
CREATE INDEX `hunt_days_start_index` ON `hunt_days` (`starts_at`);--> statement-breakpoint
CREATE INDEX `hunt_days_group_index` ON `hunt_days` (`group_id`);--> statement-breakpoint
CREATE TABLE `invitations` (
	`hunt_day_id` text NOT NULL,
	`user_id` text NOT NULL,
	`status` text NOT NULL,
	PRIMARY KEY(`hunt_day_id`, `user_id`)
);
--> statement-breakpoint
CREATE INDEX `invitations_user_index` ON `invitations` (`user_id`);--> statement-breakpoint
CREATE TABLE `animal_reports` (
	`id` text PRIMARY KEY NOT NULL,
	`hunt_day_id` text NOT NULL,
	`user_id` text NOT NULL,
	`hunter_id` text,
	`guest_name` text,
	`kind` text NOT NULL,
	`species` text NOT NULL,
	`species_name` text,
	`count` integer NOT NULL,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`note` text,
	`sex` text,
	`weight_kg` real,
	`tag_number` text,
	`search_outcome` text,
	`is_deleted` integer DEFAULT false NOT NULL,
	`creation_revision` integer,
	`revision` integer,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `animal_reports_hunt_index` ON `animal_reports` (`hunt_day_id`,`revision`);--> statement-breakpoint
CREATE TABLE `buffered_fixes` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`hunt_day_id` text NOT NULL,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`accuracy_m` real NOT NULL,
	`recorded_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `history_cursors` (
	`hunt_day_id` text PRIMARY KEY NOT NULL,
	`stored_revision` integer DEFAULT 0 NOT NULL,
	`read_revision` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE `live_messages` (
	`id` text PRIMARY KEY NOT NULL,
	`hunt_day_id` text NOT NULL,
	`author_id` text NOT NULL,
	`text` text NOT NULL,
	`revision` integer,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `live_messages_hunt_index` ON `live_messages` (`hunt_day_id`,`revision`);--> statement-breakpoint
CREATE TABLE `opened_hunts` (
	`hunt_day_id` text PRIMARY KEY NOT NULL,
	`opened_at` text NOT NULL,
	`sharing` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `participant_positions` (
	`user_id` text NOT NULL,
	`hunt_day_id` text NOT NULL,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`accuracy_m` real NOT NULL,
	`recorded_at` text NOT NULL,
	PRIMARY KEY(`hunt_day_id`, `user_id`)
);
--> statement-breakpoint
CREATE TABLE `map_rasters` (
	`id` text PRIMARY KEY NOT NULL,
	`layer` text NOT NULL,
	`url_template` text NOT NULL,
	`bounds` text NOT NULL,
	`min_zoom` integer NOT NULL,
	`max_zoom` integer NOT NULL,
	`tile_size_px` integer NOT NULL,
	`attribution` text NOT NULL,
	`is_transparent` integer NOT NULL,
	`is_downloadable` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `offline_maps` (
	`id` text PRIMARY KEY NOT NULL,
	`territory_id` text NOT NULL,
	`layer` text NOT NULL,
	`bounds` text NOT NULL,
	`raster_ids` text NOT NULL,
	`status` text NOT NULL,
	`error_code` text,
	`estimated_byte_count` integer NOT NULL,
	`byte_count` integer DEFAULT 0 NOT NULL,
	`completed_fraction` real DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE `notifications` (
	`id` text PRIMARY KEY NOT NULL,
	`kind` text NOT NULL,
	`actor_id` text,
	`subject_id` text NOT NULL,
	`subject_name` text NOT NULL,
	`is_read` integer NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `observations` (
	`id` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`category` text NOT NULL,
	`lat` real NOT NULL,
	`lon` real NOT NULL,
	`accuracy_m` real,
	`description` text NOT NULL,
	`media_key` text,
	`status` text NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `photos` (
	`media_key` text PRIMARY KEY NOT NULL,
	`byte_count` integer NOT NULL,
	`is_uploaded` integer NOT NULL,
	`stored_at_ms` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `comments` (
	`id` text PRIMARY KEY NOT NULL,
	`post_id` text NOT NULL,
	`author_id` text NOT NULL,
	`text` text NOT NULL,
	`is_deleted` integer DEFAULT false NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `comments_post_index` ON `comments` (`post_id`,`created_at`);--> statement-breakpoint
CREATE TABLE `feed_entries` (
	`feed_key` text NOT NULL,
	`post_id` text NOT NULL,
	PRIMARY KEY(`feed_key`, `post_id`)
);
--> statement-breakpoint
CREATE INDEX `feed_entries_post_index` ON `feed_entries` (`post_id`);--> statement-breakpoint
CREATE TABLE `feeds` (
	`key` text PRIMARY KEY NOT NULL,
	`next_cursor` text,
	`extended_at_ms` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE `posts` (
	`id` text PRIMARY KEY NOT NULL,
	`author_id` text NOT NULL,
	`text` text NOT NULL,
	`audience` text NOT NULL,
	`group_id` text,
	`group_name` text,
	`media_keys` text NOT NULL,
	`state` text NOT NULL,
	`created_at` text NOT NULL,
	`received_at` text,
	`edited_at` text,
	`like_count` integer DEFAULT 0 NOT NULL,
	`is_liked` integer DEFAULT false NOT NULL,
	`comment_count` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE INDEX `posts_feed_order_index` ON `posts` (`received_at`,`created_at`);--> statement-breakpoint
CREATE TABLE `briefing_acknowledgements` (
	`hunt_day_id` text NOT NULL,
	`user_id` text NOT NULL,
	`briefing_updated_at` text NOT NULL,
	PRIMARY KEY(`hunt_day_id`, `user_id`)
);
--> statement-breakpoint
CREATE TABLE `briefings` (
	`hunt_day_id` text PRIMARY KEY NOT NULL,
	`meeting_point` text NOT NULL,
	`instructions` text NOT NULL,
	`horn_code` text NOT NULL,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `drive_sessions` (
	`hunt_day_id` text NOT NULL,
	`id` text NOT NULL,
	`drive_id` text NOT NULL,
	`drive_name` text NOT NULL,
	`started_at` text NOT NULL,
	`ended_at` text,
	PRIMARY KEY(`hunt_day_id`, `id`)
);
--> statement-breakpoint
CREATE TABLE `roster_entries` (
	`hunt_day_id` text NOT NULL,
	`person_id` text NOT NULL,
	`guest_name` text,
	`role` text NOT NULL,
	`attendance` text NOT NULL,
	`is_licence_checked` integer NOT NULL,
	PRIMARY KEY(`hunt_day_id`, `person_id`)
);
--> statement-breakpoint
CREATE TABLE `roster_revisions` (
	`hunt_day_id` text PRIMARY KEY NOT NULL,
	`revision` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `stand_check_ins` (
	`hunt_day_id` text NOT NULL,
	`drive_id` text NOT NULL,
	`person_id` text NOT NULL,
	`stand_id` text,
	`recorded_at` text NOT NULL,
	PRIMARY KEY(`hunt_day_id`, `drive_id`, `person_id`)
);
--> statement-breakpoint
CREATE TABLE `stand_plans` (
	`hunt_day_id` text NOT NULL,
	`drive_id` text NOT NULL,
	`drive_name` text NOT NULL,
	`assignments` text NOT NULL,
	`updated_at` text NOT NULL,
	PRIMARY KEY(`hunt_day_id`, `drive_id`)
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
	`last_failure_at_ms` integer DEFAULT 0 NOT NULL,
	`next_attempt_at_ms` integer DEFAULT 0 NOT NULL,
	`has_received_response` integer DEFAULT false NOT NULL,
	`error_code` text,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `outbox_items_queue_index` ON `outbox_items` (`status`,`queue`,`id`);--> statement-breakpoint
CREATE INDEX `outbox_items_entity_index` ON `outbox_items` (`entity_key`,`id`);--> statement-breakpoint
CREATE TABLE `features` (
	`id` text PRIMARY KEY NOT NULL,
	`territory_id` text NOT NULL,
	`type` text NOT NULL,
	`name` text NOT NULL,
	`category` text,
	`stand_number` integer,
	`notes` text,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`is_on_server` integer DEFAULT false NOT NULL,
	`area_hectares` real NOT NULL,
	`west` real NOT NULL,
	`south` real NOT NULL,
	`east` real NOT NULL,
	`north` real NOT NULL,
	`geometry` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `features_territory_index` ON `features` (`territory_id`,`deleted`);--> statement-breakpoint
CREATE TABLE `territories` (
	`id` text PRIMARY KEY NOT NULL,
	`owner_id` text NOT NULL,
	`name` text NOT NULL,
	`role` text NOT NULL,
	`guest_hunt_starts_at` text,
	`guest_access_ends_at` text,
	`pulled_revision` integer DEFAULT 0 NOT NULL,
	`is_selected` integer DEFAULT false NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `territory_links` (
	`territory_id` text PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`expires_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `territory_shares` (
	`territory_id` text NOT NULL,
	`recipient_id` text NOT NULL,
	`group_name` text,
	`role` text NOT NULL,
	`is_active` integer NOT NULL,
	PRIMARY KEY(`territory_id`, `recipient_id`)
);
