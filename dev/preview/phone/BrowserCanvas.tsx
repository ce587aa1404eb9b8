import { Canvas, type RootState } from '@react-three/fiber';
import { useState } from 'react';
import type { GraphicsCanvasProps } from '../../../src/services/graphics';

// The layout size ignores the transforms of screen transitions, as it does on a phone.
const RESIZE_OPTIONS = { offsetSize: true, scroll: false };

/** Replaces a lost context with a new one, as expo-gl does on Android. */
export function BrowserCanvas(props: GraphicsCanvasProps) {
  const [contextIndex, setContextIndex] = useState(0);

  function watchContext({ gl }: RootState): void {
    gl.domElement.addEventListener('webglcontextlost', () => setContextIndex(contextIndex + 1), { once: true });
  }

  return <Canvas key={contextIndex} resize={RESIZE_OPTIONS} onCreated={watchContext} {...props} />;
}
