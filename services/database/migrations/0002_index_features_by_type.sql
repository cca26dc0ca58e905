DROP INDEX `features_territory_index`;--> statement-breakpoint
CREATE INDEX `features_territory_index` ON `features` (`territory_id`,`deleted`,`type`,`id`);