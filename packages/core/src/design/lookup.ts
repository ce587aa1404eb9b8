import type { DesignSpec, PlacedItem, Section } from './schema';

export type ItemLocation = { section: Section; item: PlacedItem };

export function findSection(spec: DesignSpec, sectionId: string): Section | undefined {
  return spec.sections.find(section => section.id === sectionId);
}

export function findItem(spec: DesignSpec, itemId: string): ItemLocation | undefined {
  for (const section of spec.sections) {
    const item = section.items.find(candidate => candidate.id === itemId);
    if (item) {
      return { section, item };
    }
  }
  return undefined;
}
