ALTER TABLE "design_versions" ALTER COLUMN "spec" SET DATA TYPE json;--> statement-breakpoint
ALTER TABLE "designs" ALTER COLUMN "quote_settings" SET DATA TYPE json;