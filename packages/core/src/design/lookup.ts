import type { DesignSpec, PlacedItem, Section } from './schema';

export type ItemLocation = { section: Section; item: PlacedItem };

export function findSection(spec: DesignSpec, sectionId: string): Section | undefined {
  return spec.sections.find(section => section.id === sectionId);
}

export function getSection(spec: DesignSpec, sectionId: string): Section {
  const section = findSection(spec, sectionId);
  if (!section) {
    throw new RangeError(`sectionId must name a section of the design, received ${sectionId}`);
  }
  return section;
}

export function listItems(spec: DesignSpec): PlacedItem[] {
  return spec.sections.flatMap(section => section.items);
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
