import { formatLineQuantity, formatMoney } from '@patiowright/core';
import { describeModel } from '../../../documents/describeModel';
import type { OrderRecord } from '../../../orders/orderRecords';
import { Card } from '../../components/Card';
import { Table } from '../../components/Table';

/** Lists catalog prices only. The markup and the custom lines are between the contractor and the client. */
export function PartsCard({ order: { snapshot, amounts } }: { order: OrderRecord }) {
  const lines = snapshot.price.lines.filter(line => !line.custom);
  return (
    <Card title="Parts">
      <Table label="Parts" className="inset-table parts-table" columns={['Part']} figureColumns={['Qty', 'Amount']}>
        {lines.map(line => (
          <tr key={line.id}>
            <td>
              {line.description}
              <p className="caption">{describeModel(line, snapshot)}</p>
              {line.isCustomerSupplied && <p className="caption">Supplied by the customer, not shipped</p>}
            </td>
            <td className="figure secondary">{formatLineQuantity(line)}</td>
            <td className="figure">{formatMoney(line.costCents)}</td>
          </tr>
        ))}
        <tr>
          <th scope="row" colSpan={2}>
            Manufacturer total
          </th>
          <td className="figure">
            <strong>{formatMoney(amounts.manufacturerTotalCents)}</strong>
          </td>
        </tr>
      </Table>
    </Card>
  );
}
