/** The statuses of an order that is not cancelled, in the only sequence in which they occur. */
export const ORDER_STEPS = ['submitted', 'depositPaid', 'inProduction', 'shipped', 'delivered', 'installed'] as const;
export const ORDER_STATUSES = [...ORDER_STEPS, 'cancelled'] as const;

export type OrderStep = (typeof ORDER_STEPS)[number];
export type OrderStatus = (typeof ORDER_STATUSES)[number];
export type DepositState = 'unpaid' | 'processing' | 'failed' | 'paid' | 'refundPending' | 'refunded' | 'refundFailed';

export const ORDER_STATUS_LABELS: Record<OrderStatus, string> = {
  submitted: 'Submitted',
  depositPaid: 'Deposit paid',
  inProduction: 'In production',
  shipped: 'Shipped',
  delivered: 'Delivered',
  installed: 'Installed',
  cancelled: 'Canceled',
};

export const DEPOSIT_STATE_LABELS: Record<DepositState, string> = {
  unpaid: 'Deposit due',
  processing: 'Payment processing',
  failed: 'Payment failed',
  paid: 'Deposit paid',
  refundPending: 'Refund on its way',
  refunded: 'Deposit refunded',
  refundFailed: 'Refund failed',
};

// `submitted` has no entry, because only the payment confirmation sets `depositPaid`.
const NEXT_STAFF_STATUSES: Partial<Record<OrderStatus, OrderStatus>> = {
  depositPaid: 'inProduction',
  inProduction: 'shipped',
  shipped: 'delivered',
  delivered: 'installed',
};

/** The status to which the manufacturer's staff can advance an order, if any. */
export function getNextStaffStatus(status: OrderStatus): OrderStatus | undefined {
  return NEXT_STAFF_STATUSES[status];
}

export function canCancelOrder(status: OrderStatus): boolean {
  return status === 'submitted' || status === 'depositPaid';
}

export function isAwaitingShipment(status: OrderStatus): boolean {
  return canCancelOrder(status) || status === 'inProduction';
}

export function isFinalStatus(status: OrderStatus): boolean {
  return status === 'installed' || status === 'cancelled';
}

export function canPayDeposit(order: { status: OrderStatus; depositState: DepositState }): boolean {
  return order.status === 'submitted' && order.depositState !== 'processing';
}
