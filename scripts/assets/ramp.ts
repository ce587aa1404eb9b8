import { MathUtils } from 'three';

/** Eases from 0, where `value` is `start`, to 1, where it is `end`. `end` may be the lower of the two. */
export function applyRamp(value: number, { start, end }: { start: number; end: number }): number {
  return MathUtils.smoothstep(MathUtils.inverseLerp(start, end, value), 0, 1);
}
