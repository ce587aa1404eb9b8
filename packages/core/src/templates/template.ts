import { createNextSection, fitSectionsToLayout } from '../design/defaults';
import type { DesignSpec, PlacedItem, Section } from '../design/schema';

export type DesignTemplate = { id: string; name: string; description: string; spec: DesignSpec };

type ItemDefinition = Pick<PlacedItem, 'productSku' | 'offsetIn'> & Partial<PlacedItem>;
type SectionDefinition = Partial<Omit<Section, 'id' | 'index' | 'angleDeg' | 'items'>> & { items?: ItemDefinition[] };

export type DesignDefinition = Pick<DesignSpec, 'layout' | 'fuelType' | 'finishes'> & { sections: SectionDefinition[] };

/** Fills in the ids, the default section size and the front side. The result is not validated. */
export function defineDesignSpec({ sections: definitions, ...design }: DesignDefinition): DesignSpec {
  const sections: Section[] = [];
  for (const { items = [], ...fields } of definitions) {
    const firstItemNumber = sections.flatMap(section => section.items).length + 1;
    sections.push({
      ...createNextSection(sections),
      ...fields,
      items: items.map((item, index) => ({ id: `item-${firstItemNumber + index}`, sideHint: 'front', ...item })),
    });
  }
  return { schemaVersion: 1, ...design, sections: fitSectionsToLayout(sections, design.layout) };
}
