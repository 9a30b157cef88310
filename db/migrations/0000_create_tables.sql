CREATE TABLE `categories` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text,
	`kind` text NOT NULL,
	`icon` text NOT NULL,
	`color` text NOT NULL,
	`sort_order` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `category_overrides` (
	`normalized_note` text PRIMARY KEY NOT NULL,
	`category_id` text NOT NULL,
	FOREIGN KEY (`category_id`) REFERENCES `categories`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `category_overrides_category` ON `category_overrides` (`category_id`);--> statement-breakpoint
CREATE TABLE `chat_messages` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`role` text NOT NULL,
	`text` text NOT NULL,
	`language` text NOT NULL,
	`audio_duration_sec` integer,
	`mood` text NOT NULL,
	`attachments` text NOT NULL,
	`reply_to_id` text,
	`open_question` text,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `chat_messages_id_unique` ON `chat_messages` (`id`);--> statement-breakpoint
CREATE TABLE `queued_messages` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`message_id` text NOT NULL,
	`now_iso` text NOT NULL,
	`tz` text NOT NULL,
	`status` text NOT NULL,
	FOREIGN KEY (`message_id`) REFERENCES `chat_messages`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `queued_messages_messageId_unique` ON `queued_messages` (`message_id`);--> statement-breakpoint
CREATE TABLE `groups` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`created_at` text NOT NULL,
	`plan_version` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `members` (
	`id` text PRIMARY KEY NOT NULL,
	`group_id` text NOT NULL,
	`name` text NOT NULL,
	`is_me` integer NOT NULL,
	`is_archived` integer NOT NULL,
	`sort_order` integer NOT NULL,
	FOREIGN KEY (`group_id`) REFERENCES `groups`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `members_group` ON `members` (`group_id`,`sort_order`);--> statement-breakpoint
CREATE TABLE `settlements` (
	`id` text PRIMARY KEY NOT NULL,
	`group_id` text NOT NULL,
	`from_member_id` text NOT NULL,
	`to_member_id` text NOT NULL,
	`amount` integer NOT NULL,
	`status` text NOT NULL,
	`paid_at` text,
	`plan_version` integer NOT NULL,
	`sort_order` integer NOT NULL,
	FOREIGN KEY (`group_id`) REFERENCES `groups`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`from_member_id`) REFERENCES `members`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`to_member_id`) REFERENCES `members`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "settlements_amount_positive" CHECK(amount > 0)
);
--> statement-breakpoint
CREATE INDEX `settlements_group` ON `settlements` (`group_id`);--> statement-breakpoint
CREATE INDEX `settlements_status` ON `settlements` (`status`);--> statement-breakpoint
CREATE INDEX `settlements_from_member` ON `settlements` (`from_member_id`);--> statement-breakpoint
CREATE INDEX `settlements_to_member` ON `settlements` (`to_member_id`);--> statement-breakpoint
CREATE TABLE `split_expenses` (
	`id` text PRIMARY KEY NOT NULL,
	`group_id` text NOT NULL,
	`payer_member_id` text NOT NULL,
	`amount` integer NOT NULL,
	`currency` text NOT NULL,
	`description` text NOT NULL,
	`category_id` text NOT NULL,
	`shared_by` text NOT NULL,
	`occurred_at` text NOT NULL,
	`local_date` text NOT NULL,
	FOREIGN KEY (`group_id`) REFERENCES `groups`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`payer_member_id`) REFERENCES `members`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`category_id`) REFERENCES `categories`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "split_expenses_amount_positive" CHECK(amount > 0)
);
--> statement-breakpoint
CREATE INDEX `split_expenses_group` ON `split_expenses` (`group_id`,`local_date`,`occurred_at`);--> statement-breakpoint
CREATE INDEX `split_expenses_payer` ON `split_expenses` (`payer_member_id`);--> statement-breakpoint
CREATE INDEX `split_expenses_category` ON `split_expenses` (`category_id`);--> statement-breakpoint
CREATE TABLE `settings_undo_log` (
	`settings` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `transactions` (
	`id` text PRIMARY KEY NOT NULL,
	`type` text NOT NULL,
	`amount` integer NOT NULL,
	`currency` text NOT NULL,
	`category_id` text NOT NULL,
	`occurred_at` text NOT NULL,
	`local_date` text NOT NULL,
	`note` text NOT NULL,
	`excluded` integer NOT NULL,
	`source` text NOT NULL,
	`message_id` text,
	`split_expense_id` text,
	`spendable_pct` integer NOT NULL,
	`saved_portion` integer NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	FOREIGN KEY (`category_id`) REFERENCES `categories`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`message_id`) REFERENCES `chat_messages`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`split_expense_id`) REFERENCES `split_expenses`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "transactions_amount_positive" CHECK(amount > 0)
);
--> statement-breakpoint
CREATE INDEX `transactions_date` ON `transactions` (`local_date`,`occurred_at`);--> statement-breakpoint
CREATE INDEX `transactions_category` ON `transactions` (`category_id`);--> statement-breakpoint
CREATE INDEX `transactions_message` ON `transactions` (`message_id`);--> statement-breakpoint
CREATE UNIQUE INDEX `transactions_split_expense` ON `transactions` (`split_expense_id`);