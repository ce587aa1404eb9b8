import { getProductNoun } from '../../catalog';
import { getCutoutSize, getRearTopHeightIn, type ItemGeometry } from '../../geometry';
import { formatInches } from '../../units';
import { getPlungeDropIn } from '../fixes/findPlungeSteps';
import { createFix, createWidenStep } from '../fixes/fixStep';
import type { Plunge } from '../schema';
import type { CheckedDesign, Finding } from './check';

const PLUNGE_DROP_TOLERANCE_IN = 1;
const COUNTER_OVERHANG_IN = 15;
const BAR_OVERHANG_IN = 12;
const MIN_BAR_HEIGHT_IN = 42;
const MIN_AISLE_WIDTH_IN = 42;

export function checkPlungeContents({ contexts }: CheckedDesign): Finding[] {
  return contexts.flatMap(({ section: { id: sectionId, plunge }, geometries }) => {
    if (!plunge) {
      return [];
    }
    const grills = geometries.filter(({ product }) => product.requiresPlunge);
    if (grills.length > 0) {
      return grills.flatMap(grill => checkPlungeDrop(sectionId, plunge, grill));
    }
    return {
      code: 'emptyPlunge',
      message: 'The plunge area has no grill in it.',
      sectionId,
      listFixes: () => [{ label: 'Remove it', commands: [{ type: 'setPlunge', sectionId, plunge: null }] }],
    };
  });
}

function checkPlungeDrop(sectionId: string, plunge: Plunge, { item, product }: ItemGeometry): Finding[] {
  const cutoutHeightIn = getCutoutSize(product).heightIn;
  if (Math.abs(plunge.dropIn - cutoutHeightIn) < PLUNGE_DROP_TOLERANCE_IN) {
    return [];
  }
  const dropIn = getPlungeDropIn(product);
  return [
    {
      code: 'plungeDropMismatch',
      message:
        `The plunge area drops ${formatInches(plunge.dropIn)}, ` +
        `but the ${getProductNoun(product)}'s cut-out is ${formatInches(cutoutHeightIn)} high.`,
      sectionId,
      itemId: item.id,
      listFixes: () => [
        {
          label: `Set drop to ${formatInches(dropIn)}`,
          commands: [{ type: 'setPlunge', sectionId, plunge: { ...plunge, dropIn } }],
        },
      ],
    },
  ];
}

export function checkSeatingOverhangs({ spec }: CheckedDesign): Finding[] {
  return spec.sections.flatMap(section => {
    const overhangIn = getRearTopHeightIn(section) >= MIN_BAR_HEIGHT_IN ? BAR_OVERHANG_IN : COUNTER_OVERHANG_IN;
    if (section.overhangIn === 0 || section.overhangIn >= overhangIn) {
      return [];
    }
    return {
      code: 'insufficientOverhang',
      message: `Seating at this height needs a ${formatInches(overhangIn)} overhang for knee room.`,
      sectionId: section.id,
      listFixes: () => [
        {
          label: `Extend to ${formatInches(overhangIn)}`,
          commands: [{ type: 'setOverhang', sectionId: section.id, overhangIn }],
        },
      ],
    };
  });
}

export function checkAisleWidth({ spec }: CheckedDesign): Finding[] {
  const [, middleSection] = spec.sections;
  if (spec.layout !== 'U' || middleSection.widthIn >= MIN_AISLE_WIDTH_IN) {
    return [];
  }
  return [
    {
      code: 'narrowAisle',
      message: `The aisle is ${formatInches(middleSection.widthIn)} wide. A cook needs ${formatInches(MIN_AISLE_WIDTH_IN)}.`,
      sectionId: middleSection.id,
      listFixes: () => [createFix([createWidenStep(middleSection, MIN_AISLE_WIDTH_IN)])],
    },
  ];
}
