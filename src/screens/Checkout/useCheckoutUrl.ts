import { useState } from 'react';
import { useGetCheckoutQuery } from '../../store/api/ordersApi';
import type { QueryState } from '../../store/api/queryState';

export function useCheckoutUrl(orderId: string): { checkoutUrl: string | undefined; query: QueryState } {
  const [isPageOpen, setIsPageOpen] = useState(false);
  // A refetch that failed on the way back from a banking app would replace the page in the middle of a payment.
  const query = useGetCheckoutQuery(orderId, { refetchOnFocus: false, refetchOnReconnect: !isPageOpen });
  if (query.isSuccess && !isPageOpen) {
    setIsPageOpen(true);
  }
  return { checkoutUrl: query.currentData?.checkoutUrl, query };
}
