import { calculateOrderCharges, formatMoney, type DesignPrice } from '@patiowright/core';
import { useState } from 'react';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { KeyValueRow } from '../../components/KeyValueRow';
import { ListRow } from '../../components/ListRow';
import { ChargesCaption } from '../../components/order/ChargesCaption';
import { useClientView } from '../../components/quote/useClientView';

/** In Client view, the amounts stay hidden until the contractor asks for them. */
export function ChargesCard({ price }: { price: DesignPrice }) {
  const [isHidden, setIsHidden] = useState(useClientView().isClientView);
  const charges = calculateOrderCharges(price);
  const { manufacturerTotalCents, depositCents } = charges;

  if (isHidden) {
    return (
      <Card>
        <ListRow
          icon="credit-card-outline"
          title="Payment details"
          trailingIcon="chevron-down"
          onPress={() => setIsHidden(false)}
        />
      </Card>
    );
  }
  return (
    <Card isPadded>
      <KeyValueRow label="Manufacturer total" value={formatMoney(manufacturerTotalCents)} />
      <KeyValueRow label="Balance" note="billed later" value={formatMoney(manufacturerTotalCents - depositCents)} />
      <Divider />
      <KeyValueRow label="Deposit due" value={formatMoney(depositCents)} isEmphasized />
      <ChargesCaption charges={charges} quoteTotalCents={price.totals.totalCents} />
    </Card>
  );
}
