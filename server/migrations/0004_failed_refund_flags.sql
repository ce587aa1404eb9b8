UPDATE "payments" SET "has_refund_failed" = true WHERE "state" = 'refundFailed';
