CREATE TYPE "public"."share_state" AS ENUM('open', 'received', 'cancelled', 'expired');--> statement-breakpoint
CREATE TABLE "rate_limit_counters" (
	"key" text PRIMARY KEY NOT NULL,
	"hit_count" integer NOT NULL,
	"resets_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "share_sessions" (
	"code_hash" "bytea" PRIMARY KEY NOT NULL,
	"state" "share_state" DEFAULT 'open' NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"retained_until" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "share_snapshots" (
	"code_hash" "bytea" PRIMARY KEY NOT NULL,
	"scout_count" integer NOT NULL,
	"requirement_count" integer NOT NULL,
	"badge_count" integer NOT NULL,
	"encrypted_snapshot" "bytea" NOT NULL
);
--> statement-breakpoint
ALTER TABLE "share_snapshots" ADD CONSTRAINT "share_snapshots_code_hash_share_sessions_code_hash_fk" FOREIGN KEY ("code_hash") REFERENCES "public"."share_sessions"("code_hash") ON DELETE cascade ON UPDATE no action;