CREATE TABLE `activities` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`name` text NOT NULL,
	`occurred_on` text NOT NULL,
	`is_outdoor` integer NOT NULL,
	`night_count` integer NOT NULL,
	`service_hours` real NOT NULL,
	`is_conservation` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `attendances` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`scout_id` text NOT NULL,
	`activity_id` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `badge_starts` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`scout_id` text NOT NULL,
	`badge_id` text NOT NULL,
	`started_on` text NOT NULL,
	`counselor_name` text,
	`notes` text
);
--> statement-breakpoint
CREATE TABLE `badges_earned` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`scout_id` text NOT NULL,
	`badge_id` text NOT NULL,
	`earned_on` text NOT NULL,
	`source` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `position_terms` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`scout_id` text NOT NULL,
	`position_id` text NOT NULL,
	`started_on` text NOT NULL,
	`ended_on` text
);
--> statement-breakpoint
CREATE TABLE `presentations` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`scout_id` text NOT NULL,
	`award_type` text NOT NULL,
	`award_id` text NOT NULL,
	`presented_on` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `requirement_completions` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`scout_id` text NOT NULL,
	`requirement_id` text NOT NULL,
	`completed_on` text NOT NULL,
	`source` text NOT NULL,
	`is_backfilled` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `scouts` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`deleted` integer NOT NULL,
	`first_name` text NOT NULL,
	`last_name` text,
	`birth_date` text,
	`join_date` text,
	`patrol` text,
	`notes` text,
	`member_id` text,
	`archived_on` text,
	`merged_into_id` text,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`troop_name` text NOT NULL,
	`theme_preference` text NOT NULL,
	`last_export_at` text,
	`last_backup_at` text
);
