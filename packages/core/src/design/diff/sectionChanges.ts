import isEqual from 'fast-deep-equal';
import { formatInches } from '../../units';
import { replaceSection } from '../commands/edit';
import { getSectionTitle } from '../labels';
import { findSection, getSection } from '../lookup';
import type { DesignSpec, Section } from '../schema';
import type { ChangeDescription, ChangeStep } from './changeStep';

type SectionField = { key: keyof Section; name: string; formatSize?: (section: Section) => string | undefined };
type SectionPair = { before: Section; after: Section; sectionTitle: string };

const SECTION_FIELDS: SectionField[] = [
  { key: 'widthIn', name: 'Width' },
  { key: 'heightIn', name: 'Height' },
  { key: 'depthIn', name: 'Depth' },
  {
    key: 'stepUp',
    name: 'Raised bar',
    formatSize: ({ stepUp }) => stepUp && `${formatInches(stepUp.heightIn)} high, ${formatInches(stepUp.depthIn)} deep`,
  },
  { key: 'overhangIn', name: 'Seating overhang', formatSize: ({ overhangIn }) => `${formatInches(overhangIn)} deep` },
  { key: 'backsplashIn', name: 'Backsplash', formatSize: ({ backsplashIn }) => `${formatInches(backsplashIn)} high` },
  {
    key: 'plunge',
    name: 'Plunge area',
    formatSize: ({ plunge }) =>
      plunge &&
      `${formatInches(plunge.widthIn)} × ${formatInches(plunge.dropIn)}, ${formatInches(plunge.startIn)} from the left`,
  },
];

/** Lists the changed fields of the sections that both designs have. */
export function listSectionSteps(beforeSpec: DesignSpec, afterSpec: DesignSpec): ChangeStep[] {
  return afterSpec.sections.flatMap(after => {
    const before = findSection(beforeSpec, after.id);
    if (!before) {
      return [];
    }
    const sectionTitle = getSectionTitle(afterSpec, after);
    return SECTION_FIELDS.filter(({ key }) => !isEqual(before[key], after[key])).map(field => ({
      ...describeFieldChange(field, { before, after, sectionTitle }),
      sectionId: after.id,
      applyChange: (spec: DesignSpec) =>
        replaceSection(spec, { ...getSection(spec, after.id), [field.key]: after[field.key] }),
    }));
  });
}

function describeFieldChange(field: SectionField, { before, after, sectionTitle }: SectionPair): ChangeDescription {
  const { key, name, formatSize } = field;
  if (!after[key]) {
    return { kind: 'removed', title: `${name} removed`, detail: sectionTitle };
  }
  const detailWithSize = formatSize ? `${sectionTitle}, ${formatSize(after)}` : sectionTitle;
  if (!before[key]) {
    return { kind: 'added', title: name, detail: detailWithSize };
  }
  if (typeof after[key] === 'number') {
    return { kind: 'resized', title: `${name} ${before[key]} → ${after[key]} in`, detail: sectionTitle };
  }
  return { kind: 'changed', title: `${name} changed`, detail: detailWithSize };
}
