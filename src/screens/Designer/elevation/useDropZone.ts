import { getFootprintWidthIn } from '@patiowright/core';
import { useImperativeHandle, useRef, type RefObject } from 'react';
import type { View } from 'react-native';
import { snapOffset } from '../drag/steps';
import { toSectionX } from './layout';
import type { ElevationContext } from './useDragGesture';

/** Lets a product from the catalog be dropped on the elevation. Attach the returned ref to the elevation's frame. */
export function useDropZone({ workspace, layout, scroller }: ElevationContext): RefObject<View | null> {
  const frameRef = useRef<View>(null);
  const windowTopRef = useRef(0);

  useImperativeHandle(
    workspace.elevationRef,
    () => ({
      findDropPosition({ x, y }, product) {
        // Measured here because the frame moves without a layout event of its own. Fabric calls back synchronously.
        frameRef.current?.measureInWindow((_left, top) => {
          windowTopRef.current = top;
        });
        const { windowX, width, height } = layout.viewport;
        const point = { x: x - windowX, y: y - windowTopRef.current };
        if (point.x < 0 || point.x > width || point.y < 0 || point.y > height) {
          return null;
        }
        const { section, side } = layout;
        const widthIn = getFootprintWidthIn(product);
        const centerIn = toSectionX(layout, point.x + scroller.getScrollX());
        return { sectionId: section.id, side, offsetIn: snapOffset(section, centerIn - widthIn / 2, widthIn) };
      },
    }),
    [layout, scroller],
  );

  return frameRef;
}
