import {
  containsSpan,
  COUNTERTOP_THICKNESS_IN,
  getCutoutSize,
  getPlungeBox,
  getUsableSpan,
  hasRaisedBack,
  isTopMounted,
  overlapsInDepth,
  overlapsInHeight,
  overlapsInWidth,
  type ItemGeometry,
} from '../../geometry';
import { DEPTH_CLEARANCE_IN } from '../limits';
import type { Section } from '../schema';
import type { SectionContext } from '../sectionContext';

/** A broken placement rule, with the data that its message and its fix need. */
export type Violation = { section: Section } & (
  | { kind: 'insufficientHeight' | 'insufficientDepth'; subject: ItemGeometry; requiredIn: number }
  | { kind: 'sideBlocked' | 'plungeRequired' | 'itemOutOfBounds' | 'insufficientSpace'; subject: ItemGeometry }
  | { kind: 'itemOverlap'; subject: ItemGeometry; blocker: ItemGeometry }
  | { kind: 'plungeOverlap'; subject: ItemGeometry }
  | { kind: 'plungeOutOfBounds' }
);

export function findItemViolation(subject: ItemGeometry, context: SectionContext): Violation | undefined {
  return findMountingViolation(subject, context.section) ?? findPositionViolation(subject, context);
}

export function findPlungeViolation(section: Section): Violation | undefined {
  const plungeBox = getPlungeBox(section);
  const isOutOfBounds = plungeBox && !containsSpan(getUsableSpan(section), plungeBox);
  return isOutOfBounds ? { kind: 'plungeOutOfBounds', section } : undefined;
}

/** Checks the rules that another offset can satisfy. */
export function findPositionViolation(subject: ItemGeometry, context: SectionContext): Violation | undefined {
  const { section, geometries } = context;
  const { item, product, occupiedBox } = subject;
  const plungeBox = getPlungeBox(section);
  if (product.requiresPlunge && !(plungeBox && containsSpan(plungeBox, occupiedBox))) {
    return { kind: 'plungeRequired', section, subject };
  }
  if (!containsSpan(getUsableSpan(section), occupiedBox)) {
    return { kind: 'itemOutOfBounds', section, subject };
  }
  const blocker = geometries.find(
    other =>
      overlapsInWidth(occupiedBox, other.occupiedBox) && other.item.id !== item.id && !canShareWidth(subject, other),
  );
  if (blocker) {
    return { kind: 'itemOverlap', section, subject, blocker };
  }
  if (
    !product.requiresPlunge &&
    plungeBox &&
    overlapsInWidth(occupiedBox, plungeBox) &&
    !clearsPlunge(subject, section)
  ) {
    return { kind: 'plungeOverlap', section, subject };
  }
  return undefined;
}

/** True when one item can stand above or behind the other. */
export function canShareWidth(first: ItemGeometry, second: ItemGeometry): boolean {
  if (isTopMounted(first.product) && isTopMounted(second.product)) {
    return false;
  }
  return (
    !overlapsInHeight(first.occupiedBox, second.occupiedBox) || !overlapsInDepth(first.occupiedBox, second.occupiedBox)
  );
}

/** True when the item ends at or below the plunge floor. */
export function clearsPlunge({ product, occupiedBox }: ItemGeometry, section: Section): boolean {
  const plungeBox = getPlungeBox(section);
  return !plungeBox || (!isTopMounted(product) && !overlapsInHeight(occupiedBox, plungeBox));
}

function findMountingViolation(subject: ItemGeometry, section: Section): Violation | undefined {
  const { item, product, occupiedBox } = subject;
  if (product.mountType === 'slideIn' && item.sideHint === 'back' && hasRaisedBack(section)) {
    return { kind: 'sideBlocked', section, subject };
  }
  const requiredHeightIn = Math.ceil(occupiedBox.maxY + COUNTERTOP_THICKNESS_IN);
  if (!isTopMounted(product) && requiredHeightIn > section.heightIn) {
    return { kind: 'insufficientHeight', section, subject, requiredIn: requiredHeightIn };
  }
  const requiredDepthIn = Math.ceil(
    product.mountType === 'countertop' ? product.depthIn : getCutoutSize(product).depthIn + DEPTH_CLEARANCE_IN,
  );
  if (requiredDepthIn > section.depthIn) {
    return { kind: 'insufficientDepth', section, subject, requiredIn: requiredDepthIn };
  }
  return undefined;
}
