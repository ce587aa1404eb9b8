import { findPlaceableProduct, type Catalog } from '../../catalog';
import { getSectionAngleDeg, SECTION_COUNT_LIMITS } from '../defaults';
import type { DesignIssue } from '../issue';
import { listItems } from '../lookup';
import { designSpecSchema, type DesignSpec, type Section } from '../schema';
import { createSectionContext, type SectionContext } from '../sectionContext';
import { describeViolation } from './describeViolation';
import { DUPLICATE_ID_ERROR, findFinishError, UNKNOWN_PRODUCT_ERROR } from './referenceErrors';
import { findItemViolation, findPlungeViolation } from './violations';

/** Returns every reason that `spec` cannot be built. Placement is checked once the structure is valid. */
export function validateDesignSpec(spec: DesignSpec, catalog: Catalog): DesignIssue[] {
  if (!designSpecSchema.safeParse(spec).success) {
    return [{ code: 'invalidSpec', message: 'This design has a size or a setting that is not supported.' }];
  }
  const structureErrors = [
    findLayoutError(spec),
    findDuplicateIdError(spec),
    findFinishError(spec.finishes, catalog),
    ...spec.sections.map(findRaisedBackError),
    ...spec.sections.flatMap(section => listUnknownProductErrors(section, catalog)),
  ].filter(error => error !== undefined);
  if (structureErrors.length > 0) {
    return structureErrors;
  }
  return spec.sections.flatMap(section => listPlacementErrors(createSectionContext(spec, section, catalog)));
}

function findLayoutError({ layout, sections }: DesignSpec): DesignIssue | undefined {
  const { min, max } = SECTION_COUNT_LIMITS[layout];
  const matchesLayout =
    sections.length >= min &&
    sections.length <= max &&
    sections.every(
      (section, index) => section.index === index && section.angleDeg === getSectionAngleDeg(layout, index),
    );
  return matchesLayout ? undefined : { code: 'invalidLayout', message: 'These sections don’t match the layout.' };
}

function findDuplicateIdError(spec: DesignSpec): DesignIssue | undefined {
  return hasUniqueIds(spec.sections) && hasUniqueIds(listItems(spec)) ? undefined : DUPLICATE_ID_ERROR;
}

function hasUniqueIds(entities: { id: string }[]): boolean {
  return new Set(entities.map(entity => entity.id)).size === entities.length;
}

function findRaisedBackError(section: Section): DesignIssue | undefined {
  if (!section.stepUp || section.backsplashIn === 0) {
    return undefined;
  }
  return {
    code: 'invalidSpec',
    message: 'A section can’t have both a raised bar and a backsplash.',
    sectionId: section.id,
  };
}

function listUnknownProductErrors(section: Section, catalog: Catalog): DesignIssue[] {
  return section.items
    .filter(item => !findPlaceableProduct(catalog, item.productSku))
    .map(item => ({ ...UNKNOWN_PRODUCT_ERROR, sectionId: section.id, itemId: item.id }));
}

function listPlacementErrors(context: SectionContext): DesignIssue[] {
  return [
    ...context.geometries.map(subject => findItemViolation(subject, context)),
    findPlungeViolation(context.section),
  ]
    .filter(violation => violation !== undefined)
    .map(violation => describeViolation(violation));
}
