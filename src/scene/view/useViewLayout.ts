import { useMemo, useState } from 'react';
import { Dimensions, type LayoutChangeEvent } from 'react-native';
import { getViewport } from '../camera/framing';
import type { Insets, Size, Viewport } from '../camera/types';

type ViewLayout = { size: Size; viewport: Viewport; updateLayout: (event: LayoutChangeEvent) => void };

/** Assumes the size of the window until the first layout. */
export function useViewLayout({ top, right, bottom, left }: Partial<Insets> = {}): ViewLayout {
  const [size, setSize] = useState<Size>(() => Dimensions.get('window'));
  const viewport = useMemo(() => getViewport(size, { top, right, bottom, left }), [size, top, right, bottom, left]);

  function updateLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden screen has no size, and keeps its camera.
    if (layout.width > 0 && layout.height > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  }

  return { size, viewport, updateLayout };
}
