import type { OrderStatus } from '@patiowright/core';
import { useState } from 'react';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { NoOrdersState } from './NoOrdersState';
import { OrderResults } from './OrderResults';
import { StatusFilter } from './StatusFilter';
import { useOrderList } from './useOrderList';

export function OrdersScreen() {
  const [status, setStatus] = useState<OrderStatus>();
  const list = useOrderList(status);

  if (!status && list.orders?.length === 0) {
    return (
      <Screen header={<TabHeader title="Orders" />} isFullWidth>
        <NoOrdersState />
      </Screen>
    );
  }

  const header = (
    <TabHeader title="Orders">
      <StatusFilter selectedStatus={status} onChange={setStatus} />
    </TabHeader>
  );
  return (
    <Screen header={header} isFullWidth>
      <OrderResults key={status} list={list} onClearFilter={() => setStatus(undefined)} />
    </Screen>
  );
}
