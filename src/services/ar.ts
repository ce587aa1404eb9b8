import type { Catalog, DesignSpec, Point3 } from '@patiowright/core';
import type { ComponentType } from 'react';

/** What one camera frame sees. Positions are in meters from where the session started, with +y up. */
export type ArFrame = {
  cameraPosition: Point3;
  cameraDirection: Point3;
  /** The ground at the center of the view, or null when none is detected there. */
  groundPosition: Point3 | null;
};

/** It has no scale, because the kitchen is always at full size. */
export type ArPlacement = {
  /** The center of the kitchen's footprint, on the ground. */
  position: Point3;
  /** Counterclockwise from above. At 0 the front faces +z. */
  yawDeg: number;
};

export type ArViewProps = {
  spec: DesignSpec;
  catalog: Catalog;
  /** Null hides the kitchen. */
  placement: ArPlacement | null;
  onFrame: (frame: ArFrame) => void;
  onTrackingChange: (isTracking: boolean) => void;
};

export type Ar = {
  checkSupport: () => Promise<boolean>;
  /** Shows the camera and the kitchen, filling its parent. It needs the camera permission and handles no touches. */
  CameraView: ComponentType<ArViewProps>;
};
