import { DEPOSIT_STATE_LABELS, type DepositState, type Order } from '@patiowright/core';
import type { IconName } from '../../components/Icon';
import { StatusBadge } from '../../components/StatusBadge';
import type { Tone } from '../../constants/colors';

const APPEARANCES: Record<DepositState, { tone: Tone; icon: IconName }> = {
  unpaid: { tone: 'warning', icon: 'clock-outline' },
  processing: { tone: 'neutral', icon: 'timer-sand' },
  failed: { tone: 'error', icon: 'alert-circle-outline' },
  paid: { tone: 'success', icon: 'check' },
  refundPending: { tone: 'neutral', icon: 'timer-sand' },
  refunded: { tone: 'neutral', icon: 'undo-variant' },
  refundFailed: { tone: 'error', icon: 'alert-circle-outline' },
};

export function DepositBadge({ order: { status, depositState } }: { order: Order }) {
  const isSameAsStatus = status === 'depositPaid' && depositState === 'paid';
  const isNoLongerDue = status === 'cancelled' && depositState === 'unpaid';
  if (isSameAsStatus || isNoLongerDue) {
    return null;
  }
  return <StatusBadge label={DEPOSIT_STATE_LABELS[depositState]} {...APPEARANCES[depositState]} />;
}
