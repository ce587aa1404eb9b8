import type { DesignSpec } from '@patiowright/core';
import { useLayoutEffect, useState } from 'react';
import type { SceneView } from '../three/KitchenScene';

/** What the next frame shows. The camera supplies the pose. */
type SceneFrame = Omit<SceneView, 'pose'> & {
  spec: DesignSpec;
  /** `spec`, or its preview during a drag. */
  visibleSpec: DesignSpec;
  draggedItemId: string | undefined;
};

/**
 * Carries frames into the Canvas without rendering it. The Canvas has its own React root, which would commit new props
 * in a later task, and so draw an edit a frame after the views around it.
 */
export class FrameSource {
  private readonly listeners = new Set<() => void>();

  constructor(private frame: SceneFrame) {}

  getFrame(): SceneFrame {
    return this.frame;
  }

  setFrame(frame: SceneFrame): void {
    this.frame = frame;
    this.listeners.forEach(listener => listener());
  }

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}

export function useFrameSource(frame: SceneFrame): FrameSource {
  const [source] = useState(() => new FrameSource(frame));
  useLayoutEffect(() => source.setFrame(frame));
  return source;
}
