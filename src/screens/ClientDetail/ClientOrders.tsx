import { Banner } from '../../components/Banner';
import { NextPageButton } from '../../components/NextPageButton';
import { OrderCard } from '../../components/order/OrderCard';
import { SectionHeading } from '../../components/SectionHeading';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useListOrdersInfiniteQuery } from '../../store/api/ordersApi';
import { flattenPages } from '../../store/api/pagination';

/** A section for a scrolling screen. Most clients have no order, so it takes no room until one has loaded. */
export function ClientOrders({ clientId }: { clientId: string }) {
  const navigation = useAppNavigation();
  const query = useListOrdersInfiniteQuery({ clientId });
  const orders = flattenPages(query.currentData);

  if (!orders && query.error) {
    const action = { label: 'Retry', onPress: query.refetch };
    return (
      <>
        <SectionHeading title="Orders" />
        <Banner tone="neutral" message="We couldn’t load their orders." action={action} />
      </>
    );
  }
  if (!orders?.length) {
    return null;
  }
  return (
    <>
      <SectionHeading title="Orders" />
      {orders.map(order => (
        <OrderCard
          key={order.id}
          order={order}
          onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
        />
      ))}
      {query.hasNextPage && <NextPageButton label="Show more orders" query={query} />}
    </>
  );
}
