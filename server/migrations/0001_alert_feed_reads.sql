CREATE TABLE "alert_feed_reads" (
	"member_id" uuid PRIMARY KEY NOT NULL,
	"last_read_ordinal" bigint NOT NULL
);
--> statement-breakpoint
ALTER TABLE "alert_feed_reads" ADD CONSTRAINT "alert_feed_reads_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;