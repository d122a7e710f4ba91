CREATE TABLE `award_steps` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`field_versions` text,
	`originals` text,
	`scout_id` text NOT NULL,
	`provenance` text NOT NULL,
	`date_log` text,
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
	`originals` text,
	`scout_id` text NOT NULL,
	`provenance` text NOT NULL,
	`date_log` text,
	`entered_by` text,
	`badge_id` text NOT NULL,
	`requirement_id` text NOT NULL,
	`completed_on` text NOT NULL,
	`source` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `decision_keys` (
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
PRAGMA foreign_keys=OFF;--> statement-breakpoint
CREATE TABLE `__new_badge_starts` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`field_versions` text,
	`originals` text,
	`scout_id` text NOT NULL,
	`badge_id` text NOT NULL,
	`started_on` text,
	`edition_year` integer,
	`counselor_name` text,
	`notes` text
);
--> statement-breakpoint
INSERT INTO `__new_badge_starts`("id", "updated_at", "deleted", "scout_id", "badge_id", "started_on", "counselor_name", "notes") SELECT "id", "updated_at", "deleted", "scout_id", "badge_id", "started_on", "counselor_name", "notes" FROM `badge_starts`;--> statement-breakpoint
DROP TABLE `badge_starts`;--> statement-breakpoint
ALTER TABLE `__new_badge_starts` RENAME TO `badge_starts`;--> statement-breakpoint
PRAGMA foreign_keys=ON;--> statement-breakpoint
ALTER TABLE `activities` ADD `field_versions` text;--> statement-breakpoint
ALTER TABLE `activities` ADD `originals` text;--> statement-breakpoint
ALTER TABLE `activities` ADD `is_meeting` integer NOT NULL;--> statement-breakpoint
ALTER TABLE `activities` ADD `is_troop_wide` integer NOT NULL;--> statement-breakpoint
ALTER TABLE `activities` ADD `patrol` text;--> statement-breakpoint
ALTER TABLE `activities` ADD `merged_into_id` text;--> statement-breakpoint
ALTER TABLE `attendances` ADD `field_versions` text;--> statement-breakpoint
ALTER TABLE `attendances` ADD `originals` text;--> statement-breakpoint
ALTER TABLE `attendances` ADD `is_absent` integer NOT NULL;--> statement-breakpoint
ALTER TABLE `attendances` ADD `night_count` integer;--> statement-breakpoint
ALTER TABLE `attendances` ADD `service_hours` real;--> statement-breakpoint
ALTER TABLE `badges_earned` ADD `field_versions` text;--> statement-breakpoint
ALTER TABLE `badges_earned` ADD `originals` text;--> statement-breakpoint
ALTER TABLE `badges_earned` ADD `provenance` text NOT NULL;--> statement-breakpoint
ALTER TABLE `badges_earned` ADD `date_log` text;--> statement-breakpoint
ALTER TABLE `badges_earned` ADD `entered_by` text;--> statement-breakpoint
ALTER TABLE `position_terms` ADD `field_versions` text;--> statement-breakpoint
ALTER TABLE `position_terms` ADD `originals` text;--> statement-breakpoint
ALTER TABLE `requirement_completions` ADD `field_versions` text;--> statement-breakpoint
ALTER TABLE `requirement_completions` ADD `originals` text;--> statement-breakpoint
ALTER TABLE `requirement_completions` ADD `provenance` text NOT NULL;--> statement-breakpoint
ALTER TABLE `requirement_completions` ADD `date_log` text;--> statement-breakpoint
ALTER TABLE `requirement_completions` ADD `entered_by` text;--> statement-breakpoint
ALTER TABLE `requirement_completions` DROP COLUMN `is_backfilled`;--> statement-breakpoint
ALTER TABLE `scouts` ADD `field_versions` text;--> statement-breakpoint
ALTER TABLE `scouts` ADD `originals` text;--> statement-breakpoint
ALTER TABLE `scouts` ADD `nickname` text;--> statement-breakpoint
ALTER TABLE `scouts` ADD `family_emails` text;--> statement-breakpoint
ALTER TABLE `scouts` ADD `archived_periods` text;--> statement-breakpoint
ALTER TABLE `settings` ADD `user_name` text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE `settings` ADD `last_received_at` text;--> statement-breakpoint
ALTER TABLE `settings` ADD `family_email_progress` text;