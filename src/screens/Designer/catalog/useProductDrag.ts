import type { PlaceableProduct } from '@patiowright/core';
import { useEffect, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { useStableCallback } from '../../../hooks/useStableCallback';
import type { ScreenPoint } from '../../../scene/camera/types';
import { useServices } from '../../../services/ServicesContext';
import { createAddStep } from '../drag/steps';
import type { Workspace } from '../useWorkspace';

export type ProductDragHandlers = {
  onStart: (product: PlaceableProduct, windowPoint: ScreenPoint) => void;
  onMove: (product: PlaceableProduct, windowPoint: ScreenPoint) => void;
  onEnd: (isReleased: boolean) => void;
};

type ProductDrag = {
  draggedProduct: PlaceableProduct | null;
  touchPoint: SharedValue<ScreenPoint>;
  dragHandlers: ProductDragHandlers;
};

export function useProductDrag({ editor, drag, viewRef, elevationRef }: Workspace): ProductDrag {
  const { haptics } = useServices();
  const [draggedProduct, setDraggedProduct] = useState<PlaceableProduct | null>(null);
  const touchPoint = useSharedValue<ScreenPoint>({ x: 0, y: 0 });

  // A gesture that unmounts, as when Android's back button closes the sheet, reports no end.
  useEffect(() => () => drag.endDrag({ isReleased: false }), [drag]);

  const onStart = useStableCallback((product: PlaceableProduct, windowPoint: ScreenPoint) => {
    Keyboard.dismiss();
    haptics.playSelection();
    touchPoint.set(windowPoint);
    setDraggedProduct(product);
  });
  const onMove = useStableCallback((product: PlaceableProduct, windowPoint: ScreenPoint) => {
    touchPoint.set(windowPoint);
    const position =
      elevationRef.current?.findDropPosition(windowPoint, product) ??
      viewRef.current?.findDropPosition(windowPoint, product);
    if (position) {
      drag.updateDrag(createAddStep(editor.spec, product, position));
    } else {
      drag.endDrag({ isReleased: false });
    }
  });
  const onEnd = useStableCallback((isReleased: boolean) => {
    setDraggedProduct(null);
    drag.endDrag({ isReleased });
  });
  const dragHandlers = useMemo(() => ({ onStart, onMove, onEnd }), [onStart, onMove, onEnd]);
  return { draggedProduct, touchPoint, dragHandlers };
}
