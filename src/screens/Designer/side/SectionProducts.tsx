import { getSectionItemGeometries } from '@patiowright/core';
import { EmptyState } from '../../../components/EmptyState';
import { FadeOnChange } from '../../../components/FadeOnChange';
import { useCatalog } from '../../../hooks/useCatalog';
import { createItemPart } from '../parts';
import type { WorkspaceProps } from '../useWorkspace';
import { SectionProductRow } from './SectionProductRow';

/** The products on both sides of the selected section. */
export function SectionProducts({ workspace: { editor, selection } }: WorkspaceProps) {
  const { section } = selection;
  const catalog = useCatalog();
  const geometries = getSectionItemGeometries(section, editor.spec.fuelType, catalog);
  const parts = geometries.map(geometry => createItemPart(section, geometry));

  if (parts.length === 0) {
    return (
      <EmptyState
        isInline
        icon="grill-outline"
        tone="neutral"
        title="Nothing on this section yet"
        message="Its products and their prices appear here."
      />
    );
  }
  return (
    <FadeOnChange role="radiogroup" aria-label="Products on this section" contentKey={parts.map(({ id }) => id).join()}>
      {parts.map(part => (
        <SectionProductRow
          key={part.id}
          part={part}
          markupPct={editor.markupPct}
          isSelected={part.id === selection.part?.id}
          onPress={() => selection.revealTarget(part.target)}
        />
      ))}
    </FadeOnChange>
  );
}
