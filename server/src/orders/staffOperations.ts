import {
  canCancelOrder,
  canRecordBalance,
  formatShipDate,
  getNextStaffStatus,
  isAwaitingShipment,
  type OrderStatus,
} from '@patiowright/core';
import { eq } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { ApiError } from '../http/ApiError';
import { enqueuePaymentReversals } from '../payments/paymentJobs';
import { getUnrefundedCents, updatePayment } from '../payments/paymentQueries';
import { enqueueOrderPush } from '../push/orderPush';
import { changeOrderStatus } from './changeOrderStatus';
import { getDueManualRefund } from './manualRefund';
import { enqueueCancellationEmail } from './orderEmails';
import { runWithOrderLock } from './orderRecords';
import { orders, type OrderRow } from './schema';

/** The buyer sees `note`. */
type StaffChange = { note: string | null; staffEmail: string };

function createConflictError({ id, status }: OrderRow, operation: string): ApiError {
  return new ApiError({ code: 'orderStatusConflict' }, `Cannot ${operation}: orderId=${id}, status=${status}`);
}

/** `change.status` must be the next step, so that a repeated or outdated request cannot advance the order twice. */
export function advanceOrder(
  context: ServerContext,
  orderId: string,
  change: StaffChange & { status: OrderStatus },
): Promise<void> {
  return runWithOrderLock(context, orderId, async (transaction, order) => {
    if (getNextStaffStatus(order.status) !== change.status) {
      throw createConflictError(order, `advance the order to ${change.status}`);
    }
    await changeOrderStatus(transaction, order, change);
  });
}

/** Also closes an open checkout and refunds a paid deposit. */
export function cancelOrder(context: ServerContext, orderId: string, change: StaffChange): Promise<void> {
  return runWithOrderLock(context, orderId, async (transaction, order) => {
    if (!canCancelOrder(order.status)) {
      throw createConflictError(order, 'cancel the order');
    }
    await changeOrderStatus(transaction, order, { ...change, status: 'cancelled' });
    await enqueuePaymentReversals(transaction, order.payments);
    await enqueueCancellationEmail(transaction, order, change.note);
  });
}

/** `estimatedShipDate` is a calendar date, `2027-02-05`, or null to clear it. */
export function setShipDate(context: ServerContext, orderId: string, estimatedShipDate: string | null): Promise<void> {
  return runWithOrderLock(context, orderId, async (transaction, order) => {
    if (!isAwaitingShipment(order.status)) {
      throw createConflictError(order, 'set the ship date');
    }
    await transaction.database.update(orders).set({ estimatedShipDate }).where(eq(orders.id, orderId));
    if (estimatedShipDate && estimatedShipDate !== order.estimatedShipDate) {
      const headline = `Ships around ${formatShipDate(estimatedShipDate)}`;
      await enqueueOrderPush(transaction, order, { topic: 'shipDate', headline });
    }
  });
}

/** `balanceCents` is the amount that staff confirmed. A refund since then makes it outdated. */
export function recordBalanceReceived(context: ServerContext, orderId: string, balanceCents: number): Promise<void> {
  return runWithOrderLock(context, orderId, async ({ database, clock }, order) => {
    if (!canRecordBalance(order) || balanceCents !== order.amounts.balanceCents) {
      throw createConflictError(order, `record balanceCents=${balanceCents}`);
    }
    const balanceReceivedCents = order.balanceReceivedCents + balanceCents;
    await database
      .update(orders)
      .set({ balanceReceivedCents, balanceReceivedAt: clock.getCurrentTime() })
      .where(eq(orders.id, orderId));
  });
}

/** `refundCents` is the amount that staff confirmed, and must be all that is due. */
export function recordManualRefund(context: ServerContext, orderId: string, refundCents: number): Promise<void> {
  return runWithOrderLock(context, orderId, async (transaction, order) => {
    const { payments, balanceCents, totalCents } = getDueManualRefund(order);
    if (refundCents !== totalCents) {
      throw createConflictError(order, `record refundCents=${refundCents}`);
    }
    for (const payment of payments) {
      const manualRefundCents = payment.manualRefundCents + getUnrefundedCents(payment);
      await updatePayment(transaction, payment.id, { manualRefundCents });
    }
    const isBalanceRefunded = order.isBalanceRefunded || balanceCents > 0;
    await transaction.database
      .update(orders)
      .set({ isBalanceRefunded, manualRefundAt: transaction.clock.getCurrentTime() })
      .where(eq(orders.id, orderId));
  });
}
