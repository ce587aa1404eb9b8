import type { Order } from '@patiowright/core';
import { Banner } from '../../components/Banner';
import { useContactActions } from '../../hooks/useContactActions';

/** Says what happens next for the deposit states that a badge cannot explain. */
export function DepositNotice({ order: { status, depositState, manufacturer } }: { order: Order }) {
  const { callNumber } = useContactActions();
  if (status === 'submitted' && depositState === 'processing') {
    return (
      <Banner
        tone="neutral"
        message="We’re confirming your payment. A card takes a moment, and a bank account a few days."
      />
    );
  }
  if (status === 'cancelled' && depositState === 'processing') {
    return (
      <Banner tone="neutral" message="Your bank payment is still clearing. We’ll refund it as soon as it arrives." />
    );
  }
  if (status === 'submitted' && depositState === 'failed') {
    return <Banner tone="error" message="Your payment didn’t go through. Pay the deposit again to start production." />;
  }
  if (depositState === 'refundPending' || depositState === 'refunded') {
    return <Banner tone="neutral" message="A refund can take up to 10 business days to reach you." />;
  }
  if (depositState === 'refundFailed') {
    return (
      <Banner
        tone="error"
        message={`We couldn’t return your deposit. Contact ${manufacturer.name} to get it back.`}
        action={{ label: 'Call', onPress: () => callNumber(manufacturer.phone) }}
      />
    );
  }
  return null;
}
