import { canRecordBalance, DEPOSIT_STATE_LABELS, formatMoney, type DepositState } from '@patiowright/core';
import { Fragment } from 'react';
import { getDueManualRefund } from '../../../orders/manualRefund';
import type { OrderRecord } from '../../../orders/orderRecords';
import { isDepositDisputed } from '../../../payments/paymentQueries';
import { ButtonLink } from '../../../web/ButtonLink';
import { Badge, type BadgeTone } from '../../components/Badge';
import { Card } from '../../components/Card';
import { DateText } from '../../components/DateText';
import { buildOrderPath } from '../../paths';
import { listAmountRows } from './amountRows';

const DEPOSIT_TONES: Record<DepositState, BadgeTone> = {
  unpaid: 'warning',
  processing: 'warning',
  failed: 'error',
  paid: 'success',
  refundPending: 'neutral',
  refunded: 'neutral',
  refundFailed: 'error',
};

function PaymentBadge({ order: { status, depositState, payments, amounts } }: { order: OrderRecord }) {
  if (status === 'cancelled' && depositState === 'unpaid') {
    return null;
  }
  if (isDepositDisputed(payments)) {
    return <Badge label="Disputed" tone="error" />;
  }
  if (status !== 'cancelled' && depositState === 'paid' && amounts.balanceCents === 0) {
    return <Badge label="Paid in full" tone="success" />;
  }
  if (depositState === 'refunded' && amounts.paidCents === 0) {
    return <Badge label="Refunded in full" tone="neutral" />;
  }
  return <Badge label={DEPOSIT_STATE_LABELS[depositState]} tone={DEPOSIT_TONES[depositState]} />;
}

export function PaymentCard({ order }: { order: OrderRecord }) {
  const { amounts, balanceReceivedAt, balanceReceivedCents, manualRefundAt } = order;
  const orderPath = buildOrderPath(order.id);
  return (
    <Card title="Payment" accessory={<PaymentBadge order={order} />}>
      <dl className="amounts">
        {listAmountRows(order).map(({ label, amountCents }) => (
          <Fragment key={label}>
            <dt>{label}</dt>
            <dd>{formatMoney(amountCents)}</dd>
          </Fragment>
        ))}
      </dl>
      {order.status === 'submitted' && (
        <p className="caption">Production can start once the {formatMoney(amounts.depositCents)} deposit is paid.</p>
      )}
      {balanceReceivedAt && (
        <p className="caption">
          The {formatMoney(balanceReceivedCents)} balance was recorded as received on{' '}
          <DateText date={balanceReceivedAt} />.
        </p>
      )}
      {manualRefundAt && (
        <p className="caption">
          A manual refund was recorded on <DateText date={manualRefundAt} />.
        </p>
      )}
      {canRecordBalance(order) && <ButtonLink href={`${orderPath}/balance`} label="Record balance" />}
      {getDueManualRefund(order).totalCents > 0 && <ButtonLink href={`${orderPath}/refund`} label="Record refund" />}
    </Card>
  );
}
