CREATE TABLE "render_usages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"team_id" uuid NOT NULL,
	"render_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "renders" (
	"id" uuid PRIMARY KEY NOT NULL,
	"team_id" uuid NOT NULL,
	"design_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"state" text NOT NULL,
	"error" text,
	"width_px" integer NOT NULL,
	"height_px" integer NOT NULL,
	"photo_media_id" uuid NOT NULL,
	"composite_media_id" uuid NOT NULL,
	"result_media_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"state_changed_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "render_usages" ADD CONSTRAINT "render_usages_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "render_usages" ADD CONSTRAINT "render_usages_render_id_renders_id_fk" FOREIGN KEY ("render_id") REFERENCES "public"."renders"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "renders" ADD CONSTRAINT "renders_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "renders" ADD CONSTRAINT "renders_photo_media_id_media_id_fk" FOREIGN KEY ("photo_media_id") REFERENCES "public"."media"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "renders" ADD CONSTRAINT "renders_composite_media_id_media_id_fk" FOREIGN KEY ("composite_media_id") REFERENCES "public"."media"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "renders" ADD CONSTRAINT "renders_result_media_id_media_id_fk" FOREIGN KEY ("result_media_id") REFERENCES "public"."media"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "renders" ADD CONSTRAINT "renders_design_version_fk" FOREIGN KEY ("design_id","version") REFERENCES "public"."design_versions"("design_id","version") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "render_usages_team_id_created_at_index" ON "render_usages" USING btree ("team_id","created_at");--> statement-breakpoint
CREATE UNIQUE INDEX "render_usages_render_id_index" ON "render_usages" USING btree ("render_id");--> statement-breakpoint
CREATE INDEX "renders_design_id_created_at_index" ON "renders" USING btree ("design_id","created_at");--> statement-breakpoint
CREATE INDEX "renders_state_state_changed_at_index" ON "renders" USING btree ("state","state_changed_at");--> statement-breakpoint
CREATE INDEX "renders_team_id_index" ON "renders" USING btree ("team_id");--> statement-breakpoint
CREATE INDEX "renders_photo_media_id_index" ON "renders" USING btree ("photo_media_id");--> statement-breakpoint
CREATE INDEX "renders_composite_media_id_index" ON "renders" USING btree ("composite_media_id");--> statement-breakpoint
CREATE INDEX "renders_result_media_id_index" ON "renders" USING btree ("result_media_id");