import type { DesignSpec } from '@patiowright/core';
import { screen } from '@testing-library/react-native';
import { FURNISHED_L_SPEC } from '../../dev/sampleDesigns';
import { renderDesigner } from './designer';
import { pressButton } from './interactions';

export async function openDrawings() {
  await pressButton('Plans');
  await screen.findByRole('heading', { name: 'Overall plan' });
}

/** Launches the app for a Pro user and opens the plans of a new design. */
export async function renderDrawings(spec: DesignSpec = FURNISHED_L_SPEC) {
  const rendered = await renderDesigner({ spec }, { plan: 'pro' });
  await openDrawings();
  return rendered;
}
