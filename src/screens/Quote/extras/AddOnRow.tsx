import { formatMoney, MAX_ADD_ON_QUANTITY, type Part } from '@patiowright/core';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../../components/Stack';
import { Stepper } from '../../../components/Stepper';
import { SwitchRow } from '../../../components/SwitchRow';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../constants/layout';
import type { WorkingQuoteProps } from '../useWorkingQuote';

export function AddOnRow({ quote, addOn: { sku, name, priceCents } }: WorkingQuoteProps & { addOn: Part }) {
  const quantity = quote.settings.addOns.find(addOn => addOn.sku === sku)?.qty;
  const setQuantity = (qty: number | null) => quote.editSettings({ addOns: { [sku]: qty } });

  return (
    <View style={styles.addOn}>
      <SwitchRow
        label={name}
        description={formatMoney(priceCents)}
        isOn={quantity !== undefined}
        onChange={isOn => setQuantity(isOn ? 1 : null)}
      />
      {quantity !== undefined && (
        <Row style={styles.quantity}>
          <Text variant="label" color="textSecondary" isFlexible>
            Quantity
          </Text>
          <Stepper
            label={`${name} quantity`}
            value={quantity}
            min={1}
            max={MAX_ADD_ON_QUANTITY}
            isCompact
            onChange={setQuantity}
          />
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  addOn: { paddingHorizontal: SPACING.large, paddingVertical: SPACING.small },
  quantity: { paddingVertical: SPACING.xsmall },
});
