import type { DepositState } from '@patiowright/core';
import { desc, eq, inArray } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { payments, type PaymentRow } from './schema';

/** Newest first. */
export function listPayments({ database }: ServerContext, orderIds: string[]): Promise<PaymentRow[]> {
  return database.select().from(payments).where(inArray(payments.orderId, orderIds)).orderBy(desc(payments.createdAt));
}

export async function updatePayment(
  context: ServerContext,
  paymentId: string,
  changes: Partial<PaymentRow>,
): Promise<void> {
  await context.database.update(payments).set(changes).where(eq(payments.id, paymentId));
}

/** The state of the accepted payment, or else of the first one in `orderPayments`, which is the newest. */
export function getDepositState(orderPayments: PaymentRow[]): DepositState {
  const deposit = orderPayments.find(payment => payment.isAccepted) ?? orderPayments.at(0);
  if (!deposit || deposit.state === 'open' || deposit.state === 'expired') {
    return 'unpaid';
  }
  return isRefundedManually(deposit) ? 'refunded' : deposit.state;
}

export function getTotalRefundCents(payment: PaymentRow): number {
  return payment.refundedCents + payment.manualRefundCents;
}

export function getUnrefundedCents(payment: PaymentRow): number {
  return Math.max(0, payment.amountCents - getTotalRefundCents(payment));
}

/** Whether staff have returned all that the provider has not. */
export function isRefundedManually(payment: PaymentRow): boolean {
  return payment.manualRefundCents > 0 && getUnrefundedCents(payment) === 0;
}

export function getNetDepositCents(orderPayments: PaymentRow[]): number {
  const deposit = orderPayments.find(payment => payment.isAccepted);
  return deposit ? getUnrefundedCents(deposit) : 0;
}

export function isDepositDisputed(orderPayments: PaymentRow[]): boolean {
  return orderPayments.some(payment => payment.isAccepted && payment.isDisputed);
}
