import { Sheet } from '../../../components/Sheet';
import { BalanceSummary } from './BalanceSummary';
import { RefundSummary } from './RefundSummary';
import type { OrderSheetProps } from './types';

export function PaymentsSheet({ order, ...sheetProps }: OrderSheetProps) {
  return (
    <Sheet {...sheetProps} title="Payments">
      {order.status === 'cancelled' ? <RefundSummary order={order} /> : <BalanceSummary order={order} />}
    </Sheet>
  );
}
