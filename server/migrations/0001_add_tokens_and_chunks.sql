CREATE TABLE "snapshot_chunks" (
	"code_hash" "bytea" NOT NULL,
	"chunk_index" integer NOT NULL,
	"encrypted_bytes" "bytea" NOT NULL,
	CONSTRAINT "snapshot_chunks_code_hash_chunk_index_pk" PRIMARY KEY("code_hash","chunk_index")
);
--> statement-breakpoint
CREATE TABLE "upload_parts" (
	"token_hash" "bytea" NOT NULL,
	"part_index" integer NOT NULL,
	"encrypted_bytes" "bytea" NOT NULL,
	CONSTRAINT "upload_parts_token_hash_part_index_pk" PRIMARY KEY("token_hash","part_index")
);
--> statement-breakpoint
CREATE TABLE "uploads" (
	"token_hash" "bytea" PRIMARY KEY NOT NULL,
	"part_count" integer NOT NULL,
	"byte_count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "rate_limit_counters" ALTER COLUMN "hit_count" SET DATA TYPE bigint;--> statement-breakpoint
ALTER TABLE "share_sessions" ADD COLUMN "sender_token_hash" "bytea";--> statement-breakpoint
ALTER TABLE "share_sessions" ADD COLUMN "receiver_token_hash" "bytea";--> statement-breakpoint
ALTER TABLE "share_snapshots" ADD COLUMN "byte_count" integer;--> statement-breakpoint
ALTER TABLE "snapshot_chunks" ADD CONSTRAINT "snapshot_chunks_code_hash_share_snapshots_code_hash_fk" FOREIGN KEY ("code_hash") REFERENCES "public"."share_snapshots"("code_hash") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "upload_parts" ADD CONSTRAINT "upload_parts_token_hash_uploads_token_hash_fk" FOREIGN KEY ("token_hash") REFERENCES "public"."uploads"("token_hash") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
-- The snapshot of each open share becomes its only chunk, under the same key.
INSERT INTO "snapshot_chunks" ("code_hash", "chunk_index", "encrypted_bytes") SELECT "code_hash", 0, "encrypted_snapshot" FROM "share_snapshots";--> statement-breakpoint
UPDATE "share_snapshots" SET "byte_count" = octet_length("encrypted_snapshot");--> statement-breakpoint
ALTER TABLE "share_snapshots" ALTER COLUMN "byte_count" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "share_snapshots" DROP COLUMN "encrypted_snapshot";
