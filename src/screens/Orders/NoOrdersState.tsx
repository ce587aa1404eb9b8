import { EmptyState } from '../../components/EmptyState';
import { OrdersLockedState } from '../../components/order/OrdersLockedState';
import { getTemplateImage } from '../../constants/images';
import { useFeatureGate } from '../../hooks/useFeatureGate';
import { useAppNavigation } from '../../navigation/useAppNavigation';

/** Only this state depends on the plan: a team that has left Pro still tracks the orders that it placed. */
export function NoOrdersState() {
  const navigation = useAppNavigation();
  const openDesigns = () => navigation.navigate('Tabs', { screen: 'Home' });
  const { isLocked, requestFeature } = useFeatureGate('orders', openDesigns);

  if (isLocked) {
    return <OrdersLockedState onUpgrade={requestFeature} />;
  }
  return (
    <EmptyState
      image={getTemplateImage('courtyard')}
      title="No orders yet"
      message="Submit an order from a design’s quote, then follow it here from deposit to installation."
      action={{ label: 'Go to your designs', onPress: openDesigns }}
    />
  );
}
