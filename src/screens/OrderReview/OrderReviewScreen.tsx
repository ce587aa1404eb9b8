import { hasEntitlement, type Order } from '@patiowright/core';
import { useState } from 'react';
import { ListSkeleton } from '../../components/ListSkeleton';
import { OrderPlaceholder } from '../../components/order/OrderPlaceholder';
import { OrdersLockedState } from '../../components/order/OrdersLockedState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useMe } from '../../hooks/useMe';
import type { ScreenProps } from '../../navigation/routes';
import { useGetQuoteQuery } from '../../store/api/quotesApi';
import { OrderForm } from './OrderForm';
import { OrderSuccess } from './OrderSuccess';

const TITLE = 'Review order';

export function OrderReviewScreen({ navigation, route }: ScreenProps<'OrderReview'>) {
  const { plan } = useMe().team;
  const query = useGetQuoteQuery(route.params.quoteId);
  const [submittedOrder, setSubmittedOrder] = useState<Order>();
  const header = <ScreenHeader title={TITLE} onBack={navigation.goBack} />;

  if (submittedOrder) {
    return <OrderSuccess order={submittedOrder} />;
  }
  if (!hasEntitlement(plan, 'orders')) {
    return (
      <Screen header={header}>
        <OrdersLockedState onUpgrade={() => navigation.navigate('Upgrade', { feature: 'orders' })} />
      </Screen>
    );
  }
  if (!query.data) {
    return <OrderPlaceholder title={TITLE} skeleton={<ListSkeleton label="Loading the order" />} query={query} />;
  }
  return (
    <OrderForm
      header={header}
      quote={query.data}
      onQuoteReplaced={quoteId => navigation.setParams({ quoteId })}
      onSubmitted={setSubmittedOrder}
    />
  );
}
