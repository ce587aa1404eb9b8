import { getProductNoun } from '../../catalog';
import { getCutoutSize, hasHood, type ItemGeometry } from '../../geometry';
import { formatInches } from '../../units';
import { createDeepenStep, createFix, createMoveStep } from '../fixes/fixStep';
import { areCutoutsTooClose, findNearestFreeOffset, hasCutoutSpacing } from '../freeOffsets';
import type { SuggestedFix } from '../issue';
import { getRaisedBackNoun } from '../labels';
import { CUTOUT_SPACING_IN } from '../limits';
import type { SectionContext } from '../sectionContext';
import { getItemReference, type CheckedDesign, type Finding } from './check';

const HOOD_CLEARANCE_IN = 4;

/** Reports a pair of cut-outs once, at the item on the right. */
export function checkCutoutSpacing({ items }: CheckedDesign): Finding[] {
  return items.flatMap(subject => {
    const { item, product, context } = subject;
    const neighbor = context.geometries.find(
      other => other.item.offsetIn < item.offsetIn && areCutoutsTooClose(subject, other),
    );
    if (!neighbor) {
      return [];
    }
    return {
      code: 'insufficientCutoutSpacing',
      message:
        `The ${getProductNoun(product)} needs ${formatInches(CUTOUT_SPACING_IN)} of frame ` +
        `between it and the ${getProductNoun(neighbor.product)} beside it.`,
      ...getItemReference(subject),
      listFixes: () => [...listMoveFixes(subject, context), ...listMoveFixes(neighbor, context)],
    };
  });
}

export function checkHoodClearance({ items }: CheckedDesign): Finding[] {
  return items.flatMap(appliance => {
    const { product, context } = appliance;
    const obstacleNoun = getRaisedBackNoun(context.section);
    const requiredDepthIn = Math.ceil(getCutoutSize(product).depthIn + HOOD_CLEARANCE_IN);
    if (!obstacleNoun || !hasHood(product) || context.section.depthIn >= requiredDepthIn) {
      return [];
    }
    return {
      code: 'insufficientHoodClearance',
      message:
        `The ${getProductNoun(product)} needs ${formatInches(HOOD_CLEARANCE_IN)} behind it ` +
        `for its lid to clear the ${obstacleNoun}.`,
      ...getItemReference(appliance),
      listFixes: () => [createFix([createDeepenStep(context.section, requiredDepthIn)])],
    };
  });
}

function listMoveFixes(subject: ItemGeometry, context: SectionContext): SuggestedFix[] {
  const offsetIn = findNearestFreeOffset(subject, context, moved => hasCutoutSpacing(moved, context));
  return offsetIn === undefined ? [] : [createFix([createMoveStep(context.section, subject, offsetIn)])];
}
