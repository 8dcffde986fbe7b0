CREATE TYPE "public"."api_scope" AS ENUM('attendance:write', 'vacation:write', 'message:write');--> statement-breakpoint
CREATE TYPE "public"."answer_kind" AS ENUM('quoted', 'generated', 'no_source', 'withdrawn');--> statement-breakpoint
CREATE TYPE "public"."attendance_status" AS ENUM('working', 'away', 'vacation', 'off');--> statement-breakpoint
CREATE TYPE "public"."clock_event_action" AS ENUM('in', 'out');--> statement-breakpoint
CREATE TYPE "public"."record_source" AS ENUM('app', 'api');--> statement-breakpoint
CREATE TYPE "public"."vacation_part" AS ENUM('full', 'am', 'pm');--> statement-breakpoint
CREATE TYPE "public"."call_mode" AS ENUM('voice', 'video');--> statement-breakpoint
CREATE TYPE "public"."call_state" AS ENUM('ringing', 'active', 'ended');--> statement-breakpoint
CREATE TYPE "public"."call_transport" AS ENUM('mesh', 'janus');--> statement-breakpoint
CREATE TYPE "public"."emoticon_link_status" AS ENUM('linked', 'failed');--> statement-breakpoint
CREATE TYPE "public"."emoticon_source" AS ENUM('matrix', 'pack_file');--> statement-breakpoint
CREATE TYPE "public"."file_holder_type" AS ENUM('message', 'emoticon_message', 'post', 'profile', 'emoticon_link');--> statement-breakpoint
CREATE TYPE "public"."integration_kind" AS ENUM('calendar', 'drive', 'custom');--> statement-breakpoint
CREATE TYPE "public"."member_role" AS ENUM('member', 'admin');--> statement-breakpoint
CREATE TYPE "public"."member_status" AS ENUM('invited', 'active', 'deactivated');--> statement-breakpoint
CREATE TYPE "public"."message_kind" AS ENUM('text', 'emoticon', 'file', 'system', 'integration');--> statement-breakpoint
CREATE TYPE "public"."notification_level" AS ENUM('all', 'mentions', 'muted');--> statement-breakpoint
CREATE TYPE "public"."room_type" AS ENUM('direct', 'group', 'channel');--> statement-breakpoint
CREATE TYPE "public"."todo_status" AS ENUM('open', 'done');--> statement-breakpoint
CREATE TYPE "public"."language" AS ENUM('en', 'ko', 'ja', 'zh', 'vi', 'id', 'th', 'es');--> statement-breakpoint
CREATE TYPE "public"."plan" AS ENUM('free', 'standard', 'premium');--> statement-breakpoint
CREATE TABLE "api_keys" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"workspace_id" uuid NOT NULL,
	"label" text NOT NULL,
	"hash" text NOT NULL,
	"secret_suffix" text NOT NULL,
	"scopes" "api_scope"[] NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_used_at" timestamp (3) with time zone,
	"revoked_at" timestamp (3) with time zone,
	CONSTRAINT "api_keys_hash_unique" UNIQUE("hash")
);
--> statement-breakpoint
CREATE TABLE "assistant_turns" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "assistant_turns_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"member_id" uuid NOT NULL,
	"question" text NOT NULL,
	"kind" "answer_kind" NOT NULL,
	"answer" text NOT NULL,
	"citations" jsonb NOT NULL,
	"source_ids" uuid[] NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "attendance_policies" (
	"workspace_id" uuid PRIMARY KEY NOT NULL,
	"weekly_limit_minutes" integer NOT NULL,
	"daily_break_minutes" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "attendance_records" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"member_id" uuid NOT NULL,
	"date" date NOT NULL,
	"clock_in" timestamp (3) with time zone,
	"clock_out" timestamp (3) with time zone,
	"status" "attendance_status" NOT NULL,
	"source" "record_source" NOT NULL,
	"is_corrected" boolean DEFAULT false NOT NULL,
	CONSTRAINT "attendance_records_clock_out_follows_clock_in" CHECK ("attendance_records"."clock_out" is null or ("attendance_records"."clock_in" is not null and "attendance_records"."clock_out" >= "attendance_records"."clock_in"))
);
--> statement-breakpoint
CREATE TABLE "attendance_live_statuses" (
	"member_id" uuid PRIMARY KEY NOT NULL,
	"workspace_id" uuid NOT NULL,
	"status" "attendance_status" DEFAULT 'off' NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"time_zone" text,
	"last_clock_action" "clock_event_action",
	"last_clock_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "vacations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"member_id" uuid NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	"kind" text NOT NULL,
	"part" "vacation_part" NOT NULL,
	"source" "record_source" NOT NULL,
	CONSTRAINT "vacations_member_period_unique" UNIQUE("member_id","end_date","start_date","part"),
	CONSTRAINT "vacations_end_follows_start" CHECK ("vacations"."end_date" >= "vacations"."start_date")
);
--> statement-breakpoint
CREATE TABLE "audit_entries" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "audit_entries_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"workspace_id" uuid NOT NULL,
	"actor_id" uuid NOT NULL,
	"action" text NOT NULL,
	"values" jsonb NOT NULL,
	"changes" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"member_id" uuid NOT NULL,
	"user_agent" text NOT NULL,
	"used_generation" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"refreshed_at" timestamp (3) with time zone NOT NULL,
	"revoked_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "call_participants" (
	"id" uuid PRIMARY KEY NOT NULL,
	"call_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"joined_rev" integer NOT NULL,
	"is_muted" boolean NOT NULL,
	"is_camera_on" boolean NOT NULL,
	"is_sharing_screen" boolean NOT NULL,
	"feed_id" uuid,
	"last_seen_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "call_participants_call_member_unique" UNIQUE("call_id","member_id")
);
--> statement-breakpoint
CREATE TABLE "calls" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"room_id" uuid NOT NULL,
	"mode" "call_mode" NOT NULL,
	"state" "call_state" NOT NULL,
	"transport" "call_transport" NOT NULL,
	"started_by" uuid NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"answered_at" timestamp (3) with time zone,
	"ended_at" timestamp (3) with time zone,
	"rev" integer DEFAULT 0 NOT NULL,
	"ringing_member_ids" uuid[] NOT NULL,
	"attendee_ids" uuid[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "emoticon_links" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"member_id" uuid NOT NULL,
	"source" "emoticon_source" NOT NULL,
	"source_name" text NOT NULL,
	"status" "emoticon_link_status" NOT NULL,
	"packs" jsonb NOT NULL,
	"linked_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "file_attachments" (
	"holder_id" uuid NOT NULL,
	"holder_type" "file_holder_type" NOT NULL,
	"file_id" uuid NOT NULL,
	"room_id" uuid,
	CONSTRAINT "file_attachments_holder_id_file_id_pk" PRIMARY KEY("holder_id","file_id")
);
--> statement-breakpoint
CREATE TABLE "files" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"workspace_id" uuid NOT NULL,
	"owner_id" uuid NOT NULL,
	"name" text NOT NULL,
	"mime" text NOT NULL,
	"size_bytes" bigint NOT NULL,
	"storage_key" text NOT NULL,
	"width" integer,
	"height" integer,
	"has_preview" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"sweep_at" timestamp (3) with time zone,
	"was_detached" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "storage_usage" (
	"workspace_id" uuid PRIMARY KEY NOT NULL,
	"used_bytes" bigint NOT NULL,
	CONSTRAINT "storage_usage_not_negative" CHECK ("storage_usage"."used_bytes" >= 0)
);
--> statement-breakpoint
CREATE TABLE "unreferenced_objects" (
	"storage_key" text PRIMARY KEY NOT NULL,
	"delete_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "integration_snapshots" (
	"integration_id" uuid PRIMARY KEY NOT NULL,
	"snapshot" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "integrations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"workspace_id" uuid NOT NULL,
	"kind" "integration_kind" NOT NULL,
	"label" text NOT NULL,
	"target_room_id" uuid NOT NULL,
	"host" text,
	"encrypted_secret" text,
	"token_hash" text,
	"error_cause" text,
	"rev" integer DEFAULT 0 NOT NULL,
	"scan_due_at" timestamp (3) with time zone,
	"last_active_at" timestamp (3) with time zone,
	"created_by" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"revoked_at" timestamp (3) with time zone,
	CONSTRAINT "integrations_tokenHash_unique" UNIQUE("token_hash"),
	CONSTRAINT "integrations_revoked_is_inactive" CHECK ("integrations"."revoked_at" is null or num_nonnulls("integrations"."encrypted_secret", "integrations"."token_hash", "integrations"."scan_due_at") = 0)
);
--> statement-breakpoint
CREATE TABLE "departments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"workspace_id" uuid NOT NULL,
	"parent_id" uuid,
	"name" text NOT NULL,
	"sort_order" integer NOT NULL,
	"head_id" uuid
);
--> statement-breakpoint
CREATE TABLE "members" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"workspace_id" uuid NOT NULL,
	"email" text NOT NULL,
	"name" text NOT NULL,
	"title" text DEFAULT '' NOT NULL,
	"department_id" uuid,
	"phone" text,
	"photo_id" uuid,
	"role" "member_role" DEFAULT 'member' NOT NULL,
	"status" "member_status" DEFAULT 'invited' NOT NULL,
	"language" "language" NOT NULL,
	"time_zone" text,
	"work_hours" jsonb DEFAULT '{"start":"09:00","end":"18:00","weekdays":[1,2,3,4,5]}'::jsonb NOT NULL,
	"joined_at" timestamp (3) with time zone,
	"rev" bigint NOT NULL,
	CONSTRAINT "members_email_workspace_unique" UNIQUE("email","workspace_id"),
	CONSTRAINT "members_email_lower_case" CHECK ("members"."email" = lower("members"."email"))
);
--> statement-breakpoint
CREATE TABLE "message_targets" (
	"ordinal" bigint NOT NULL,
	"target_id" uuid NOT NULL,
	"room_id" uuid NOT NULL,
	"seq" bigint NOT NULL,
	CONSTRAINT "message_targets_target_id_ordinal_pk" PRIMARY KEY("target_id","ordinal")
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"ordinal" bigint GENERATED ALWAYS AS IDENTITY (sequence name "messages_ordinal_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"room_id" uuid NOT NULL,
	"seq" bigint NOT NULL,
	"rev" bigint NOT NULL,
	"client_id" uuid NOT NULL,
	"sender_id" uuid,
	"sender_label" text,
	"parent_id" uuid,
	"kind" "message_kind" NOT NULL,
	"body" text NOT NULL,
	"file_id" uuid,
	"file" jsonb,
	"emoticon_ref" text,
	"system_event" jsonb,
	"alert" jsonb,
	"is_forwarded" boolean DEFAULT false NOT NULL,
	"reactions" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"reply_count" integer DEFAULT 0 NOT NULL,
	"last_reply" jsonb,
	"pinned_at" timestamp (3) with time zone,
	"edited_at" timestamp (3) with time zone,
	"deleted_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "messages_ordinal_unique" UNIQUE("ordinal"),
	CONSTRAINT "messages_room_seq_unique" UNIQUE("room_id","seq"),
	CONSTRAINT "messages_client_id_unique" UNIQUE NULLS NOT DISTINCT("client_id","room_id","sender_id"),
	CONSTRAINT "messages_deleted_is_empty" CHECK ("messages"."deleted_at" is null or ("messages"."body" = '' and num_nonnulls("messages"."file_id", "messages"."file", "messages"."emoticon_ref") = 0))
);
--> statement-breakpoint
CREATE TABLE "thread_followers" (
	"parent_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"since_seq" bigint NOT NULL,
	CONSTRAINT "thread_followers_parent_id_member_id_pk" PRIMARY KEY("parent_id","member_id")
);
--> statement-breakpoint
CREATE TABLE "thread_reads" (
	"parent_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"room_id" uuid NOT NULL,
	"last_read_seq" bigint NOT NULL,
	"membership_rev" bigint NOT NULL,
	CONSTRAINT "thread_reads_parent_id_member_id_pk" PRIMARY KEY("parent_id","member_id")
);
--> statement-breakpoint
CREATE TABLE "notification_states" (
	"member_id" uuid PRIMARY KEY NOT NULL,
	"settings" jsonb DEFAULT '{"holdsAfterClockOut":true,"holdsOnVacation":true,"holdsInQuietHours":false,"quietHours":{"start":"22:00","end":"07:00"},"showsPreviews":true,"sendsDigest":true}'::jsonb NOT NULL,
	"off_hours" jsonb,
	"held_since" timestamp (3) with time zone,
	"expires_at" timestamp (3) with time zone,
	"summary" jsonb,
	"digested_until" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "post_pins" (
	"post_id" uuid PRIMARY KEY NOT NULL,
	"admin_id" uuid NOT NULL,
	"pinned_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "push_subscriptions" (
	"session_id" uuid PRIMARY KEY NOT NULL,
	"endpoint" text NOT NULL,
	"keys" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "urgent_messages" (
	"message_id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "post_comments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ordinal" bigint GENERATED ALWAYS AS IDENTITY (sequence name "post_comments_ordinal_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"post_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"body" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "posts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ordinal" bigint GENERATED ALWAYS AS IDENTITY (sequence name "posts_ordinal_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"workspace_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"file_ids" uuid[] NOT NULL,
	"pinned" boolean DEFAULT false NOT NULL,
	"comment_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "online_members" (
	"member_id" uuid NOT NULL,
	"node_id" uuid NOT NULL,
	"workspace_id" uuid NOT NULL,
	CONSTRAINT "online_members_member_id_node_id_pk" PRIMARY KEY("member_id","node_id")
);
--> statement-breakpoint
CREATE TABLE "presence_nodes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "room_members" (
	"room_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"has_left" boolean DEFAULT false NOT NULL,
	"joined_seq" bigint NOT NULL,
	"last_read_seq" bigint NOT NULL,
	"notification_level" "notification_level" DEFAULT 'all' NOT NULL,
	"is_favorite" boolean DEFAULT false NOT NULL,
	"rev" bigint NOT NULL,
	"membership_rev" bigint DEFAULT 1 NOT NULL,
	CONSTRAINT "room_members_room_id_member_id_pk" PRIMARY KEY("room_id","member_id")
);
--> statement-breakpoint
CREATE TABLE "rooms" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"workspace_id" uuid NOT NULL,
	"type" "room_type" NOT NULL,
	"name" text,
	"topic" text,
	"is_public" boolean DEFAULT false NOT NULL,
	"created_by" uuid NOT NULL,
	"manager_id" uuid,
	"archived" boolean DEFAULT false NOT NULL,
	"member_count" integer DEFAULT 0 NOT NULL,
	"is_large" boolean DEFAULT false NOT NULL,
	"direct_key" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_message_at" timestamp (3) with time zone,
	"last_seq" bigint DEFAULT 0 NOT NULL,
	"rev" bigint DEFAULT 0 NOT NULL,
	"details_rev" bigint DEFAULT 0 NOT NULL,
	"published_rev" bigint DEFAULT 0 NOT NULL,
	CONSTRAINT "rooms_direct_key_unique" UNIQUE("direct_key"),
	CONSTRAINT "rooms_direct_has_key" CHECK (("rooms"."type" = 'direct') = ("rooms"."direct_key" is not null)),
	CONSTRAINT "rooms_public_is_channel" CHECK (not "rooms"."is_public" or "rooms"."type" = 'channel')
);
--> statement-breakpoint
CREATE TABLE "document_sections" (
	"ordinal" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "document_sections_ordinal_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"workspace_id" uuid NOT NULL,
	"file_id" uuid,
	"post_id" uuid,
	"text" text NOT NULL,
	"terms" "tsvector" NOT NULL,
	CONSTRAINT "document_sections_one_source" CHECK (num_nonnulls("document_sections"."file_id", "document_sections"."post_id") = 1)
);
--> statement-breakpoint
CREATE TABLE "message_terms" (
	"ordinal" bigint PRIMARY KEY NOT NULL,
	"rev" bigint NOT NULL,
	"room_id" uuid NOT NULL,
	"sender_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"terms" "tsvector" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "search_cursors" (
	"room_id" uuid PRIMARY KEY NOT NULL,
	"rev" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "system_links" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"workspace_id" uuid NOT NULL,
	"label" text NOT NULL,
	"url" text NOT NULL,
	"sort_order" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "todos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"member_id" uuid NOT NULL,
	"title" text NOT NULL,
	"source_message_id" uuid,
	"source_room_id" uuid,
	"due_at" timestamp (3) with time zone,
	"status" "todo_status" DEFAULT 'open' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"completed_at" timestamp (3) with time zone,
	"reminded_at" timestamp (3) with time zone,
	CONSTRAINT "todos_done_has_time" CHECK (("todos"."status" = 'done') = ("todos"."completed_at" is not null))
);
--> statement-breakpoint
CREATE TABLE "workspaces" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"plan" "plan" NOT NULL,
	"storage_limit_bytes" bigint NOT NULL,
	"member_limit" integer NOT NULL,
	"default_language" "language" NOT NULL,
	"time_zone" text NOT NULL,
	"directory_rev" bigint DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
ALTER TABLE "api_keys" ADD CONSTRAINT "api_keys_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "api_keys" ADD CONSTRAINT "api_keys_created_by_members_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "assistant_turns" ADD CONSTRAINT "assistant_turns_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attendance_policies" ADD CONSTRAINT "attendance_policies_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attendance_records" ADD CONSTRAINT "attendance_records_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attendance_live_statuses" ADD CONSTRAINT "attendance_live_statuses_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attendance_live_statuses" ADD CONSTRAINT "attendance_live_statuses_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vacations" ADD CONSTRAINT "vacations_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_actor_id_members_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "call_participants" ADD CONSTRAINT "call_participants_call_id_calls_id_fk" FOREIGN KEY ("call_id") REFERENCES "public"."calls"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "call_participants" ADD CONSTRAINT "call_participants_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calls" ADD CONSTRAINT "calls_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calls" ADD CONSTRAINT "calls_started_by_members_id_fk" FOREIGN KEY ("started_by") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "emoticon_links" ADD CONSTRAINT "emoticon_links_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "file_attachments" ADD CONSTRAINT "file_attachments_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_owner_id_members_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "storage_usage" ADD CONSTRAINT "storage_usage_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "integration_snapshots" ADD CONSTRAINT "integration_snapshots_integration_id_integrations_id_fk" FOREIGN KEY ("integration_id") REFERENCES "public"."integrations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "integrations" ADD CONSTRAINT "integrations_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "integrations" ADD CONSTRAINT "integrations_target_room_id_rooms_id_fk" FOREIGN KEY ("target_room_id") REFERENCES "public"."rooms"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "integrations" ADD CONSTRAINT "integrations_created_by_members_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "departments" ADD CONSTRAINT "departments_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "departments" ADD CONSTRAINT "departments_parent_id_departments_id_fk" FOREIGN KEY ("parent_id") REFERENCES "public"."departments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "departments" ADD CONSTRAINT "departments_head_id_members_id_fk" FOREIGN KEY ("head_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_department_id_departments_id_fk" FOREIGN KEY ("department_id") REFERENCES "public"."departments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "message_targets" ADD CONSTRAINT "message_targets_ordinal_messages_ordinal_fk" FOREIGN KEY ("ordinal") REFERENCES "public"."messages"("ordinal") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_sender_id_members_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_parent_id_messages_id_fk" FOREIGN KEY ("parent_id") REFERENCES "public"."messages"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thread_followers" ADD CONSTRAINT "thread_followers_parent_id_messages_id_fk" FOREIGN KEY ("parent_id") REFERENCES "public"."messages"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thread_followers" ADD CONSTRAINT "thread_followers_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thread_reads" ADD CONSTRAINT "thread_reads_parent_id_messages_id_fk" FOREIGN KEY ("parent_id") REFERENCES "public"."messages"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thread_reads" ADD CONSTRAINT "thread_reads_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thread_reads" ADD CONSTRAINT "thread_reads_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notification_states" ADD CONSTRAINT "notification_states_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "post_pins" ADD CONSTRAINT "post_pins_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "post_pins" ADD CONSTRAINT "post_pins_admin_id_members_id_fk" FOREIGN KEY ("admin_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_subscriptions" ADD CONSTRAINT "push_subscriptions_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "urgent_messages" ADD CONSTRAINT "urgent_messages_message_id_messages_id_fk" FOREIGN KEY ("message_id") REFERENCES "public"."messages"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "post_comments" ADD CONSTRAINT "post_comments_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "post_comments" ADD CONSTRAINT "post_comments_author_id_members_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_author_id_members_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "online_members" ADD CONSTRAINT "online_members_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "online_members" ADD CONSTRAINT "online_members_node_id_presence_nodes_id_fk" FOREIGN KEY ("node_id") REFERENCES "public"."presence_nodes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "room_members" ADD CONSTRAINT "room_members_room_id_rooms_id_fk" FOREIGN KEY ("room_id") REFERENCES "public"."rooms"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "room_members" ADD CONSTRAINT "room_members_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rooms" ADD CONSTRAINT "rooms_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rooms" ADD CONSTRAINT "rooms_created_by_members_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rooms" ADD CONSTRAINT "rooms_manager_id_members_id_fk" FOREIGN KEY ("manager_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_sections" ADD CONSTRAINT "document_sections_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_sections" ADD CONSTRAINT "document_sections_post_id_posts_id_fk" FOREIGN KEY ("post_id") REFERENCES "public"."posts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "system_links" ADD CONSTRAINT "system_links_workspace_id_workspaces_id_fk" FOREIGN KEY ("workspace_id") REFERENCES "public"."workspaces"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "todos" ADD CONSTRAINT "todos_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "todos" ADD CONSTRAINT "todos_source_message_id_messages_id_fk" FOREIGN KEY ("source_message_id") REFERENCES "public"."messages"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "api_keys_workspace_index" ON "api_keys" USING btree ("workspace_id");--> statement-breakpoint
CREATE INDEX "assistant_turns_member_index" ON "assistant_turns" USING btree ("member_id","id");--> statement-breakpoint
CREATE INDEX "attendance_records_member_date_index" ON "attendance_records" USING btree ("member_id","date");--> statement-breakpoint
CREATE INDEX "attendance_live_statuses_workspace_index" ON "attendance_live_statuses" USING btree ("workspace_id");--> statement-breakpoint
CREATE INDEX "attendance_live_statuses_expiry_index" ON "attendance_live_statuses" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "audit_entries_workspace_index" ON "audit_entries" USING btree ("workspace_id","id");--> statement-breakpoint
CREATE INDEX "sessions_member_index" ON "sessions" USING btree ("member_id");--> statement-breakpoint
CREATE UNIQUE INDEX "calls_room_in_progress_unique" ON "calls" USING btree ("room_id") WHERE "calls"."ended_at" is null;--> statement-breakpoint
CREATE INDEX "emoticon_links_member_index" ON "emoticon_links" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "file_attachments_file_index" ON "file_attachments" USING btree ("file_id","room_id");--> statement-breakpoint
CREATE INDEX "files_workspace_size_index" ON "files" USING btree ("workspace_id","size_bytes","id");--> statement-breakpoint
CREATE INDEX "files_owner_size_index" ON "files" USING btree ("owner_id","size_bytes","id");--> statement-breakpoint
CREATE INDEX "files_sweep_index" ON "files" USING btree ("sweep_at") WHERE "files"."sweep_at" is not null;--> statement-breakpoint
CREATE INDEX "unreferenced_objects_delete_index" ON "unreferenced_objects" USING btree ("delete_at");--> statement-breakpoint
CREATE INDEX "integrations_workspace_index" ON "integrations" USING btree ("workspace_id");--> statement-breakpoint
CREATE INDEX "integrations_scan_due_index" ON "integrations" USING btree ("scan_due_at");--> statement-breakpoint
CREATE INDEX "departments_workspace_index" ON "departments" USING btree ("workspace_id");--> statement-breakpoint
CREATE INDEX "departments_parent_index" ON "departments" USING btree ("parent_id");--> statement-breakpoint
CREATE INDEX "departments_head_index" ON "departments" USING btree ("head_id");--> statement-breakpoint
CREATE INDEX "members_workspace_rev_index" ON "members" USING btree ("workspace_id","rev");--> statement-breakpoint
CREATE INDEX "members_department_index" ON "members" USING btree ("department_id");--> statement-breakpoint
CREATE INDEX "message_targets_ordinal_index" ON "message_targets" USING hash ("ordinal");--> statement-breakpoint
CREATE INDEX "message_targets_room_index" ON "message_targets" USING btree ("target_id","room_id","seq");--> statement-breakpoint
CREATE INDEX "messages_room_rev_index" ON "messages" USING btree ("room_id","rev");--> statement-breakpoint
CREATE INDEX "messages_top_level_index" ON "messages" USING btree ("room_id","seq") WHERE "messages"."parent_id" is null;--> statement-breakpoint
CREATE INDEX "messages_thread_index" ON "messages" USING btree ("parent_id","seq") WHERE "messages"."parent_id" is not null;--> statement-breakpoint
CREATE INDEX "messages_pinned_index" ON "messages" USING btree ("room_id","pinned_at") WHERE "messages"."pinned_at" is not null;--> statement-breakpoint
CREATE INDEX "messages_room_file_index" ON "messages" USING btree ("room_id","seq") WHERE "messages"."file_id" is not null;--> statement-breakpoint
CREATE INDEX "messages_integration_index" ON "messages" USING btree ("room_id","ordinal") WHERE "messages"."kind" = 'integration';--> statement-breakpoint
CREATE INDEX "thread_reads_membership_index" ON "thread_reads" USING btree ("member_id","room_id","membership_rev");--> statement-breakpoint
CREATE INDEX "notification_states_expiry_index" ON "notification_states" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "post_pins_time_index" ON "post_pins" USING btree ("pinned_at");--> statement-breakpoint
CREATE INDEX "push_subscriptions_endpoint_index" ON "push_subscriptions" USING hash ("endpoint");--> statement-breakpoint
CREATE INDEX "post_comments_post_index" ON "post_comments" USING btree ("post_id","ordinal");--> statement-breakpoint
CREATE INDEX "posts_feed_index" ON "posts" USING btree ("workspace_id","pinned","ordinal");--> statement-breakpoint
CREATE INDEX "posts_author_index" ON "posts" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "online_members_workspace_index" ON "online_members" USING btree ("workspace_id");--> statement-breakpoint
CREATE INDEX "room_members_member_index" ON "room_members" USING btree ("member_id","room_id");--> statement-breakpoint
CREATE INDEX "rooms_public_name_index" ON "rooms" USING btree ("workspace_id",lower("name"),"id") WHERE "rooms"."is_public";--> statement-breakpoint
CREATE INDEX "document_sections_terms_index" ON "document_sections" USING gin ("terms") WITH (gin_pending_list_limit=512);--> statement-breakpoint
CREATE INDEX "document_sections_workspace_index" ON "document_sections" USING btree ("workspace_id","ordinal");--> statement-breakpoint
CREATE INDEX "document_sections_file_index" ON "document_sections" USING btree ("file_id");--> statement-breakpoint
CREATE INDEX "document_sections_post_index" ON "document_sections" USING btree ("post_id");--> statement-breakpoint
CREATE INDEX "message_terms_terms_index" ON "message_terms" USING gin ("terms") WITH (gin_pending_list_limit=512);--> statement-breakpoint
CREATE INDEX "message_terms_room_index" ON "message_terms" USING btree ("room_id");--> statement-breakpoint
CREATE INDEX "message_terms_sender_index" ON "message_terms" USING btree ("sender_id");--> statement-breakpoint
CREATE INDEX "message_terms_ordinal_index" ON "message_terms" USING brin ("ordinal");--> statement-breakpoint
CREATE INDEX "message_terms_time_index" ON "message_terms" USING brin ("created_at");--> statement-breakpoint
CREATE INDEX "system_links_workspace_index" ON "system_links" USING btree ("workspace_id","sort_order");--> statement-breakpoint
CREATE INDEX "todos_member_index" ON "todos" USING btree ("member_id","status","completed_at");--> statement-breakpoint
CREATE INDEX "todos_reminder_index" ON "todos" USING btree ("due_at") WHERE status = 'open' and due_at > coalesce(reminded_at, created_at);