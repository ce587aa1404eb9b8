import type { Catalog } from '../../catalog';
import { findSection } from '../lookup';
import type { DesignSpec, Section } from '../schema';
import { createSectionContext } from '../sectionContext';
import { findItemViolation, findPlungeViolation, type Violation } from './violations';

/** `itemId` is the item that the command names, if it names one. */
type DesignEdit = { before: DesignSpec; after: DesignSpec; itemId: string | undefined };

/** Returns the first violation in what an edit changed, given that `before` is valid. */
export function findEditViolation(edit: DesignEdit, catalog: Catalog): Violation | undefined {
  const { before, after } = edit;
  for (const section of after.sections) {
    const isUnchanged = before.fuelType === after.fuelType && before.sections.includes(section);
    const violation = isUnchanged ? undefined : findSectionViolation(edit, section, catalog);
    if (violation) {
      return violation;
    }
  }
  return undefined;
}

function findSectionViolation(
  { before, after, itemId }: DesignEdit,
  section: Section,
  catalog: Catalog,
): Violation | undefined {
  const context = createSectionContext(after, section, catalog);
  const namedItems = context.geometries.filter(({ item }) => item.id === itemId);
  // An item command affects other items only when it shifts the plunge area.
  const affectsOtherItems = itemId === undefined || findSection(before, section.id)?.plunge !== section.plunge;
  const subjects = affectsOtherItems ? [...namedItems, ...context.geometries] : namedItems;
  for (const subject of subjects) {
    const violation = findItemViolation(subject, context);
    if (violation) {
      return violation;
    }
  }
  return findPlungeViolation(section);
}
