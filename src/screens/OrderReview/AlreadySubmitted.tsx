import type { OrderSummary } from '@patiowright/core';
import { Button } from '../../components/Button';
import { OrderStatusBadge } from '../../components/order/OrderStatusBadge';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { describeExistingOrder } from './describeExistingOrder';
import { OrderOutcome } from './OrderOutcome';
import { ReviewHeader } from './ReviewHeader';

export function AlreadySubmitted({ order }: { order: OrderSummary }) {
  const navigation = useAppNavigation();
  const openOrder = () => navigation.navigate('OrderDetail', { orderId: order.id });
  return (
    <Screen header={<ReviewHeader />} footer={<Button label="View order" onPress={openOrder} />}>
      <OrderOutcome order={order} title="Already ordered" badge={<OrderStatusBadge status={order.status} />}>
        <Text align="center">{describeExistingOrder(order)}</Text>
      </OrderOutcome>
    </Screen>
  );
}
