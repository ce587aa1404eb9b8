import { formatMoney, type Order } from '@patiowright/core';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useVoiceOverAnnouncement } from '../../components/useVoiceOverAnnouncement';
import { MAX_SHEET_WIDTH } from '../../constants/layout';
import { useMe } from '../../hooks/useMe';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { SuccessImage } from './SuccessImage';

export function OrderSuccess({ order }: { order: Order }) {
  const navigation = useAppNavigation();
  const { email } = useMe().user;
  const title = `Order ${order.number} is in`;
  useVoiceOverAnnouncement(title);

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
      <ScrollBody>
        <Column gap="medium" justify="center" style={styles.content}>
          <SuccessImage order={order} />
          <Text role="heading" aria-live="polite" variant="display" align="center">
            {title}
          </Text>
          <Text align="center">
            Production starts once the {formatMoney(order.amounts.depositCents)} deposit is paid. We’ll keep you posted
            at every step.
          </Text>
          <Text variant="caption" color="textSecondary" align="center">
            {`A confirmation is on its way to\n${email}`}
          </Text>
        </Column>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignSelf: 'center', width: '100%', maxWidth: MAX_SHEET_WIDTH },
});
