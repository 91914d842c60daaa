CREATE TABLE `abc_answers` (
	`assessment_id` text NOT NULL,
	`item_index` integer NOT NULL,
	`value` integer,
	PRIMARY KEY(`assessment_id`, `item_index`),
	FOREIGN KEY (`assessment_id`) REFERENCES `assessments`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `assessments` (
	`id` text PRIMARY KEY NOT NULL,
	`subject_id` text NOT NULL,
	`module` text NOT NULL,
	`method_version` integer NOT NULL,
	`started_at` text NOT NULL,
	`duration_s` real NOT NULL,
	`status` text NOT NULL,
	`end_reason` text NOT NULL,
	`failure_reason` text,
	`file_name` text NOT NULL,
	`file_path` text NOT NULL,
	`risk_score` real,
	`risk_level` text,
	`params` text NOT NULL,
	`thresholds` text NOT NULL,
	`quality_flags` text NOT NULL,
	`results` text NOT NULL,
	FOREIGN KEY (`subject_id`) REFERENCES `subjects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `assessments_subject_started` ON `assessments` (`subject_id`,`started_at`);--> statement-breakpoint
CREATE UNIQUE INDEX `assessments_file_name` ON `assessments` (lower("file_name"));--> statement-breakpoint
CREATE TABLE `export_records` (
	`id` text PRIMARY KEY NOT NULL,
	`subject_id` text,
	`content` text NOT NULL,
	`destination` text NOT NULL,
	`status` text NOT NULL,
	`error` text,
	`created_at` text NOT NULL,
	`assessment_ids` text NOT NULL,
	FOREIGN KEY (`subject_id`) REFERENCES `subjects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `export_records_subject` ON `export_records` (`subject_id`);--> statement-breakpoint
CREATE TABLE `pending_file_deletions` (
	`path` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `risk_thresholds` (
	`module` text NOT NULL,
	`metric` text NOT NULL,
	`variant` text NOT NULL,
	`low_below` real NOT NULL,
	`high_above` real NOT NULL,
	`updated_at` text NOT NULL,
	PRIMARY KEY(`module`, `variant`)
);
--> statement-breakpoint
CREATE TABLE `subject_summaries` (
	`subject_id` text PRIMARY KEY NOT NULL,
	`last_assessed_at` text,
	`test_level` text NOT NULL,
	FOREIGN KEY (`subject_id`) REFERENCES `subjects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `subjects` (
	`id` text PRIMARY KEY NOT NULL,
	`code` text NOT NULL,
	`code_key` text NOT NULL,
	`birth_year` integer,
	`sex` text,
	`height_cm` real,
	`notes` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `subjects_codeKey_unique` ON `subjects` (`code_key`);--> statement-breakpoint
CREATE TABLE `uploads` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`export_id` text NOT NULL,
	`assessment_id` text NOT NULL,
	`status` text NOT NULL,
	`attempt_count` integer DEFAULT 0 NOT NULL,
	`endpoint_url` text,
	FOREIGN KEY (`export_id`) REFERENCES `export_records`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`assessment_id`) REFERENCES `assessments`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `uploads_export` ON `uploads` (`export_id`);--> statement-breakpoint
CREATE INDEX `uploads_assessment` ON `uploads` (`assessment_id`);--> statement-breakpoint
CREATE INDEX `uploads_status` ON `uploads` (`status`,`attempt_count`);