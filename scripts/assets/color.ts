import { clamp } from '@patiowright/core';
import { Color } from 'three';
import type { Vector3 } from '../../src/scene/mesh/vector';

export type LinearColor = Vector3;

export const MAX_BYTE = 255;

export function parseLinearColor(hex: string): LinearColor {
  const color = new Color(hex);
  return [color.r, color.g, color.b];
}

export function createGray(brightness: number): LinearColor {
  return [brightness, brightness, brightness];
}

export function encodeByte(fraction: number): number {
  return Math.round(MAX_BYTE * clamp(fraction));
}

export function encodeSrgbBytes(linearColor: LinearColor): number[] {
  const color = new Color(...linearColor).convertLinearToSRGB();
  return [color.r, color.g, color.b].map(encodeByte);
}
