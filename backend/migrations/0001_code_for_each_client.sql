-- Attempts are counted for each client in "counters", so a code that had used its five must go.
DELETE FROM "codes" WHERE "attempts" >= 5;--> statement-breakpoint
ALTER TABLE "codes" DROP COLUMN "attempts";--> statement-breakpoint
-- An unused code belongs to no client, and can be entered by any.
ALTER TABLE "codes" ADD COLUMN "client_hash" text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE "codes" ALTER COLUMN "client_hash" DROP DEFAULT;--> statement-breakpoint
ALTER TABLE "codes" DROP CONSTRAINT "codes_pkey";--> statement-breakpoint
ALTER TABLE "codes" ADD CONSTRAINT "codes_email_client_hash_pk" PRIMARY KEY("email","client_hash");
