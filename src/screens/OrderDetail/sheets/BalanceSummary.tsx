import { formatMoney, type Order } from '@patiowright/core';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { KeyValueRow } from '../../../components/KeyValueRow';
import { ChargesCaption } from '../../../components/order/ChargesCaption';
import { ProgressBar } from '../../../components/ProgressBar';
import { HeadlineAmount } from '../../../components/quote/HeadlineAmount';
import { Column } from '../../../components/Stack';

export function BalanceSummary({ order: { status, amounts, totalCents, manufacturer } }: { order: Order }) {
  const { manufacturerTotalCents, depositCents, paidCents, balanceCents } = amounts;
  const unpaidDepositCents = status === 'submitted' ? depositCents : 0;
  return (
    <>
      <Card isPadded>
        <Column gap="medium">
          <HeadlineAmount label="Balance owed" cents={balanceCents} />
          <ProgressBar label="Share of the total paid" progress={Math.min(paidCents / manufacturerTotalCents, 1)} />
          <KeyValueRow label="Manufacturer total" value={formatMoney(manufacturerTotalCents)} />
          <KeyValueRow label="Paid so far" value={formatMoney(paidCents)} />
          {unpaidDepositCents > 0 && (
            <KeyValueRow label="Deposit" note="part of the balance" value={formatMoney(unpaidDepositCents)} />
          )}
          <ChargesCaption charges={amounts} quoteTotalCents={totalCents} />
        </Column>
      </Card>
      {balanceCents > unpaidDepositCents && (
        <Banner tone="neutral" message={`${manufacturer.name} bills you directly for what’s left after the deposit.`} />
      )}
    </>
  );
}
