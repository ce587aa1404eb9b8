import { formatMoney, type Order } from '@patiowright/core';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { SUCCESS_MARK_SIZE, SuccessMark } from '../../components/order/SuccessMark';
import { Screen } from '../../components/Screen';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { SPACING } from '../../constants/layout';
import { useMe } from '../../hooks/useMe';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { OrderOutcome } from './OrderOutcome';

export function OrderSuccess({ order }: { order: Order }) {
  const navigation = useAppNavigation();
  const { email } = useMe().user;

  function openOrder(): void {
    navigation.popTo('Tabs', { screen: 'Orders' });
    navigation.navigate('OrderDetail', { orderId: order.id });
  }

  function openCheckout(): void {
    openOrder();
    navigation.navigate('Checkout', { orderId: order.id });
  }

  const footer = (
    <Row>
      <Button label="View order" variant="secondary" isFlexible onPress={openOrder} />
      <Button label="Pay deposit" isFlexible onPress={openCheckout} />
    </Row>
  );
  return (
    <Screen footer={footer}>
      <OrderOutcome
        order={order}
        title={`Order ${order.number} is in`}
        badge={<SuccessMark outlineColor="background" style={styles.successMark} />}
      >
        <Text align="center">
          Production starts once the {formatMoney(order.amounts.depositCents)} deposit is paid. We’ll keep you posted at
          every step.
        </Text>
        <Text variant="caption" color="textSecondary" align="center">
          {`A confirmation is on its way to\n${email}`}
        </Text>
      </OrderOutcome>
    </Screen>
  );
}

// Centers the mark on the picture's lower edge.
const styles = StyleSheet.create({ successMark: { marginTop: -SUCCESS_MARK_SIZE / 2 - SPACING.medium } });
