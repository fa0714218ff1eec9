CREATE TABLE "phone_marks" (
	"device_id" text PRIMARY KEY NOT NULL,
	"paid_through" date NOT NULL,
	"paid_items" text[] NOT NULL,
	"seal" text
);
--> statement-breakpoint
CREATE TABLE "spare_codes" (
	"resident_id" uuid PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"issued_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "spare_codes_code_hash" UNIQUE("code_hash")
);
--> statement-breakpoint
DROP INDEX "transfer_codes_claim";--> statement-breakpoint
ALTER TABLE "residents" ADD COLUMN "sign_in_request" text;--> statement-breakpoint
ALTER TABLE "residents" ADD COLUMN "signed_in_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "spare_codes" ADD CONSTRAINT "spare_codes_resident_id_residents_id_fk" FOREIGN KEY ("resident_id") REFERENCES "public"."residents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "residents_device" ON "residents" USING btree ("device_id");--> statement-breakpoint
ALTER TABLE "transfer_codes" DROP COLUMN "claim";--> statement-breakpoint
-- A token that was never used leaves no sign-in time, so of two accounts on one phone the one in use is resumed first.
UPDATE "residents" SET
  "device_id" = translate(encode(sha256(convert_to("device_id", 'UTF8')), 'base64'), '+/=', '-_'),
  "signed_in_at" = CASE WHEN "token_salt" IS NULL THEN
    coalesce((SELECT "used_at" FROM "transfer_codes" WHERE "resident_id" = "residents"."id"), "created_at")
  END
WHERE "device_id" IS NOT NULL;
