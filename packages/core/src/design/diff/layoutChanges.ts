import { formatLength } from '../../units';
import { getSectionAngleDeg } from '../defaults';
import { getSectionTitle, LAYOUT_LABELS } from '../labels';
import { findSection, listItems } from '../lookup';
import type { DesignSpec, Section } from '../schema';
import type { ChangeStep } from './changeStep';

/** A new layout is one change, which includes the sections that it adds or removes but not their items. */
export function listLayoutSteps(before: DesignSpec, after: DesignSpec): ChangeStep[] {
  const applyLayout = (spec: DesignSpec) =>
    setSections(
      { ...spec, layout: after.layout },
      after.sections.map(section => findSection(spec, section.id) ?? section),
    );
  if (before.layout !== after.layout) {
    const detail = `${LAYOUT_LABELS[before.layout]} → ${LAYOUT_LABELS[after.layout]}`;
    return [{ kind: 'changed', title: 'Layout', detail, applyChange: applyLayout }];
  }
  const steps = [...listAddedSectionSteps(before, after), ...listRemovedSectionSteps(before, after)];
  if (listSharedSectionIds(before, after).join() !== listSharedSectionIds(after, before).join()) {
    steps.push({ kind: 'moved', title: 'Sections', detail: 'In a new order', applyChange: applyLayout });
  }
  return steps;
}

function listAddedSectionSteps(before: DesignSpec, after: DesignSpec): ChangeStep[] {
  return after.sections
    .filter(section => !findSection(before, section.id))
    .map(section => ({
      kind: 'added',
      title: `${getSectionTitle(after, section)} added`,
      detail: `${formatLength(section.widthIn)} wide`,
      sectionId: section.id,
      applyChange: spec => {
        const previousId = after.sections[section.index - 1]?.id;
        const index = spec.sections.findIndex(({ id }) => id === previousId) + 1;
        return setSections(spec, [...spec.sections.slice(0, index), section, ...spec.sections.slice(index)]);
      },
    }));
}

function listRemovedSectionSteps(before: DesignSpec, after: DesignSpec): ChangeStep[] {
  return before.sections
    .filter(section => !findSection(after, section.id))
    .map(section => ({
      kind: 'removed',
      title: `${getSectionTitle(before, section)} removed`,
      detail: `${formatLength(section.widthIn)} wide`,
      sectionId: section.id,
      applyChange: spec =>
        setSections(
          spec,
          spec.sections.filter(({ id }) => id !== section.id),
        ),
    }));
}

function listSharedSectionIds(spec: DesignSpec, otherSpec: DesignSpec): string[] {
  return spec.sections.map(({ id }) => id).filter(id => findSection(otherSpec, id));
}

/** Keeps all items of `spec`, on the first section, so that each is priced by its own change and not by this one. */
function setSections(spec: DesignSpec, sections: Section[]): DesignSpec {
  return {
    ...spec,
    sections: sections.map((section, index) => ({
      ...section,
      index,
      angleDeg: getSectionAngleDeg(spec.layout, index),
      items: index === 0 ? listItems(spec) : [],
    })),
  };
}
