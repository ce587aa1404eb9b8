ALTER TABLE "renders" ADD COLUMN "requester_id" uuid;--> statement-breakpoint
ALTER TABLE "renders" ADD CONSTRAINT "renders_requester_id_users_id_fk" FOREIGN KEY ("requester_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "renders_requester_id_index" ON "renders" USING btree ("requester_id");