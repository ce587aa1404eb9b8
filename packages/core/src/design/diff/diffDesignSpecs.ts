import type { Catalog } from '../../catalog';
import { sumCents } from '../../pricing/arithmetic';
import { buildQuoteLines, calculateLineCents } from '../../pricing';
import { mirrorDesign } from '../commands/designEdits';
import type { DesignSpec } from '../schema';
import type { DesignChange } from './change';
import type { ChangeStep } from './changeStep';
import { listFinishSteps, listFuelSteps } from './finishChanges';
import { listItemSteps } from './itemChanges';
import { listLayoutSteps } from './layoutChanges';
import { listSectionSteps } from './sectionChanges';

/** Lists what changed from `before` to `after`. The price deltas sum to the difference between their quote lines. */
export function diffDesignSpecs(before: DesignSpec, after: DesignSpec, catalog: Catalog): DesignChange[] {
  const mirrorStep: ChangeStep = {
    kind: 'moved',
    title: 'Mirrored',
    detail: 'Left and right swapped',
    applyChange: spec => mirrorDesign(spec, catalog),
  };
  // Mirroring moves every item, and is reported as one change when that is the shorter description.
  const directSteps = listSteps(before, after, catalog);
  const mirroredSteps = [mirrorStep, ...listSteps(mirrorStep.applyChange(before), after, catalog)];
  return priceSteps(before, mirroredSteps.length < directSteps.length ? mirroredSteps : directSteps, catalog);
}

function listSteps(before: DesignSpec, after: DesignSpec, catalog: Catalog): ChangeStep[] {
  return [
    ...listLayoutSteps(before, after),
    ...listSectionSteps(before, after),
    ...listItemSteps(before, after, catalog),
    ...listFinishSteps(before, after, catalog),
    ...listFuelSteps(before, after),
  ];
}

function priceSteps(before: DesignSpec, steps: ChangeStep[], catalog: Catalog): DesignChange[] {
  const changes: DesignChange[] = [];
  let spec = before;
  let priceCents = calculatePriceCents(spec, catalog);
  for (const { applyChange, ...description } of steps) {
    spec = applyChange(spec);
    const priceDeltaCents = calculatePriceCents(spec, catalog) - priceCents;
    priceCents += priceDeltaCents;
    changes.push({ ...description, priceDeltaCents });
  }
  return changes;
}

function calculatePriceCents(spec: DesignSpec, catalog: Catalog): number {
  return sumCents(buildQuoteLines(spec, catalog).map(calculateLineCents));
}
