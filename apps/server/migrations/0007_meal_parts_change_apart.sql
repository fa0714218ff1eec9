DROP INDEX "vitals_counted";--> statement-breakpoint
ALTER TABLE "meals" ADD COLUMN "eaten_set_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "meals" ADD COLUMN "note_set_at" timestamp (3) with time zone;--> statement-breakpoint
CREATE INDEX "vitals_weights" ON "vitals" USING btree ("resident_id","measured_at") WHERE "vitals"."type" = 'weight';--> statement-breakpoint
UPDATE "meals" SET "eaten_set_at" = "updated_at", "note_set_at" = "updated_at";
