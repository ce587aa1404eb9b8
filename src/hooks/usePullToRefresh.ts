import { useState } from 'react';

type PullToRefresh = { isRefreshing: boolean; startRefresh: () => Promise<void> };

/** Tracks only the refreshes that the user pulls for, so that a background refetch shows no spinner. */
export function usePullToRefresh(onRefresh: (() => unknown) | undefined): PullToRefresh {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const startRefresh = async () => {
    setIsRefreshing(true);
    try {
      await onRefresh?.();
    } finally {
      setIsRefreshing(false);
    }
  };
  return { isRefreshing, startRefresh };
}
