import { getPlaceableProduct, type Catalog } from '../../catalog';
import type { CommandOfType } from '../commandSchema';
import { findSection } from '../lookup';
import type { DesignSpec, PlacedItem, Plunge, Section } from '../schema';
import { UNKNOWN_SECTION_ERROR } from '../validation/referenceErrors';
import { clampLength } from './clampLength';
import { omitField, replaceSection, type Edit } from './edit';

type SectionCommand = CommandOfType<'resizeSection' | 'setStepUp' | 'setOverhang' | 'setBacksplash' | 'setPlunge'>;
type SectionEdit = { section: Section; clampMessage?: string };

export function editSection(spec: DesignSpec, command: SectionCommand, catalog: Catalog): Edit {
  const currentSection = findSection(spec, command.sectionId);
  if (!currentSection) {
    return { spec, error: UNKNOWN_SECTION_ERROR };
  }
  const { section, clampMessage } = createSectionEdit(currentSection, command, catalog);
  return { spec: replaceSection(spec, section), clampMessage };
}

function createSectionEdit(section: Section, command: SectionCommand, catalog: Catalog): SectionEdit {
  switch (command.type) {
    case 'resizeSection':
      return resizeSection(section, command);
    case 'setStepUp':
      return setStepUp(section, command);
    case 'setOverhang':
      return setOverhang(section, command);
    case 'setBacksplash':
      return setBacksplash(section, command);
    case 'setPlunge':
      return setPlunge(section, command, catalog);
  }
}

function resizeSection(section: Section, command: CommandOfType<'resizeSection'>): SectionEdit {
  const width = clampLength('sectionWidth', command.widthIn ?? section.widthIn);
  const height = clampLength('sectionHeight', command.heightIn ?? section.heightIn);
  const depth = clampLength('sectionDepth', command.depthIn ?? section.depthIn);
  return {
    section: { ...section, widthIn: width.lengthIn, heightIn: height.lengthIn, depthIn: depth.lengthIn },
    clampMessage: width.message ?? height.message ?? depth.message,
  };
}

function setStepUp(section: Section, { stepUp }: CommandOfType<'setStepUp'>): SectionEdit {
  if (!stepUp) {
    return { section: omitField(section, 'stepUp') };
  }
  const height = clampLength('stepUpHeight', stepUp.heightIn);
  const depth = clampLength('stepUpDepth', stepUp.depthIn);
  return {
    section: { ...section, stepUp: { heightIn: height.lengthIn, depthIn: depth.lengthIn }, backsplashIn: 0 },
    clampMessage: height.message ?? depth.message,
  };
}

function setOverhang(section: Section, command: CommandOfType<'setOverhang'>): SectionEdit {
  const { lengthIn, message } = clampLength('overhang', command.overhangIn);
  return { section: { ...section, overhangIn: lengthIn }, clampMessage: message };
}

function setBacksplash(section: Section, command: CommandOfType<'setBacksplash'>): SectionEdit {
  const { lengthIn, message } = clampLength('backsplash', command.backsplashIn);
  const baseSection = lengthIn > 0 ? omitField(section, 'stepUp') : section;
  return { section: { ...baseSection, backsplashIn: lengthIn }, clampMessage: message };
}

function setPlunge(section: Section, command: CommandOfType<'setPlunge'>, catalog: Catalog): SectionEdit {
  if (!command.plunge) {
    return { section: omitField(section, 'plunge') };
  }
  const width = clampLength('plungeWidth', command.plunge.widthIn);
  const drop = clampLength('plungeDrop', command.plunge.dropIn);
  const plunge = { startIn: Math.round(command.plunge.startIn), widthIn: width.lengthIn, dropIn: drop.lengthIn };
  return {
    section: { ...section, plunge, items: shiftPlungeItems(section, plunge, catalog) },
    clampMessage: width.message ?? drop.message,
  };
}

/** Moving a plunge area moves its items; resizing it does not. */
function shiftPlungeItems({ plunge, items }: Section, nextPlunge: Plunge, catalog: Catalog): PlacedItem[] {
  if (plunge?.widthIn !== nextPlunge.widthIn) {
    return items;
  }
  const shiftIn = nextPlunge.startIn - plunge.startIn;
  return items.map(item =>
    getPlaceableProduct(catalog, item.productSku).requiresPlunge
      ? { ...item, offsetIn: item.offsetIn + shiftIn }
      : item,
  );
}
