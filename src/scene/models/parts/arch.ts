import { sampleArc } from '../../mesh/profile';
import type { Vector2 } from '../../mesh/vector';

const SEGMENT_COUNT = 12;

/** The upper half of an ellipse that is centered on x = 0. */
export type Arch = { bottom: number; widthIn: number; heightIn: number };

/** Returns the [x, y] outline of `arch`, moved outward by `offsetIn`. */
export function createArchOutline({ bottom, widthIn, heightIn }: Arch, offsetIn = 0): Vector2[] {
  return sampleArc({
    center: [0, bottom],
    radiiIn: [widthIn / 2 + offsetIn, heightIn + offsetIn],
    startDeg: 0,
    endDeg: 180,
    segmentCount: SEGMENT_COUNT,
  });
}

/** Returns the [x, y] outline of the band between two offsets of `arch`. */
export function createArchBand(arch: Arch, band: { innerOffsetIn: number; outerOffsetIn: number }): Vector2[] {
  return [...createArchOutline(arch, band.outerOffsetIn), ...createArchOutline(arch, band.innerOffsetIn).reverse()];
}
