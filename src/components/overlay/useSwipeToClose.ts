import type BottomSheet from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type RefObject } from 'react';

type SwipeToClose = { sheetRef: RefObject<BottomSheet | null>; requestClose: () => void };

export function useSwipeToClose(onClose: () => void): SwipeToClose {
  const sheetRef = useRef<BottomSheet>(null);
  const [swipeCount, setSwipeCount] = useState(0);

  // A sheet that is still mounted after a swipe was kept open by its owner, for example to confirm discarding edits.
  useEffect(() => {
    if (swipeCount > 0) {
      sheetRef.current?.expand();
    }
  }, [swipeCount]);

  const requestClose = () => {
    onClose();
    setSwipeCount(count => count + 1);
  };
  return { sheetRef, requestClose };
}
