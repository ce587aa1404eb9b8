import {
  DEPOSIT_STATE_LABELS,
  formatShipDate,
  formatWholeDollars,
  isAwaitingShipment,
  ORDER_STATUS_LABELS,
  type OrderSummary,
} from '@patiowright/core';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import { Card } from '../Card';
import { Row } from '../Stack';
import { Text } from '../Text';
import { OrderedDesign } from './OrderedDesign';
import { OrderProgress } from './OrderProgress';
import { OrderStatusBadge } from './OrderStatusBadge';

type OrderCardProps = { order: OrderSummary; isStacked?: boolean; onPress: () => void };

/** Says what the order is waiting for, if anything. */
function describeNextStep({ status, depositState, estimatedShipDate }: OrderSummary): string | undefined {
  if (status === 'submitted' || (status === 'cancelled' && depositState !== 'unpaid')) {
    return DEPOSIT_STATE_LABELS[depositState];
  }
  return estimatedShipDate && isAwaitingShipment(status) ? `Ships ${formatShipDate(estimatedShipDate)}` : undefined;
}

export function OrderCard({ order, isStacked, onPress }: OrderCardProps) {
  const { status, depositState, designName, clientName } = order;
  const title = `Order ${order.number}`;
  const total = formatWholeDollars(order.totalCents);
  const nextStep = describeNextStep(order);
  const hasPaymentFailure = depositState === 'failed' || depositState === 'refundFailed';
  const label = [title, designName, clientName, total, ORDER_STATUS_LABELS[status], nextStep]
    .filter(Boolean)
    .join(', ');

  return (
    <Card aria-label={label} onPress={onPress} style={styles.card}>
      <OrderedDesign design={order} caption={`${title} · ${total}`} isStacked={isStacked} />
      {status !== 'cancelled' && <OrderProgress status={status} />}
      <Row>
        <OrderStatusBadge status={status} />
        <Text variant="caption" color={hasPaymentFailure ? 'error' : 'textSecondary'} align="right" isFlexible>
          {nextStep}
        </Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, gap: SPACING.medium, padding: SPACING.medium } });
