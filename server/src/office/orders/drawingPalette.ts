import type { DrawingPalette } from '@patiowright/core';

export const DRAWING_PALETTE: DrawingPalette = {
  ink: 'var(--text)',
  paper: 'var(--surface)',
  structure: 'var(--surface-muted)',
  recess: 'var(--border)',
  dimension: 'var(--dimension)',
  note: 'var(--text-secondary)',
};
