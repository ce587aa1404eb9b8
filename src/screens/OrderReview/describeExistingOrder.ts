import type { OrderSummary } from '@patiowright/core';

export function describeExistingOrder(order: OrderSummary): string {
  return `This quote was already submitted as order ${order.number}.`;
}
