import type { PlaceableProduct } from '@patiowright/core';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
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

  const dragHandlers: ProductDragHandlers = {
    onStart(product, windowPoint) {
      Keyboard.dismiss();
      haptics.playSelection();
      touchPoint.set(windowPoint);
      setDraggedProduct(product);
    },
    onMove(product, windowPoint) {
      touchPoint.set(windowPoint);
      const position =
        elevationRef.current?.findDropPosition(windowPoint, product) ??
        viewRef.current?.findDropPosition(windowPoint, product);
      if (position) {
        drag.updateDrag(createAddStep(editor.spec, product, position));
      } else {
        drag.endDrag({ isReleased: false });
      }
    },
    onEnd(isReleased) {
      setDraggedProduct(null);
      drag.endDrag({ isReleased });
    },
  };
  return { draggedProduct, touchPoint, dragHandlers };
}
