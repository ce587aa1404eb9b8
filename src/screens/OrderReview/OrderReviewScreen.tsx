import { hasEntitlement, type Order } from '@patiowright/core';
import { useState } from 'react';
import { OrdersLockedState } from '../../components/order/OrdersLockedState';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { QuoteSkeleton } from '../../components/quote/QuoteSkeleton';
import { Screen } from '../../components/Screen';
import { useMe } from '../../hooks/useMe';
import type { ScreenProps } from '../../navigation/routes';
import { AlreadySubmitted } from './AlreadySubmitted';
import { OrderForm } from './OrderForm';
import { OrderSuccess } from './OrderSuccess';
import { ReviewHeader } from './ReviewHeader';
import { useOrderReview } from './useOrderReview';

export function OrderReviewScreen({ navigation, route }: ScreenProps<'OrderReview'>) {
  const { plan } = useMe().team;
  const { review, query } = useOrderReview(route.params.quoteId);
  const [submittedOrder, setSubmittedOrder] = useState<Order>();

  if (submittedOrder) {
    return <OrderSuccess order={submittedOrder} />;
  }
  if (!hasEntitlement(plan, 'orders')) {
    return (
      <Screen header={<ReviewHeader />}>
        <OrdersLockedState onUpgrade={() => navigation.navigate('Upgrade', { feature: 'orders' })} />
      </Screen>
    );
  }
  if (!review) {
    return (
      <QueryPlaceholder
        header={<ReviewHeader />}
        skeleton={<QuoteSkeleton label="Loading the order" />}
        query={query}
      />
    );
  }
  if (review.activeOrder?.quoteId === review.quote.id) {
    return <AlreadySubmitted order={review.activeOrder} />;
  }
  return (
    <OrderForm
      {...review}
      onQuoteReplaced={quoteId => navigation.setParams({ quoteId })}
      onSubmitted={setSubmittedOrder}
    />
  );
}
