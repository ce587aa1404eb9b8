import { calculateOrderCharges, formatMoney, type DesignPrice } from '@patiowright/core';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { KeyValueRow } from '../../components/KeyValueRow';
import { ChargesCaption } from '../../components/order/ChargesCaption';
import { HeadlineAmount } from '../../components/quote/HeadlineAmount';

export function ChargesCard({ price }: { price: DesignPrice }) {
  const charges = calculateOrderCharges(price);
  const { manufacturerTotalCents, depositCents } = charges;
  const balanceCents = manufacturerTotalCents - depositCents;
  return (
    <Card isPadded>
      <HeadlineAmount label="Deposit due" cents={depositCents} />
      <Divider />
      {balanceCents > 0 && <KeyValueRow label="Balance" note="billed later" value={formatMoney(balanceCents)} />}
      <KeyValueRow label="Manufacturer total" value={formatMoney(manufacturerTotalCents)} />
      <ChargesCaption charges={charges} quoteTotalCents={price.totals.totalCents} />
    </Card>
  );
}
