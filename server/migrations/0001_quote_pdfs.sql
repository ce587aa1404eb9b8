CREATE TABLE "quote_pdfs" (
	"quote_id" uuid PRIMARY KEY NOT NULL,
	"media_id" uuid NOT NULL,
	"has_thumbnail" boolean NOT NULL
);
--> statement-breakpoint
ALTER TABLE "quote_pdfs" ADD CONSTRAINT "quote_pdfs_quote_id_quotes_id_fk" FOREIGN KEY ("quote_id") REFERENCES "public"."quotes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quote_pdfs" ADD CONSTRAINT "quote_pdfs_media_id_media_id_fk" FOREIGN KEY ("media_id") REFERENCES "public"."media"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "quote_pdfs_media_id_index" ON "quote_pdfs" USING btree ("media_id");