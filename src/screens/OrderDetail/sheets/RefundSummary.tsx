import { DEPOSIT_STATE_LABELS, formatMoney, type Order } from '@patiowright/core';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { KeyValueRow } from '../../../components/KeyValueRow';
import { HeadlineAmount } from '../../../components/quote/HeadlineAmount';
import { DepositNotice } from '../DepositNotice';

/** The payments of a cancelled order. */
export function RefundSummary({ order }: { order: Order }) {
  const { depositState, amounts, balanceRefund } = order;
  const isCharged = depositState !== 'unpaid' && depositState !== 'failed';
  return (
    <>
      <Card isPadded>
        <HeadlineAmount label="Balance owed" cents={amounts.balanceCents} caption="This order was canceled." />
        <Divider />
        {isCharged ? (
          <KeyValueRow label={DEPOSIT_STATE_LABELS[depositState]} value={formatMoney(amounts.depositCents)} />
        ) : (
          <KeyValueRow label="Deposit" value="Not charged" />
        )}
        {balanceRefund && (
          <KeyValueRow
            label={balanceRefund.isRefunded ? 'Balance refunded' : 'Balance to be refunded'}
            value={formatMoney(balanceRefund.amountCents)}
          />
        )}
      </Card>
      <DepositNotice order={order} />
    </>
  );
}
