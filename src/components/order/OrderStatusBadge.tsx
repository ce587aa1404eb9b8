import { ORDER_STATUS_LABELS, type OrderStatus } from '@patiowright/core';
import type { Tone } from '../../constants/colors';
import type { IconName } from '../Icon';
import { StatusBadge } from '../StatusBadge';

const APPEARANCES: Record<OrderStatus, { tone: Tone; icon: IconName }> = {
  submitted: { tone: 'warning', icon: 'clock-outline' },
  depositPaid: { tone: 'success', icon: 'check' },
  inProduction: { tone: 'primary', icon: 'factory' },
  shipped: { tone: 'primary', icon: 'truck-outline' },
  delivered: { tone: 'success', icon: 'package-variant-closed' },
  installed: { tone: 'success', icon: 'check-all' },
  cancelled: { tone: 'neutral', icon: 'close' },
};

export function OrderStatusBadge({ status }: { status: OrderStatus }) {
  return <StatusBadge label={ORDER_STATUS_LABELS[status]} {...APPEARANCES[status]} />;
}
