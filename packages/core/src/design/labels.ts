import type { DesignSpec, FuelType, Layout, Section } from './schema';

export const LAYOUT_LABELS: Record<Layout, string> = {
  straight: 'Straight',
  L: 'L-shaped',
  U: 'U-shaped',
  island: 'Island',
};

export const FUEL_TYPE_LABELS: Record<FuelType, string> = { naturalGas: 'Natural gas', propane: 'Propane' };

/** Returns "Left", "Middle", "Right", "Island", or "Main" for the only section of a straight layout. */
export function getSectionLabel(spec: DesignSpec, section: Section): string {
  if (spec.sections.length === 1) {
    return spec.layout === 'island' ? 'Island' : 'Main';
  }
  if (section.index === 0) {
    return 'Left';
  }
  return section.index === spec.sections.length - 1 ? 'Right' : 'Middle';
}

/** Returns the label as a heading, such as "Left section" or "Island". */
export function getSectionTitle(spec: DesignSpec, section: Section): string {
  const label = getSectionLabel(spec, section);
  return spec.layout === 'island' ? label : `${label} section`;
}

/** Names what stands above the counter at the back of `section`, or returns undefined when nothing does. */
export function getRaisedBackNoun(section: Section): string | undefined {
  if (section.stepUp) {
    return 'raised bar';
  }
  return section.backsplashIn > 0 ? 'backsplash' : undefined;
}
