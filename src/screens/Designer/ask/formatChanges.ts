import { formatCount, formatWholeDollars, type DesignChange } from '@patiowright/core';

export function formatChangeCount(changes: DesignChange[]): string {
  return formatCount(changes.length, 'change');
}

export function formatChange({ title, detail }: DesignChange): string {
  return `${title}, ${detail}`;
}

export function formatPriceDelta(deltaCents: number): string {
  if (deltaCents === 0) {
    return formatWholeDollars(0);
  }
  return `${deltaCents > 0 ? '+' : '−'}${formatWholeDollars(Math.abs(deltaCents))}`;
}
