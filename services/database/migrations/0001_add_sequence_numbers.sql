CREATE TABLE `sequence_numbers` (
	`id` integer PRIMARY KEY NOT NULL,
	`value` integer NOT NULL
);
