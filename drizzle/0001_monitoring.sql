CREATE TABLE `falls` (
	`id` text PRIMARY KEY NOT NULL,
	`subject_id` text NOT NULL,
	`date` text NOT NULL,
	`is_injurious` integer NOT NULL,
	`note` text NOT NULL,
	FOREIGN KEY (`subject_id`) REFERENCES `subjects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `falls_subject_date` ON `falls` (`subject_id`,`date`);--> statement-breakpoint
ALTER TABLE `assessments` ADD `note` text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE `assessments` ADD `sequence_id` text;