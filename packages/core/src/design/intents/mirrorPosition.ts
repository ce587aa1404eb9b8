import { getDistanceFromLeftIn, getFootprintWidthIn } from '../../geometry';
import type { IntentPosition } from './intentSchema';
import type { PlacementSubject } from './offsetRange';

const MIRRORED_AREAS = { left: 'right', center: 'center', right: 'left' } as const;
const MIRRORED_RELATIONS = { leftOf: 'rightOf', alignedWith: 'alignedWith', rightOf: 'leftOf' } as const;

/** Converts a position that is stated from behind the section to the same one as seen from its front. */
export function mirrorPosition(position: IntentPosition, { section, product }: PlacementSubject): IntentPosition {
  switch (position.kind) {
    case 'area':
      return { ...position, area: MIRRORED_AREAS[position.area] };
    case 'relative':
      return { ...position, relation: MIRRORED_RELATIONS[position.relation] };
    case 'offset': {
      const span = { minX: position.offsetIn, maxX: position.offsetIn + getFootprintWidthIn(product) };
      return { ...position, offsetIn: getDistanceFromLeftIn(section, span, 'back') };
    }
  }
}
