import type { DesignPrice } from '../pricing';
import type { OrderStatus } from './status';

// The range of one payment at the payment provider.
export const MIN_CHARGE_CENTS = 50;
export const MAX_CHARGE_CENTS = 99_999_999;

/** What the buyer pays the manufacturer. These amounts reveal a contractor's cost, so the client must not see them. */
export type OrderCharges = {
  manufacturerTotalCents: number;
  depositCents: number;
  /** Whether `depositCents` is the manufacturer total, in place of the larger deposit on the client's quote. */
  isDepositCapped: boolean;
};

export type OrderAmounts = OrderCharges & { paidCents: number; balanceCents: number };

/** The quote's deposit is a share of the marked-up total, so it can exceed all that the manufacturer is owed. */
export function calculateOrderCharges({ totals, manufacturerTotalCents }: DesignPrice): OrderCharges {
  return {
    manufacturerTotalCents,
    depositCents: Math.min(totals.depositCents, manufacturerTotalCents),
    isDepositCapped: totals.depositCents > manufacturerTotalCents,
  };
}

/** `paidCents` is net of refunds. Nothing is owed on a cancelled order. */
export function calculateOrderAmounts(price: DesignPrice, status: OrderStatus, paidCents: number): OrderAmounts {
  const balanceCents = status === 'cancelled' ? 0 : price.manufacturerTotalCents - paidCents;
  return { ...calculateOrderCharges(price), paidCents, balanceCents };
}

export function isChargeableAmount(amountCents: number): boolean {
  return amountCents >= MIN_CHARGE_CENTS && amountCents <= MAX_CHARGE_CENTS;
}

/** The balance is paid outside the app, after the deposit. */
export function canRecordBalance(order: { status: OrderStatus; amounts: OrderAmounts }): boolean {
  return order.status !== 'submitted' && order.amounts.balanceCents > 0;
}
