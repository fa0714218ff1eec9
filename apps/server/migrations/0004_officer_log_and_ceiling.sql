CREATE TABLE "officer_log" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "officer_log_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"officer" text NOT NULL,
	"acted_at" timestamp (3) with time zone NOT NULL,
	"kind" text NOT NULL,
	"title" text,
	"member_number" integer,
	"change" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"reason" text,
	"exported" jsonb
);
--> statement-breakpoint
CREATE TABLE "redemption_ceiling" (
	"points" integer NOT NULL
);
--> statement-breakpoint
ALTER TABLE "redemptions" ADD COLUMN "claim_request_reused" boolean DEFAULT false NOT NULL;--> statement-breakpoint
CREATE INDEX "officer_log_kind" ON "officer_log" USING btree ("kind","id");--> statement-breakpoint
CREATE INDEX "officer_log_member" ON "officer_log" USING btree ("member_number") WHERE "officer_log"."member_number" is not null;--> statement-breakpoint
-- Where the operator used one id for several codes, the first keeps it taken and the others keep it for their retries.
UPDATE "redemptions" SET "claim_request_reused" = true WHERE "id" IN (
  SELECT id FROM (
    SELECT id, row_number() OVER (PARTITION BY claim_request_id ORDER BY claimed_at, id) AS turn
    FROM "redemptions" WHERE claim_request_id IS NOT NULL
  ) claims WHERE turn > 1
);--> statement-breakpoint
CREATE UNIQUE INDEX "redemptions_claim_request" ON "redemptions" USING btree ("claim_request_id") WHERE "redemptions"."claim_request_id" is not null and not "redemptions"."claim_request_reused";--> statement-breakpoint
INSERT INTO "redemption_ceiling" ("points") VALUES (100000);--> statement-breakpoint
INSERT INTO "officer_log" ("id", "officer", "acted_at", "kind", "exported") OVERRIDING SYSTEM VALUE
SELECT id, officer, exported_at, 'export', subject FROM "export_log";--> statement-breakpoint
SELECT setval('officer_log_id_seq', max(id)) FROM "officer_log";
