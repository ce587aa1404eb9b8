import { formatMoney, formatShipDate, isAwaitingShipment } from '@patiowright/core';
import type { OrderRecord } from '../../orders/orderRecords';
import { DateText } from '../components/DateText';
import { Table } from '../components/Table';
import { buildOrderPath } from '../paths';
import { OrderStatusBadge } from './OrderStatusBadge';
import { OrderThumbnail } from './OrderThumbnail';
import { listPaymentProblems } from './paymentProblems';

function StatusDetail({ order }: { order: OrderRecord }) {
  const [problem] = listPaymentProblems(order);
  if (problem) {
    return <p className="field-error">{problem.title}</p>;
  }
  if (order.estimatedShipDate && isAwaitingShipment(order.status)) {
    return <p className="caption">Ships {formatShipDate(order.estimatedShipDate)}</p>;
  }
  return null;
}

function OrderRow({ order }: { order: OrderRecord }) {
  const { manufacturerTotalCents, balanceCents } = order.amounts;
  return (
    <tr>
      <td>
        <div className="summary">
          <OrderThumbnail order={order} />
          <div>
            <a className="row-link truncated" href={buildOrderPath(order.id)}>
              {order.snapshot.designName}
            </a>
            <p className="caption">
              Order {order.number} · <DateText date={order.createdAt} />
            </p>
          </div>
        </div>
      </td>
      <td>
        <p className="truncated">{order.buyer.teamName}</p>
        <p className="caption">{order.shippingAddress.address}</p>
      </td>
      <td>
        <OrderStatusBadge status={order.status} />
        <StatusDetail order={order} />
      </td>
      <td className="figure">
        <strong>{formatMoney(manufacturerTotalCents)}</strong>
        {order.status !== 'cancelled' && (
          <p className="caption">{balanceCents > 0 ? `${formatMoney(balanceCents)} due` : 'Paid in full'}</p>
        )}
      </td>
    </tr>
  );
}

export function OrderTable({ orders }: { orders: OrderRecord[] }) {
  return (
    <div className="card table-card">
      <Table label="Orders" className="order-table" columns={['Order', 'Buyer', 'Status']} figureColumns={['Total']}>
        {orders.map(order => (
          <OrderRow key={order.id} order={order} />
        ))}
      </Table>
    </div>
  );
}
