import {
  formatProductTitle,
  getProductNoun,
  getSectionTitle,
  type DesignSpec,
  type PlaceableProduct,
} from '@patiowright/core';
import type { SheetHeaderContent } from '../../../components/overlay/SheetHeader';
import type { Selection } from '../useSelection';

type Heading = Pick<SheetHeaderContent, 'title' | 'titleVariant' | 'subtitle'>;

export const DRAG_HEADING: Heading = {
  title: 'Drop it on a section',
  titleVariant: 'heading',
  subtitle: 'Or let go here to cancel',
};

export function getAddHeading(spec: DesignSpec, { section, side }: Selection): Heading {
  const sectionName = getSectionTitle(spec, section).toLowerCase();
  return {
    title: side === 'front' ? `Add to ${sectionName}` : `Add to back of ${sectionName}`,
    subtitle: 'Tap to add, or hold and drag into place',
  };
}

export function getReplaceHeading(product: PlaceableProduct): Heading {
  return { title: `Replace ${getProductNoun(product)}`, subtitle: `Now: ${formatProductTitle(product)}` };
}
