import isEqual from 'fast-deep-equal';
import { getPlaceableProduct, type Catalog } from '../../catalog';
import { getFootprintWidthIn } from '../../geometry';
import type { CommandOfType } from '../commandSchema';
import { createNextSection, fitSectionsToLayout } from '../defaults';
import { MAX_SECTION_COUNT } from '../limits';
import { findSection } from '../lookup';
import type { DesignSpec, Layout, Section } from '../schema';
import { findFinishError, UNKNOWN_SECTION_ERROR } from '../validation/referenceErrors';
import type { Edit } from './edit';

export function addSection(spec: DesignSpec): Edit {
  if (spec.layout !== 'straight') {
    return rejectLayoutEdit(spec, 'Sections can only be added to a straight kitchen.');
  }
  if (spec.sections.length === MAX_SECTION_COUNT) {
    return rejectLayoutEdit(spec, `A straight kitchen can have up to ${MAX_SECTION_COUNT} sections.`);
  }
  return { spec: { ...spec, sections: [...spec.sections, createNextSection(spec.sections)] } };
}

export function removeSection(spec: DesignSpec, sectionId: string): Edit {
  if (!findSection(spec, sectionId)) {
    return { spec, error: UNKNOWN_SECTION_ERROR };
  }
  if (spec.layout !== 'straight') {
    return rejectLayoutEdit(spec, 'Sections can only be removed from a straight kitchen.');
  }
  if (spec.sections.length === 1) {
    return rejectLayoutEdit(spec, 'A kitchen needs at least one section.');
  }
  const remainingSections = spec.sections.filter(section => section.id !== sectionId);
  return { spec: { ...spec, sections: fitSectionsToLayout(remainingSections, spec.layout) } };
}

export function setLayout(spec: DesignSpec, layout: Layout): DesignSpec {
  return layout === spec.layout ? spec : { ...spec, layout, sections: fitSectionsToLayout(spec.sections, layout) };
}

export function setFinishes(spec: DesignSpec, command: CommandOfType<'setFinishes'>, catalog: Catalog): Edit {
  const finishes = {
    countertopId: command.countertopId ?? spec.finishes.countertopId,
    sidingId: command.sidingId ?? spec.finishes.sidingId,
    colorId: command.colorId ?? spec.finishes.colorId,
    trimId: command.trimId ?? spec.finishes.trimId,
  };
  const error = findFinishError(finishes, catalog);
  if (error) {
    return { spec, error };
  }
  return { spec: isEqual(finishes, spec.finishes) ? spec : { ...spec, finishes } };
}

export function mirrorDesign(spec: DesignSpec, catalog: Catalog): DesignSpec {
  const mirroredSections = spec.sections.map(section => mirrorSection(section, catalog)).reverse();
  const sections = fitSectionsToLayout(mirroredSections, spec.layout);
  return isEqual(sections, spec.sections) ? spec : { ...spec, sections };
}

function mirrorSection(section: Section, catalog: Catalog): Section {
  const { widthIn, plunge } = section;
  const items = section.items.map(item => ({
    ...item,
    offsetIn: widthIn - item.offsetIn - getFootprintWidthIn(getPlaceableProduct(catalog, item.productSku)),
  }));
  if (!plunge) {
    return { ...section, items };
  }
  return { ...section, items, plunge: { ...plunge, startIn: widthIn - plunge.startIn - plunge.widthIn } };
}

function rejectLayoutEdit(spec: DesignSpec, message: string): Edit {
  return { spec, error: { code: 'invalidLayout', message } };
}
