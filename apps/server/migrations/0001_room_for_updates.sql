-- Syncs rewrite these rows all day. With room on its own page, a new version needs no new index entries.
ALTER TABLE "residents" SET (fillfactor = 85);--> statement-breakpoint
ALTER TABLE "step_days" SET (fillfactor = 90);--> statement-breakpoint
ALTER TABLE "ledger" SET (fillfactor = 90);
