import { MAX_SECTION_COUNT } from './limits';
import { listItems } from './lookup';
import type { DesignSpec, Finishes, Layout, Section, StepUp } from './schema';

export const SECTION_COUNT_LIMITS: Record<Layout, { min: number; max: number }> = {
  straight: { min: 1, max: MAX_SECTION_COUNT },
  L: { min: 2, max: 2 },
  U: { min: 3, max: 3 },
  island: { min: 1, max: 1 },
};

export const DEFAULT_STEP_UP: StepUp = { heightIn: 6, depthIn: 6 };
export const DEFAULT_OVERHANG_IN = 15;
export const DEFAULT_BACKSPLASH_IN = 4;

const DEFAULT_SECTION_SIZE = { widthIn: 96, heightIn: 36, depthIn: 30 };

export const DEFAULT_FINISHES: Finishes = {
  countertopId: 'TOP-GRANITE-BLACK',
  sidingId: 'SID-LEDGESTONE',
  colorId: 'natural',
  trimId: 'TRM-MATCHING',
};

export function createDesignSpec(layout: Layout): DesignSpec {
  return {
    schemaVersion: 1,
    layout,
    fuelType: 'naturalGas',
    sections: fitSectionsToLayout([], layout),
    finishes: { ...DEFAULT_FINISHES },
  };
}

/** Keeps as many sections from the left as `layout` allows, adds default ones, and sets `index` and `angleDeg`. */
export function fitSectionsToLayout(sections: Section[], layout: Layout): Section[] {
  const { min, max } = SECTION_COUNT_LIMITS[layout];
  const fittedSections = sections.slice(0, max);
  while (fittedSections.length < min) {
    fittedSections.push(createNextSection(fittedSections));
  }
  return fittedSections.map((section, index) => {
    const angleDeg = getSectionAngleDeg(layout, index);
    return section.index === index && section.angleDeg === angleDeg ? section : { ...section, index, angleDeg };
  });
}

export function getSectionAngleDeg(layout: Layout, sectionIndex: number): Section['angleDeg'] {
  return sectionIndex === 0 || layout === 'straight' ? 0 : 90;
}

export function createNextSection(sections: Section[]): Section {
  return {
    id: createUnusedId('section', sections),
    index: sections.length,
    angleDeg: 0,
    ...DEFAULT_SECTION_SIZE,
    overhangIn: 0,
    backsplashIn: 0,
    items: [],
  };
}

/** Returns the lowest `item-N` that no item of `spec` uses. */
export function createItemId(spec: DesignSpec): string {
  return createUnusedId('item', listItems(spec));
}

function createUnusedId(prefix: string, entities: { id: string }[]): string {
  const usedIds = new Set(entities.map(entity => entity.id));
  let suffix = 1;
  while (usedIds.has(`${prefix}-${suffix}`)) {
    suffix += 1;
  }
  return `${prefix}-${suffix}`;
}
