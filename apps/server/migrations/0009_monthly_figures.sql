CREATE TABLE "monthly_figures" (
	"first_day" date PRIMARY KEY NOT NULL,
	"counted_at" timestamp (3) with time zone NOT NULL,
	"final" boolean NOT NULL,
	"books" jsonb NOT NULL,
	"cohorts" jsonb NOT NULL,
	"later_ledger_id" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "forfeits" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "forfeits_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"day" date NOT NULL,
	"kind" text NOT NULL,
	"points" integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX "forfeits_day" ON "forfeits" USING btree ("day");--> statement-breakpoint
INSERT INTO "forfeits" ("day", "kind", "points")
SELECT (deleted_at AT TIME ZONE INTERVAL '9 hours')::date, 'balance', balance
FROM "residents" WHERE deleted_at IS NOT NULL AND balance > 0;--> statement-breakpoint
-- Nothing says when a purged account was deleted, so what they all left is dated at the last of their ledger rows.
INSERT INTO "forfeits" ("day", "kind", "points")
SELECT max(day), 'balance', sum(amount) FROM "ledger" WHERE resident_id IS NULL HAVING sum(amount) > 0;--> statement-breakpoint
-- Codes that expired without a return belonged to deleted accounts.
INSERT INTO "forfeits" ("day", "kind", "points")
SELECT day, 'code', sum(points) FROM (
  SELECT (expires_at AT TIME ZONE INTERVAL '9 hours')::date AS day, points FROM "redemptions" WHERE status = 'expired'
  UNION ALL
  SELECT day, -amount FROM "ledger" WHERE reason = 'transfer' AND amount > 0
) expiries GROUP BY day HAVING sum(points) > 0;
