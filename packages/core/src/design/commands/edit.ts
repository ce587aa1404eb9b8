import isEqual from 'fast-deep-equal';
import type { DesignIssue } from '../issue';
import type { DesignSpec, PlacedItem, Section } from '../schema';

/** The outcome of a command before its placement is validated. */
export type Edit = {
  spec: DesignSpec;
  clampMessage?: string;
  /** Set when the command cannot be carried out at all. `spec` is then unchanged. */
  error?: DesignIssue;
  /** True when the command searched for a free offset and found none. */
  hasNoFreeOffset?: boolean;
};

/** Returns `spec` itself when `section` equals the section that it replaces. */
export function replaceSection(spec: DesignSpec, section: Section): DesignSpec {
  if (isEqual(spec.sections[section.index], section)) {
    return spec;
  }
  return { ...spec, sections: spec.sections.map(existing => (existing.id === section.id ? section : existing)) };
}

export function upsertItem(section: Section, item: PlacedItem): Section {
  if (!section.items.some(existing => existing.id === item.id)) {
    return { ...section, items: [...section.items, item] };
  }
  return { ...section, items: section.items.map(existing => (existing.id === item.id ? item : existing)) };
}

export function omitItem(section: Section, itemId: string): Section {
  return { ...section, items: section.items.filter(item => item.id !== itemId) };
}

/** An unset field is absent rather than undefined, so that a spec equals its copy from JSON. */
export function omitField<Entity extends object, Key extends keyof Entity>(
  entity: Entity,
  key: Key,
): Omit<Entity, Key> {
  const copy = { ...entity };
  delete copy[key];
  return copy;
}
