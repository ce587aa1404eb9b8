import { ORDER_STATUS_LABELS, type OrderStatus } from '@patiowright/core';
import { Badge, type BadgeTone } from '../components/Badge';

const TONES: Record<OrderStatus, BadgeTone> = {
  submitted: 'warning',
  depositPaid: 'success',
  inProduction: 'primary',
  shipped: 'primary',
  delivered: 'success',
  installed: 'success',
  cancelled: 'neutral',
};

export function OrderStatusBadge({ status }: { status: OrderStatus }) {
  return <Badge label={ORDER_STATUS_LABELS[status]} tone={TONES[status]} />;
}
