import { canPayDeposit, isFinalStatus } from '@patiowright/core';
import { Button } from '../../components/Button';
import { OrderPlaceholder } from '../../components/order/OrderPlaceholder';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollBody } from '../../components/ScrollBody';
import type { ScreenProps } from '../../navigation/routes';
import { DepositNotice } from './DepositNotice';
import { ManufacturerContact } from './ManufacturerContact';
import { NotificationPrompt } from './NotificationPrompt';
import { OrderDetailSkeleton } from './OrderDetailSkeleton';
import { OrderInformation } from './OrderInformation';
import { StatusCard } from './StatusCard';
import { Timeline } from './timeline/Timeline';
import { useLiveOrder } from './useLiveOrder';

export function OrderDetailScreen({ navigation, route }: ScreenProps<'OrderDetail'>) {
  const { order, query } = useLiveOrder({ navigation, route });
  if (!order) {
    return <OrderPlaceholder title="Order" skeleton={<OrderDetailSkeleton />} query={query} />;
  }

  const subtitle = `${order.designName} · Version ${order.version}`;
  const openCheckout = () => navigation.navigate('Checkout', { orderId: order.id });
  return (
    <Screen
      header={<ScreenHeader title={`Order ${order.number}`} subtitle={subtitle} onBack={navigation.goBack} />}
      footer={canPayDeposit(order) && <Button label="Pay deposit" icon="credit-card-outline" onPress={openCheckout} />}
    >
      <ScrollBody onRefresh={query.refetch}>
        <StatusCard order={order} />
        <DepositNotice order={order} />
        <Timeline order={order} />
        <OrderInformation order={order} />
        {!isFinalStatus(order.status) && <NotificationPrompt />}
        <ManufacturerContact order={order} />
      </ScrollBody>
    </Screen>
  );
}
