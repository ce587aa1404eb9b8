import type { Order } from '@patiowright/core';
import { useState } from 'react';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { DocumentsSheet } from './sheets/DocumentsSheet';
import { PaymentsSheet } from './sheets/PaymentsSheet';
import { ShippingSheet } from './sheets/ShippingSheet';

type SheetName = 'shipping' | 'documents' | 'payments';

/** The payments reveal the contractor's cost, so their row shows no amount until it is opened. */
export function OrderInformation({ order }: { order: Order }) {
  const [openSheet, setOpenSheet] = useState<SheetName>();
  const sheetProps = { order, onClose: () => setOpenSheet(undefined) };
  return (
    <>
      <ListGroup>
        <ListRow
          icon="map-marker-outline"
          title={order.shippingAddress.address}
          aria-label={`Shipping to ${order.shippingAddress.address}`}
          onPress={() => setOpenSheet('shipping')}
        />
        <ListRow icon="file-document-outline" title="Quote and plans" onPress={() => setOpenSheet('documents')} />
        <ListRow icon="credit-card-outline" title="Payments and balance" onPress={() => setOpenSheet('payments')} />
      </ListGroup>
      <ShippingSheet {...sheetProps} isOpen={openSheet === 'shipping'} />
      <DocumentsSheet {...sheetProps} isOpen={openSheet === 'documents'} />
      <PaymentsSheet {...sheetProps} isOpen={openSheet === 'payments'} />
    </>
  );
}
