CREATE TABLE `award_steps` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`field_versions` text,
	`scout_id` text NOT NULL,
	`provenance` text NOT NULL,
	`award_type` text NOT NULL,
	`award_id` text NOT NULL,
	`step` text NOT NULL,
	`completed_on` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `badge_requirement_completions` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`field_versions` text,
	`scout_id` text NOT NULL,
	`provenance` text NOT NULL,
	`entered_by` text,
	`badge_id` text NOT NULL,
	`requirement_id` text NOT NULL,
	`completed_on` text NOT NULL,
	`source` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `declined_keys` (
	`key` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `history` (
	`id` integer PRIMARY KEY NOT NULL,
	`created_at` text NOT NULL,
	`summary` text NOT NULL,
	`scout_ids` text NOT NULL,
	`is_exported` integer NOT NULL,
	`status` text NOT NULL,
	`reversal` text NOT NULL
);
--> statement-breakpoint
DROP TABLE `presentations`;--> statement-breakpoint
ALTER TABLE `activities` ADD `field_versions` text;--> statement-breakpoint
ALTER TABLE `activities` ADD `is_meeting` integer NOT NULL;--> statement-breakpoint
ALTER TABLE `activities` ADD `merged_into_id` text;--> statement-breakpoint
ALTER TABLE `attendances` ADD `field_versions` text;--> statement-breakpoint
ALTER TABLE `attendances` ADD `night_count` integer;--> statement-breakpoint
ALTER TABLE `attendances` ADD `service_hours` real;--> statement-breakpoint
ALTER TABLE `badge_starts` ADD `field_versions` text;--> statement-breakpoint
ALTER TABLE `badge_starts` ADD `edition_year` integer;--> statement-breakpoint
ALTER TABLE `badges_earned` ADD `field_versions` text;--> statement-breakpoint
ALTER TABLE `badges_earned` ADD `provenance` text NOT NULL;--> statement-breakpoint
ALTER TABLE `badges_earned` ADD `entered_by` text;--> statement-breakpoint
ALTER TABLE `position_terms` ADD `field_versions` text;--> statement-breakpoint
ALTER TABLE `requirement_completions` ADD `field_versions` text;--> statement-breakpoint
ALTER TABLE `requirement_completions` ADD `provenance` text NOT NULL;--> statement-breakpoint
ALTER TABLE `requirement_completions` ADD `entered_by` text;--> statement-breakpoint
ALTER TABLE `requirement_completions` DROP COLUMN `is_backfilled`;--> statement-breakpoint
ALTER TABLE `scouts` ADD `field_versions` text;--> statement-breakpoint
ALTER TABLE `scouts` ADD `nickname` text;--> statement-breakpoint
ALTER TABLE `scouts` ADD `family_emails` text;--> statement-breakpoint
ALTER TABLE `settings` ADD `user_name` text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE `settings` ADD `last_received_at` text;--> statement-breakpoint
ALTER TABLE `settings` ADD `family_email_progress` text;