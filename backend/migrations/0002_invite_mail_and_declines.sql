ALTER TABLE "friendships" ADD COLUMN "invite_mail" text DEFAULT 'sent' NOT NULL;--> statement-breakpoint
-- No decline has a date, so each holds from today. The server hashes the subject when it starts.
INSERT INTO "counters" ("subject", "name", "expires_at", "count")
SELECT "inviter" || ' ' || "invitee", 'invite declined', now() + interval '30 days', 1
FROM "friendships" WHERE "status" = 'declined';
