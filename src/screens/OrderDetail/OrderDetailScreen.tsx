import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { ScreenProps } from '../../navigation/routes';
import { OrderDetail } from './OrderDetail';
import { OrderDetailSkeleton } from './OrderDetailSkeleton';
import { useLiveOrder } from './useLiveOrder';

export function OrderDetailScreen({ navigation, route }: ScreenProps<'OrderDetail'>) {
  const { order, query } = useLiveOrder({ navigation, route });
  if (!order) {
    const header = <ScreenHeader title="Order" onBack={navigation.goBack} />;
    return <QueryPlaceholder header={header} skeleton={<OrderDetailSkeleton />} query={query} />;
  }
  return <OrderDetail key={order.id} order={order} onRefresh={query.refetch} />;
}
