ALTER TABLE `alarms` ADD `roster` text;--> statement-breakpoint
ALTER TABLE `alarms` ADD `day_off_mode` text;--> statement-breakpoint
ALTER TABLE `alarms` ADD `overrides` text DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE `settings` ADD `shows_day_off_notices` integer DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE `settings` ADD `shows_upcoming_alarm_notices` integer DEFAULT true NOT NULL;