import type { OrderRecord } from '../../../orders/orderRecords';
import { EmailLink } from '../../../web/EmailAddress';
import { Notice } from '../../../web/Notice';
import { Card } from '../../components/Card';
import { Quotation } from '../../components/Quotation';

export function BuyerCard({ order: { buyer, note, teamId } }: { order: OrderRecord }) {
  return (
    <Card title="Buyer">
      <div>
        <strong>{buyer.teamName}</strong>
        <p>{buyer.name}</p>
        <EmailLink email={buyer.email} />
      </div>
      {note && <Quotation label="Their note" text={note} />}
      {teamId === null && (
        <Notice tone="warning">
          This account was deleted, so updates no longer reach the app. Email or call instead.
        </Notice>
      )}
    </Card>
  );
}
