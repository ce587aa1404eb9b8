import { canPayDeposit, isFinalStatus, type Order } from '@patiowright/core';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FadeOnChange } from '../../components/FadeOnChange';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TwoColumnScreen } from '../../components/TwoColumnScreen';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { DepositNotice } from './DepositNotice';
import { ManufacturerContact } from './ManufacturerContact';
import { NotificationPrompt } from './NotificationPrompt';
import { OrderInformation } from './OrderInformation';
import { StatusCard } from './StatusCard';
import { Timeline } from './timeline/Timeline';
import { usePaymentSuccess } from './usePaymentSuccess';

type OrderDetailProps = { order: Order; onRefresh: () => unknown };

export function OrderDetail({ order, onRefresh }: OrderDetailProps) {
  const navigation = useAppNavigation();
  const isJustPaid = usePaymentSuccess(order.status);
  const openCheckout = () => navigation.navigate('Checkout', { orderId: order.id });
  return (
    <TwoColumnScreen
      header={
        <ScreenHeader
          title={`Order ${order.number}`}
          subtitle={order.designName}
          subtitleDetail={`Version ${order.version}`}
          onBack={navigation.goBack}
        />
      }
      footer={canPayDeposit(order) && <Button label="Pay deposit" icon="credit-card-outline" onPress={openCheckout} />}
      first={
        <>
          <StatusCard order={order} isJustPaid={isJustPaid} />
          {isJustPaid && <Banner tone="success" title="Thank you." message="Production is next." />}
          <DepositNotice order={order} />
        </>
      }
      second={
        <>
          <FadeOnChange contentKey={order.status}>
            <Timeline order={order} />
          </FadeOnChange>
          <OrderInformation order={order} />
          {!isFinalStatus(order.status) && <NotificationPrompt />}
        </>
      }
      last={<ManufacturerContact order={order} />}
      onRefresh={onRefresh}
    />
  );
}
