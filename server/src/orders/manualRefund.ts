import { getUnrefundedCents } from '../payments/paymentQueries';
import { isRefundOwed } from '../payments/reversePayment';
import type { PaymentRow } from '../payments/schema';
import { getNetBalanceCents, type OrderRecord } from './orderRecords';

type ManualRefund = { payments: PaymentRow[]; balanceCents: number; totalCents: number };

/** What staff still have to return outside the payment provider: failed refunds, and a cancelled order's balance. */
export function getDueManualRefund(order: OrderRecord): ManualRefund {
  const payments = order.payments.filter(
    payment => payment.state === 'refundFailed' && !payment.isDisputed && isRefundOwed(order, payment),
  );
  const balanceCents = order.status === 'cancelled' ? getNetBalanceCents(order) : 0;
  const totalCents = payments.reduce((sum, payment) => sum + getUnrefundedCents(payment), balanceCents);
  return { payments, balanceCents, totalCents };
}
