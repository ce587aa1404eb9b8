import type { CheckoutOutcome } from '@patiowright/core';
import { EmptyState } from '../../components/EmptyState';
import { RequestErrorState } from '../../components/RequestErrorState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { ScreenProps } from '../../navigation/routes';
import { api } from '../../store/api/api';
import { useAppDispatch } from '../../store/hooks';
import { hasErrorCode } from '../../store/http/requestError';
import { CheckoutPage } from './CheckoutPage';
import { useCheckoutUrl } from './useCheckoutUrl';

export function CheckoutScreen({ navigation, route }: ScreenProps<'Checkout'>) {
  const { orderId } = route.params;
  const dispatch = useAppDispatch();
  const { checkoutUrl, query } = useCheckoutUrl(orderId);

  function returnToOrder(outcome: CheckoutOutcome): void {
    dispatch(api.util.invalidateTags(['Order']));
    navigation.popTo('OrderDetail', { orderId, isCheckoutCompleted: outcome === 'completed' });
  }

  const closeCheckout = () => returnToOrder('cancelled');
  const header = <ScreenHeader title="Pay deposit" subtitle="Secure checkout" onClose={closeCheckout} />;

  if (hasErrorCode(query.error, 'depositNotDue')) {
    return (
      <Screen header={header} background="surface">
        <EmptyState
          icon="credit-card-check-outline"
          tone="neutral"
          title="Nothing to pay"
          message="This deposit is already paid or processing, or the order was canceled."
          action={{ label: 'Back to the order', onPress: closeCheckout }}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header} background="surface">
      {query.error ? <RequestErrorState query={query} /> : <CheckoutPage url={checkoutUrl} onFinish={returnToOrder} />}
    </Screen>
  );
}
