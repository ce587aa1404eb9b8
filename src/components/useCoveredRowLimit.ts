import { useFocusEffect } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useState, type RefObject } from 'react';

/** Beyond the last visible row, so that the scroll position stays valid and a short list can still grow. */
const SPARE_ROW_COUNT = 12;

/**
 * Returns how many rows a list keeps while another screen covers it, or null while its screen is focused.
 * A hidden screen's rows measure zero, so FlashList would otherwise mount all of them to fill its window.
 */
export function useCoveredRowLimit<Item>(listRef: RefObject<FlashListRef<Item> | null>): number | null {
  const [rowLimit, setRowLimit] = useState<number | null>(null);
  useFocusEffect(
    useCallback(() => {
      setRowLimit(null);
      return () => setRowLimit((listRef.current?.computeVisibleIndices().endIndex ?? 0) + SPARE_ROW_COUNT);
    }, [listRef]),
  );
  return rowLimit;
}
