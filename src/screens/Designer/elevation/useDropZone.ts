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
        if (y < windowTopRef.current || y > windowTopRef.current + layout.height) {
          return null;
        }
        const { section, side } = layout;
        const widthIn = getFootprintWidthIn(product);
        const centerIn = toSectionX(layout, x + scroller.getScrollX());
        return { sectionId: section.id, side, offsetIn: snapOffset(section, centerIn - widthIn / 2, widthIn) };
      },
    }),
    [layout, scroller],
  );

  return frameRef;
}
