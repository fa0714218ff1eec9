CREATE TABLE "ranking_withdrawals" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "ranking_withdrawals_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"resident_id" uuid NOT NULL
);
--> statement-breakpoint
ALTER TABLE "ranking_totals" ADD COLUMN "ranked" boolean DEFAULT true NOT NULL;