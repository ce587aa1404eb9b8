import type { FieldError } from '../api';
import type { PlaceableProduct } from '../catalog';
import {
  applyCommand,
  createDesignSpec,
  createItemId,
  SECTION_DEPTH_LIMITS,
  SECTION_HEIGHT_LIMITS,
  SECTION_WIDTH_LIMITS,
  type DesignIssue,
} from '../design';
import { isTopMounted } from '../geometry';
import { formatInches } from '../units';

const MIN_APPLIANCE_WIDTH_IN = 8;
/** A cut-out can exceed its product by a ventilation gap. A larger difference is a typing mistake. */
const MAX_CUTOUT_GAP_IN = 4;

const LARGEST_SECTION_SIZE = {
  widthIn: SECTION_WIDTH_LIMITS.maxIn,
  depthIn: SECTION_DEPTH_LIMITS.maxIn,
  heightIn: SECTION_HEIGHT_LIMITS.maxIn,
};

const AXES = [
  { outerKey: 'widthIn', cutoutKey: 'cutoutWIn' },
  { outerKey: 'depthIn', cutoutKey: 'cutoutDIn' },
  { outerKey: 'heightIn', cutoutKey: 'cutoutHIn' },
] as const;

type Axis = (typeof AXES)[number];

function getMaxCutoutIn(product: PlaceableProduct, { outerKey }: Axis): number {
  // A top-mounted cut-out hangs from the counter, and must end above the floor of the lowest section.
  return outerKey === 'heightIn' && isTopMounted(product)
    ? Math.min(product.heightIn, SECTION_HEIGHT_LIMITS.minIn)
    : product[outerKey] + MAX_CUTOUT_GAP_IN;
}

function findCutoutMessage(product: PlaceableProduct, axis: Axis): string | undefined {
  const cutoutIn = product[axis.cutoutKey];
  if (product.mountType === 'countertop') {
    return cutoutIn === null ? undefined : 'Leave this blank. It stands on the counter.';
  }
  if (cutoutIn === null) {
    const isSurfaceMounted = product.mountType === 'fixture' && AXES.every(({ cutoutKey }) => !product[cutoutKey]);
    return isSurfaceMounted ? undefined : 'Enter the cut-out from the maker’s sheet.';
  }
  const maxCutoutIn = getMaxCutoutIn(product, axis);
  return cutoutIn > maxCutoutIn ? `This product’s cut-out can be up to ${formatInches(maxCutoutIn)}.` : undefined;
}

/** Adds the product to an empty section of the largest size, and returns the refusal that no fix resolves. */
function findPlacementIssue(product: PlaceableProduct): DesignIssue | undefined {
  const defaultSpec = createDesignSpec('island');
  const section = { ...defaultSpec.sections[0], ...LARGEST_SECTION_SIZE };
  const result = applyCommand(
    { ...defaultSpec, sections: [section] },
    { type: 'addItem', sectionId: section.id, itemId: createItemId(defaultSpec), productSku: product.sku },
    { products: [product], colors: [] },
  );
  return result.ok || result.error.suggestedFix ? undefined : result.error;
}

function describePlacementIssue({ mountType, cutoutDIn }: PlaceableProduct, issue: DesignIssue): FieldError {
  switch (issue.code) {
    case 'insufficientHeight':
      return {
        path: mountType === 'underCounter' ? 'cutoutHIn' : 'heightIn',
        message: `That won’t fit under the highest counter, ${formatInches(LARGEST_SECTION_SIZE.heightIn)}.`,
      };
    case 'insufficientDepth':
      return {
        path: cutoutDIn === null ? 'depthIn' : 'cutoutDIn',
        message: `That won’t fit in the deepest section, ${formatInches(LARGEST_SECTION_SIZE.depthIn)}.`,
      };
    default:
      return { path: 'widthIn', message: issue.message };
  }
}

/** Returns the dimensions that keep `product` from being placed or drawn. */
export function listDimensionErrors(product: PlaceableProduct): FieldError[] {
  if (product.mountType !== 'fixture' && product.widthIn < MIN_APPLIANCE_WIDTH_IN) {
    return [{ path: 'widthIn', message: `Enter a width of at least ${formatInches(MIN_APPLIANCE_WIDTH_IN)}.` }];
  }
  const cutoutErrors = AXES.flatMap(axis => {
    const message = findCutoutMessage(product, axis);
    return message ? { path: axis.cutoutKey, message } : [];
  });
  if (cutoutErrors.length > 0) {
    return cutoutErrors;
  }
  const issue = findPlacementIssue(product);
  return issue ? [describePlacementIssue(product, issue)] : [];
}
