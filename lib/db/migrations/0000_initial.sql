CREATE TABLE `deferred_changes` (
	`entity_type` text NOT NULL,
	`entity_id` text NOT NULL,
	`record` text,
	PRIMARY KEY(`entity_type`, `entity_id`)
);
--> statement-breakpoint
CREATE TABLE `facilities` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`type` text NOT NULL,
	`area` text NOT NULL,
	`archived` integer NOT NULL,
	`receiver_ids` text NOT NULL,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `local_values` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `members` (
	`id` text PRIMARY KEY NOT NULL,
	`full_name` text NOT NULL,
	`role` text NOT NULL,
	`area` text,
	`status` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `outbox` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`entity_type` text NOT NULL,
	`entity_id` text NOT NULL,
	`patient_id` text,
	`op` text NOT NULL,
	`payload` text NOT NULL,
	`base_record` text,
	`updated_at` text NOT NULL,
	`state` text NOT NULL,
	`refusal` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `outbox_id_unique` ON `outbox` (`id`);--> statement-breakpoint
CREATE INDEX `outbox_by_entity` ON `outbox` (`entity_id`);--> statement-breakpoint
CREATE INDEX `outbox_by_patient` ON `outbox` (`patient_id`);--> statement-breakpoint
CREATE INDEX `outbox_by_state` ON `outbox` (`state`);--> statement-breakpoint
CREATE TABLE `patients` (
	`id` text PRIMARY KEY NOT NULL,
	`short_code` text,
	`given_name` text NOT NULL,
	`family_name` text NOT NULL,
	`sex` text NOT NULL,
	`dob` text,
	`dob_approximate` integer NOT NULL,
	`estimated_age_years` integer,
	`age_estimated_on` text,
	`phone` text,
	`area` text NOT NULL,
	`household_head` text,
	`consent` integer NOT NULL,
	`assigned_chw_id` text NOT NULL,
	`active` integer NOT NULL,
	`created_by` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`version` integer NOT NULL,
	`search_name` text NOT NULL,
	`short_code_number` integer
);
--> statement-breakpoint
CREATE INDEX `patients_by_name` ON `patients` (`active`,`search_name`,`id`,`short_code_number`);--> statement-breakpoint
CREATE INDEX `patients_by_chw` ON `patients` (`assigned_chw_id`,`active`,`search_name`,`id`);--> statement-breakpoint
CREATE INDEX `patients_by_area` ON `patients` (`area`,`household_head`);--> statement-breakpoint
CREATE INDEX `patients_by_creator` ON `patients` (`created_by`,`created_at`);--> statement-breakpoint
CREATE TABLE `referrals` (
	`id` text PRIMARY KEY NOT NULL,
	`patient_id` text NOT NULL,
	`screening_id` text,
	`facility_id` text NOT NULL,
	`urgency` text NOT NULL,
	`reason` text NOT NULL,
	`status` text NOT NULL,
	`history` text NOT NULL,
	`created_by` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`incoming` text
);
--> statement-breakpoint
CREATE INDEX `referrals_by_patient` ON `referrals` (`patient_id`,`created_at`);--> statement-breakpoint
CREATE INDEX `referrals_by_status` ON `referrals` (`status`,`urgency`,`created_at`,`id`);--> statement-breakpoint
CREATE INDEX `referrals_by_update` ON `referrals` (`updated_at`,`id`,`status`);--> statement-breakpoint
CREATE INDEX `referrals_by_creator` ON `referrals` (`created_by`,`created_at`,`status`);--> statement-breakpoint
CREATE INDEX `referrals_by_screening` ON `referrals` (`screening_id`);--> statement-breakpoint
CREATE INDEX `referrals_by_facility` ON `referrals` (`facility_id`,`status`);--> statement-breakpoint
CREATE TABLE `screenings` (
	`id` text PRIMARY KEY NOT NULL,
	`patient_id` text NOT NULL,
	`template_id` text NOT NULL,
	`template_version` integer NOT NULL,
	`values` text NOT NULL,
	`bmi` real,
	`red_flags` text NOT NULL,
	`urgency` text,
	`entered_in_error` integer NOT NULL,
	`performed_by` text NOT NULL,
	`performed_at` text NOT NULL,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `screenings_by_patient` ON `screenings` (`patient_id`,`performed_at`);--> statement-breakpoint
CREATE INDEX `screenings_by_performer` ON `screenings` (`performed_by`,`entered_in_error`,`performed_at`);--> statement-breakpoint
CREATE INDEX `screenings_by_template` ON `screenings` (`template_id`,`performed_at`,`patient_id`);--> statement-breakpoint
CREATE INDEX `screenings_by_urgency` ON `screenings` (`urgency`,`performed_at`);--> statement-breakpoint
CREATE TABLE `sync_state` (
	`id` integer PRIMARY KEY NOT NULL,
	`cursor` text,
	`scope` text NOT NULL,
	`last_server_time` text,
	`last_sync_at` text,
	`clock_skew_ms` integer NOT NULL,
	`is_download_complete` integer NOT NULL,
	`downloaded_count` integer NOT NULL,
	`remaining_count` integer,
	`is_restoring` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `tasks` (
	`id` text PRIMARY KEY NOT NULL,
	`assignee_id` text NOT NULL,
	`patient_id` text,
	`referral_id` text,
	`type` text NOT NULL,
	`title` text NOT NULL,
	`notes` text,
	`due_date` text NOT NULL,
	`status` text NOT NULL,
	`completed_at` text,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `tasks_by_due_date` ON `tasks` (`status`,`due_date`,`id`);--> statement-breakpoint
CREATE INDEX `tasks_by_assignee` ON `tasks` (`assignee_id`,`status`,`due_date`,`id`);--> statement-breakpoint
CREATE INDEX `tasks_by_completion` ON `tasks` (`status`,`completed_at`);--> statement-breakpoint
CREATE INDEX `tasks_by_update` ON `tasks` (`updated_at`,`id`,`status`);--> statement-breakpoint
CREATE INDEX `tasks_by_patient` ON `tasks` (`patient_id`,`status`,`due_date`);--> statement-breakpoint
CREATE INDEX `tasks_by_referral` ON `tasks` (`referral_id`,`status`);--> statement-breakpoint
CREATE TABLE `templates` (
	`id` text NOT NULL,
	`version` integer NOT NULL,
	`definition` text NOT NULL,
	PRIMARY KEY(`id`, `version`)
);
--> statement-breakpoint
CREATE TABLE `unconfirmed_records` (
	`entity_type` text NOT NULL,
	`entity_id` text NOT NULL,
	PRIMARY KEY(`entity_type`, `entity_id`)
);
