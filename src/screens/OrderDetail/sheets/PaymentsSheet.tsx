import { EmptyState } from '../../../components/EmptyState';
import { useClientView } from '../../../components/quote/useClientView';
import { Sheet } from '../../../components/Sheet';
import { BalanceSummary } from './BalanceSummary';
import { RefundSummary } from './RefundSummary';
import type { OrderSheetProps } from './types';

export function PaymentsSheet({ order, ...sheetProps }: OrderSheetProps) {
  const { isClientView, toggleClientView } = useClientView();
  const Summary = order.status === 'cancelled' ? RefundSummary : BalanceSummary;
  return (
    <Sheet {...sheetProps} title="Payments">
      {isClientView ? (
        <EmptyState
          isInline
          icon="eye-off-outline"
          tone="neutral"
          title="Hidden in Client view"
          message="Turn it off to see this order’s payments."
          secondaryAction={{ label: 'Turn off Client view', onPress: toggleClientView }}
        />
      ) : (
        <Summary order={order} />
      )}
    </Sheet>
  );
}
