DROP INDEX "message_terms_terms_index";--> statement-breakpoint
CREATE INDEX "members_workspace_name_index" ON "members" USING btree ("workspace_id",lower("name"),"id");--> statement-breakpoint
CREATE INDEX "members_workspace_status_index" ON "members" USING btree ("workspace_id","status");--> statement-breakpoint
CREATE INDEX "message_terms_terms_room_index" ON "message_terms" USING gin ("terms",(array["room_id"])) WITH (gin_pending_list_limit=512);