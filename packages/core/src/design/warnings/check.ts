import type { Catalog } from '../../catalog';
import type { ItemGeometry } from '../../geometry';
import type { DesignIssue, SuggestedFix } from '../issue';
import type { DesignSpec } from '../schema';
import { createSectionContext, type SectionContext } from '../sectionContext';

export type CheckedItem = ItemGeometry & { context: SectionContext };

/** A design with its geometry, computed once for all checks. */
export type CheckedDesign = { spec: DesignSpec; catalog: Catalog; contexts: SectionContext[]; items: CheckedItem[] };

/** A warning with its unverified fixes, best first. They are listed on demand, because verifying a fix needs none. */
export type Finding = Omit<DesignIssue, 'suggestedFix'> & { listFixes: () => SuggestedFix[] };

export function createCheckedDesign(spec: DesignSpec, catalog: Catalog): CheckedDesign {
  const contexts = spec.sections.map(section => createSectionContext(spec, section, catalog));
  const items = contexts.flatMap(context => context.geometries.map(geometry => ({ ...geometry, context })));
  return { spec, catalog, contexts, items };
}

export function getItemReference({ item, context }: CheckedItem): Pick<DesignIssue, 'sectionId' | 'itemId'> {
  return { sectionId: context.section.id, itemId: item.id };
}
