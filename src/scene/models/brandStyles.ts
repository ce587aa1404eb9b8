import type { PlaceableProduct } from '@patiowright/core';
import type { SwatchId } from '../mesh/swatches';

export type BrandStyle = {
  hoodShape: 'barrel' | 'rounded' | 'squared';
  hoodEndSwatchId: SwatchId;
  knobBezelSwatchId: SwatchId;
  enamelSwatchId: SwatchId;
};

const DEFAULT_STYLE: BrandStyle = {
  hoodShape: 'rounded',
  hoodEndSwatchId: 'darkSteel',
  knobBezelSwatchId: 'matteBlack',
  enamelSwatchId: 'blackEnamel',
};

const STYLES_BY_BRAND: Record<string, Partial<BrandStyle>> = {
  Alfresco: { hoodShape: 'squared' },
  'Big Green Egg': { enamelSwatchId: 'greenEnamel' },
  Bull: { hoodShape: 'barrel' },
  Coyote: { hoodShape: 'barrel' },
  DCS: { hoodShape: 'squared', knobBezelSwatchId: 'flame' },
  'Fire Magic': { knobBezelSwatchId: 'blueLight' },
  'Kamado Joe': { enamelSwatchId: 'redEnamel' },
  Lynx: { hoodShape: 'squared', knobBezelSwatchId: 'blueLight' },
  Napoleon: { hoodShape: 'barrel', hoodEndSwatchId: 'castIron', knobBezelSwatchId: 'blueLight' },
  'Twin Eagles': { hoodShape: 'squared', knobBezelSwatchId: 'blueLight' },
};

export function getBrandStyle({ brand }: PlaceableProduct): BrandStyle {
  return { ...DEFAULT_STYLE, ...STYLES_BY_BRAND[brand] };
}
