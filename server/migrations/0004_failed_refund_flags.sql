UPDATE "payments"
SET "has_refund_failed" = true
FROM "orders"
WHERE "orders"."id" = "payments"."order_id"
  AND "payments"."state" = 'refundFailed'
  AND ("orders"."status" = 'cancelled' OR NOT "payments"."is_accepted");
