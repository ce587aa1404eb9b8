import type { Catalog } from '../catalog';
import { getSectionItemGeometries, type ItemGeometry, type SectionEnvironment } from '../geometry';
import type { DesignSpec, Section } from './schema';

/** A section with the geometry of its items, computed once for all the rules that read it. */
export type SectionContext = SectionEnvironment & { geometries: ItemGeometry[] };

export function createSectionContext({ fuelType }: DesignSpec, section: Section, catalog: Catalog): SectionContext {
  return { section, fuelType, geometries: getSectionItemGeometries(section, fuelType, catalog) };
}
