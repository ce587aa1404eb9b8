import { calculateOrderCharges, formatMoney, type DesignPrice } from '@patiowright/core';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { KeyValueRow } from '../../components/KeyValueRow';
import { ChargesCaption } from '../../components/order/ChargesCaption';

export function ChargesCard({ price }: { price: DesignPrice }) {
  const charges = calculateOrderCharges(price);
  const { manufacturerTotalCents, depositCents } = charges;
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
