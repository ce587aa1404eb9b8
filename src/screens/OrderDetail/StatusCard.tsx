import {
  DEPOSIT_STATE_LABELS,
  formatMoney,
  ORDER_STATUS_LABELS,
  type DepositState,
  type Order,
} from '@patiowright/core';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { DesignPreview } from '../../components/design/DesignPreview';
import type { IconName } from '../../components/Icon';
import { Column, Row } from '../../components/Stack';
import { StatusBadge } from '../../components/StatusBadge';
import { Text } from '../../components/Text';
import { useVoiceOverAnnouncement } from '../../components/useVoiceOverAnnouncement';
import type { Tone } from '../../constants/colors';
import { SPACING } from '../../constants/layout';

const DEPOSIT_APPEARANCES: Record<DepositState, { tone: Tone; icon: IconName }> = {
  unpaid: { tone: 'warning', icon: 'clock-outline' },
  processing: { tone: 'neutral', icon: 'timer-sand' },
  failed: { tone: 'error', icon: 'alert-circle-outline' },
  paid: { tone: 'success', icon: 'check' },
  refundPending: { tone: 'neutral', icon: 'timer-sand' },
  refunded: { tone: 'neutral', icon: 'undo-variant' },
  refundFailed: { tone: 'error', icon: 'alert-circle-outline' },
};

function hasDepositBadge({ status, depositState }: Order): boolean {
  const isSameAsStatus = status === 'depositPaid' && depositState === 'paid';
  const isNoLongerDue = status === 'cancelled' && depositState === 'unpaid';
  return !isSameAsStatus && !isNoLongerDue;
}

export function StatusCard({ order }: { order: Order }) {
  const { status, depositState, clientName } = order;
  useVoiceOverAnnouncement(ORDER_STATUS_LABELS[status]);
  return (
    <Card>
      <DesignPreview spec={order.spec} thumbnailUrl={order.thumbnailUrl} />
      <Column gap="xxsmall" style={styles.summary}>
        <Row gap="xsmall" justify="space-between" style={styles.statusRow}>
          <Text role="heading" aria-live="polite" variant="title">
            {ORDER_STATUS_LABELS[status]}
          </Text>
          {hasDepositBadge(order) && (
            <StatusBadge label={DEPOSIT_STATE_LABELS[depositState]} {...DEPOSIT_APPEARANCES[depositState]} />
          )}
        </Row>
        <Text variant="caption" color="textSecondary" isTabular>
          {[clientName, `Order\u00A0total\u00A0${formatMoney(order.totalCents)}`].filter(Boolean).join(' · ')}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: SPACING.large, paddingVertical: SPACING.medium },
  statusRow: { flexWrap: 'wrap' },
});
