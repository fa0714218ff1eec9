CREATE TABLE "checkups" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"resident_id" uuid NOT NULL,
	"request_id" uuid NOT NULL,
	"date" date NOT NULL,
	"venue" text NOT NULL,
	"results" jsonb NOT NULL,
	"photo_key" uuid,
	"submitted_at" timestamp (3) with time zone NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"rejection_reason" text,
	"points" integer DEFAULT 0 NOT NULL,
	"reviewed_at" timestamp (3) with time zone,
	"reviewed_by" text,
	CONSTRAINT "checkups_photo" UNIQUE("photo_key")
);
--> statement-breakpoint
CREATE TABLE "course_photos" (
	"key" uuid PRIMARY KEY NOT NULL,
	"touched_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "course_progress" (
	"resident_id" uuid NOT NULL,
	"course_id" uuid NOT NULL,
	"status" text NOT NULL,
	"checkpoints_hit" integer[] DEFAULT '{}' NOT NULL,
	"legs" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"finished_at" timestamp (3) with time zone,
	"awarded" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "course_progress_pkey" PRIMARY KEY("resident_id","course_id")
);
--> statement-breakpoint
CREATE TABLE "courses" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" text NOT NULL,
	"name" text NOT NULL,
	"length_m" integer NOT NULL,
	"points" integer NOT NULL,
	"listed" boolean NOT NULL,
	"stops" jsonb NOT NULL,
	"last_stop_id" integer NOT NULL,
	"former_places" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "event_entries" (
	"resident_id" uuid NOT NULL,
	"event_id" uuid NOT NULL,
	"status" text NOT NULL,
	"registered_at" timestamp (3) with time zone NOT NULL,
	"attended_at" timestamp (3) with time zone,
	CONSTRAINT "event_entries_pkey" PRIMARY KEY("resident_id","event_id")
);
--> statement-breakpoint
CREATE TABLE "events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"title" text NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"place" text NOT NULL,
	"capacity" integer NOT NULL,
	"points" integer NOT NULL,
	"qr_secret" text NOT NULL,
	"manual_code" text NOT NULL,
	"seats_taken" integer DEFAULT 0 NOT NULL,
	"attended" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "events_within_capacity" CHECK ("events"."seats_taken" between 0 and "events"."capacity")
);
--> statement-breakpoint
CREATE TABLE "wrong_guesses" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"forgotten_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ledger" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "ledger_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"resident_id" uuid,
	"day" date NOT NULL,
	"amount" integer NOT NULL,
	"reason" text NOT NULL,
	"ref_id" text NOT NULL,
	"title" text
);
--> statement-breakpoint
CREATE TABLE "officer_sign_ins" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"officer_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "officers" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"password_salt" text NOT NULL,
	"password_hash" text NOT NULL,
	CONSTRAINT "officers_name" UNIQUE("name")
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"key" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"jpeg" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ranking_pages" (
	"snapshot_id" integer NOT NULL,
	"board" text NOT NULL,
	"page" integer NOT NULL,
	"fewest_steps" integer NOT NULL,
	"steps" integer[] NOT NULL,
	"resident_ids" uuid[] NOT NULL,
	"rows" text NOT NULL,
	CONSTRAINT "ranking_pages_pkey" PRIMARY KEY("snapshot_id","board","page")
);
--> statement-breakpoint
CREATE TABLE "ranking_snapshots" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "ranking_snapshots_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"ready" boolean DEFAULT false NOT NULL,
	"ranked_at" timestamp (3) with time zone NOT NULL,
	"this_month" date NOT NULL,
	"last_month" date NOT NULL,
	"compared" jsonb
);
--> statement-breakpoint
CREATE TABLE "ranking_totals" (
	"snapshot_id" integer NOT NULL,
	"resident_id" uuid NOT NULL,
	"this_steps" integer NOT NULL,
	"last_steps" integer NOT NULL,
	"this_compared" integer NOT NULL,
	"last_compared" integer NOT NULL,
	"nickname_json" text NOT NULL,
	"birth_year" smallint NOT NULL,
	"company_id" uuid,
	"group_ids" uuid[],
	CONSTRAINT "ranking_totals_pkey" PRIMARY KEY("snapshot_id","resident_id")
);
--> statement-breakpoint
CREATE TABLE "meals" (
	"resident_id" uuid NOT NULL,
	"date" date NOT NULL,
	"slot" text NOT NULL,
	"id" uuid NOT NULL,
	"eaten" boolean NOT NULL,
	"note" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"counted" boolean DEFAULT false NOT NULL,
	CONSTRAINT "meals_pkey" PRIMARY KEY("resident_id","date","slot")
);
--> statement-breakpoint
CREATE TABLE "step_days" (
	"resident_id" uuid NOT NULL,
	"date" date NOT NULL,
	"steps" integer NOT NULL,
	"read_at" timestamp (3) with time zone NOT NULL,
	"synced_at" timestamp (3) with time zone NOT NULL,
	"phone_serial" smallint DEFAULT 1 NOT NULL,
	"counted" boolean DEFAULT true NOT NULL,
	"source" text NOT NULL,
	CONSTRAINT "step_days_pkey" PRIMARY KEY("resident_id","date")
);
--> statement-breakpoint
CREATE TABLE "vitals" (
	"resident_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"type" text,
	"value1" double precision,
	"value2" smallint,
	"value3" smallint,
	"measured_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"counted_on" date,
	CONSTRAINT "vitals_pkey" PRIMARY KEY("resident_id","id")
);
--> statement-breakpoint
CREATE TABLE "redemptions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"resident_id" uuid,
	"request_id" uuid,
	"points" integer NOT NULL,
	"link_code" text NOT NULL,
	"status" text DEFAULT 'issued' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"claimed_at" timestamp (3) with time zone,
	"claimed_by_officer" text,
	"claim_request_id" text,
	CONSTRAINT "redemptions_link_code" UNIQUE("link_code")
);
--> statement-breakpoint
CREATE TABLE "export_log" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "export_log_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"officer" text NOT NULL,
	"exported_at" timestamp (3) with time zone NOT NULL,
	"subject" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "group_members" (
	"resident_id" uuid NOT NULL,
	"group_id" uuid NOT NULL,
	CONSTRAINT "group_members_pkey" PRIMARY KEY("resident_id","group_id")
);
--> statement-breakpoint
CREATE TABLE "residents" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"nickname" text NOT NULL,
	"birth_year" smallint NOT NULL,
	"sex" text,
	"company_id" uuid,
	"height_cm" double precision,
	"sample" boolean DEFAULT false NOT NULL,
	"registered_on" date NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"registration" text,
	"device_id" text,
	"phone_serial" smallint DEFAULT 1 NOT NULL,
	"token_hash" text,
	"token_salt" text,
	"balance" integer DEFAULT 0 NOT NULL,
	"pending_day" date,
	"revision" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "residents_registration" UNIQUE("registration"),
	CONSTRAINT "residents_token_hash" UNIQUE("token_hash"),
	CONSTRAINT "residents_no_debt" CHECK ("residents"."balance" >= 0)
);
--> statement-breakpoint
CREATE TABLE "retired_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"reason" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "survey_answers" (
	"resident_id" uuid NOT NULL,
	"survey_id" uuid NOT NULL,
	"answers" jsonb NOT NULL,
	"submitted_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "survey_answers_pkey" PRIMARY KEY("resident_id","survey_id")
);
--> statement-breakpoint
CREATE TABLE "surveys" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"title" text NOT NULL,
	"points" integer NOT NULL,
	"closes_at" timestamp (3) with time zone NOT NULL,
	"questions" jsonb NOT NULL,
	"revision" integer DEFAULT 1 NOT NULL,
	"questions_locked" boolean DEFAULT false NOT NULL,
	"answer_count" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "companies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"join_code" text NOT NULL,
	"sample" boolean DEFAULT false NOT NULL,
	CONSTRAINT "companies_join_code" UNIQUE("join_code")
);
--> statement-breakpoint
CREATE TABLE "groups" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"join_code" text NOT NULL,
	"sample" boolean DEFAULT false NOT NULL,
	CONSTRAINT "groups_join_code" UNIQUE("join_code")
);
--> statement-breakpoint
CREATE TABLE "transfer_codes" (
	"resident_id" uuid PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"used_at" timestamp (3) with time zone,
	"claim" text,
	CONSTRAINT "transfer_codes_code_hash" UNIQUE("code_hash")
);
--> statement-breakpoint
CREATE TABLE "job_runs" (
	"name" text PRIMARY KEY NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "checkups" ADD CONSTRAINT "checkups_resident_id_residents_id_fk" FOREIGN KEY ("resident_id") REFERENCES "public"."residents"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "checkups" ADD CONSTRAINT "checkups_photo_key_photos_key_fk" FOREIGN KEY ("photo_key") REFERENCES "public"."photos"("key") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "course_photos" ADD CONSTRAINT "course_photos_key_photos_key_fk" FOREIGN KEY ("key") REFERENCES "public"."photos"("key") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "course_progress" ADD CONSTRAINT "course_progress_resident_id_residents_id_fk" FOREIGN KEY ("resident_id") REFERENCES "public"."residents"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "course_progress" ADD CONSTRAINT "course_progress_course_id_courses_id_fk" FOREIGN KEY ("course_id") REFERENCES "public"."courses"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "event_entries" ADD CONSTRAINT "event_entries_resident_id_residents_id_fk" FOREIGN KEY ("resident_id") REFERENCES "public"."residents"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "event_entries" ADD CONSTRAINT "event_entries_event_id_events_id_fk" FOREIGN KEY ("event_id") REFERENCES "public"."events"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "ledger" ADD CONSTRAINT "ledger_resident_id_residents_id_fk" FOREIGN KEY ("resident_id") REFERENCES "public"."residents"("id") ON DELETE set null ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "officer_sign_ins" ADD CONSTRAINT "officer_sign_ins_officer_id_officers_id_fk" FOREIGN KEY ("officer_id") REFERENCES "public"."officers"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "meals" ADD CONSTRAINT "meals_resident_id_residents_id_fk" FOREIGN KEY ("resident_id") REFERENCES "public"."residents"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "step_days" ADD CONSTRAINT "step_days_resident_id_residents_id_fk" FOREIGN KEY ("resident_id") REFERENCES "public"."residents"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "vitals" ADD CONSTRAINT "vitals_resident_id_residents_id_fk" FOREIGN KEY ("resident_id") REFERENCES "public"."residents"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "redemptions" ADD CONSTRAINT "redemptions_resident_id_residents_id_fk" FOREIGN KEY ("resident_id") REFERENCES "public"."residents"("id") ON DELETE set null ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "group_members" ADD CONSTRAINT "group_members_resident_id_residents_id_fk" FOREIGN KEY ("resident_id") REFERENCES "public"."residents"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "group_members" ADD CONSTRAINT "group_members_group_id_groups_id_fk" FOREIGN KEY ("group_id") REFERENCES "public"."groups"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "residents" ADD CONSTRAINT "residents_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE set null ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "survey_answers" ADD CONSTRAINT "survey_answers_resident_id_residents_id_fk" FOREIGN KEY ("resident_id") REFERENCES "public"."residents"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "survey_answers" ADD CONSTRAINT "survey_answers_survey_id_surveys_id_fk" FOREIGN KEY ("survey_id") REFERENCES "public"."surveys"("id") ON DELETE no action ON UPDATE no action;
--> statement-breakpoint
ALTER TABLE "transfer_codes" ADD CONSTRAINT "transfer_codes_resident_id_residents_id_fk" FOREIGN KEY ("resident_id") REFERENCES "public"."residents"("id") ON DELETE cascade ON UPDATE no action;
--> statement-breakpoint
CREATE UNIQUE INDEX "checkups_request" ON "checkups" USING btree ("resident_id","request_id");
--> statement-breakpoint
CREATE INDEX "checkups_queue" ON "checkups" USING btree ("status","submitted_at","id");
--> statement-breakpoint
CREATE INDEX "event_entries_attendance" ON "event_entries" USING btree ("event_id","registered_at","resident_id");
--> statement-breakpoint
CREATE INDEX "events_start" ON "events" USING btree ("starts_at","id");
--> statement-breakpoint
CREATE UNIQUE INDEX "ledger_key" ON "ledger" USING btree ("resident_id","day","reason","ref_id");
--> statement-breakpoint
CREATE INDEX "officer_sign_ins_officer" ON "officer_sign_ins" USING btree ("officer_id");
--> statement-breakpoint
CREATE INDEX "ranking_pages_steps" ON "ranking_pages" USING btree ("snapshot_id","board","fewest_steps" DESC NULLS FIRST,"page");
--> statement-breakpoint
CREATE INDEX "step_days_date" ON "step_days" USING btree ("date");
--> statement-breakpoint
CREATE INDEX "vitals_measured" ON "vitals" USING btree ("resident_id","measured_at");
--> statement-breakpoint
CREATE INDEX "vitals_counted" ON "vitals" USING btree ("resident_id","counted_on");
--> statement-breakpoint
CREATE UNIQUE INDEX "redemptions_request" ON "redemptions" USING btree ("resident_id","request_id");
--> statement-breakpoint
CREATE INDEX "redemptions_open" ON "redemptions" USING btree ("resident_id","expires_at") WHERE "redemptions"."status" = 'issued';
--> statement-breakpoint
CREATE INDEX "redemptions_created" ON "redemptions" USING btree ("created_at","id");
--> statement-breakpoint
CREATE INDEX "redemptions_status" ON "redemptions" USING btree ("status","created_at","id");
--> statement-breakpoint
CREATE INDEX "group_members_group" ON "group_members" USING btree ("group_id");
--> statement-breakpoint
CREATE INDEX "residents_company" ON "residents" USING btree ("company_id") WHERE "residents"."company_id" is not null;
--> statement-breakpoint
CREATE INDEX "residents_deleted" ON "residents" USING btree ("deleted_at") WHERE "residents"."deleted_at" is not null;
--> statement-breakpoint
CREATE INDEX "survey_answers_export" ON "survey_answers" USING btree ("survey_id","submitted_at","resident_id");
--> statement-breakpoint
CREATE INDEX "surveys_closing" ON "surveys" USING btree ("closes_at","id");
--> statement-breakpoint
CREATE INDEX "companies_name" ON "companies" USING btree ("name","id");
--> statement-breakpoint
CREATE INDEX "groups_name" ON "groups" USING btree ("name","id");
--> statement-breakpoint
CREATE INDEX "transfer_codes_claim" ON "transfer_codes" USING btree ("claim");
