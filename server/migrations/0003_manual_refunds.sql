ALTER TABLE "orders" ADD COLUMN "is_balance_refunded" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "manual_refund_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "has_refund_failed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "manual_refund_cents" integer DEFAULT 0 NOT NULL;