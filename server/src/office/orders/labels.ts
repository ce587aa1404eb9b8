import { ORDER_STATUS_LABELS, type OrderStatus } from '@patiowright/core';

/** Names the action that advances an order to `status`. */
export function getAdvanceLabel(status: OrderStatus): string {
  return status === 'inProduction' ? 'Start production' : `Mark as ${ORDER_STATUS_LABELS[status].toLowerCase()}`;
}
