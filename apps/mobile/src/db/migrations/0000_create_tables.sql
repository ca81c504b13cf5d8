CREATE TABLE `advisories` (
	`id` text PRIMARY KEY NOT NULL,
	`year` integer NOT NULL,
	`date` text,
	`name` text NOT NULL,
	`tier` text NOT NULL,
	`region_id` text,
	`kind` text NOT NULL,
	`detail` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `alarms` (
	`id` text PRIMARY KEY NOT NULL,
	`time` text NOT NULL,
	`label` text NOT NULL,
	`enabled` integer NOT NULL,
	`repeat` text NOT NULL,
	`days` text NOT NULL,
	`once_date` text,
	`holiday_mode` text NOT NULL,
	`holiday_mode_touched` integer NOT NULL,
	`alt_time` text,
	`tone_id` integer NOT NULL,
	`vibrate` integer NOT NULL,
	`snooze_minutes` integer NOT NULL,
	`max_snooze_count` integer NOT NULL,
	`schedule_revision` integer NOT NULL,
	`created_at_ms` integer NOT NULL,
	`updated_at_ms` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `cities` (
	`id` text PRIMARY KEY NOT NULL,
	`sort_index` integer NOT NULL,
	`name` text NOT NULL,
	`state_code` text NOT NULL,
	`region_ids` text NOT NULL,
	`aliases` text NOT NULL,
	`area_note` text
);
--> statement-breakpoint
CREATE TABLE `days_off` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`start_date` text NOT NULL,
	`end_date` text NOT NULL,
	`created_at_ms` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `holiday_ignores` (
	`holiday_id` text PRIMARY KEY NOT NULL,
	`created_at_ms` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `holidays` (
	`id` text PRIMARY KEY NOT NULL,
	`date` text NOT NULL,
	`name` text NOT NULL,
	`tier` text NOT NULL,
	`region_id` text
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`city_id` text,
	`city_name` text,
	`state_code` text,
	`is_onboarded` integer NOT NULL,
	`synced_city_id` text,
	`synced_at` text,
	`sync_failure` text,
	`default_holiday_mode` text NOT NULL
);
