CREATE TABLE "notices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"last_request_id" uuid,
	"text" text NOT NULL,
	"ends_on" date NOT NULL
);
--> statement-breakpoint
ALTER TABLE "checkups" ADD COLUMN "paid_on_phone" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "course_progress" ADD COLUMN "steps_banked" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "course_progress" ADD COLUMN "height_cm" double precision;--> statement-breakpoint
ALTER TABLE "course_progress" ADD COLUMN "paid_on_phone" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "courses" ADD COLUMN "version" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "courses" ADD COLUMN "last_request_id" uuid;--> statement-breakpoint
ALTER TABLE "events" ADD COLUMN "version" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "events" ADD COLUMN "last_request_id" uuid;--> statement-breakpoint
ALTER TABLE "events" ADD COLUMN "cancellation_reason" text;--> statement-breakpoint
ALTER TABLE "surveys" ADD COLUMN "version" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "surveys" ADD COLUMN "last_request_id" uuid;--> statement-breakpoint
-- A route that is under way keeps the stride, and so the distance, that it has been showing.
UPDATE "course_progress" SET "height_cm" = "residents"."height_cm"
FROM "residents"
WHERE "residents"."id" = "resident_id" AND "residents"."height_cm" IS NOT NULL AND "legs" <> '[]';--> statement-breakpoint
-- A finished route names its stops, so that one added later does not show as reached.
UPDATE "course_progress"
SET "checkpoints_hit" = ARRAY(SELECT (stop ->> 'id')::int FROM jsonb_array_elements("courses"."stops") stop)
FROM "courses"
WHERE "courses"."id" = "course_id" AND "courses"."kind" = 'virtual' AND "finished_at" IS NOT NULL;
