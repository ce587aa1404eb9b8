import { getSectionItemGeometries } from '@patiowright/core';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { FadeOnChange } from '../../../components/FadeOnChange';
import { Column } from '../../../components/Stack';
import { useCatalog } from '../../../hooks/useCatalog';
import { createItemPart } from '../parts';
import { useWorkspace } from '../useWorkspace';
import type { ControlsProps } from '../useWorkspaceControls';
import { SectionProductRow } from './SectionProductRow';

/** The products on both sides of the selected section. */
export function SectionProducts({ controls }: ControlsProps) {
  const { editor, selection } = useWorkspace(controls);
  const { section } = selection;
  const catalog = useCatalog();
  const geometries = getSectionItemGeometries(section, editor.spec.fuelType, catalog);
  const parts = geometries.map(geometry => createItemPart(section, geometry));

  if (parts.length === 0) {
    return (
      <Column justify="center" style={styles.emptyState}>
        <EmptyState
          isInline
          icon="grill-outline"
          tone="neutral"
          title="Nothing on this section yet"
          message="Its products and their prices appear here."
        />
      </Column>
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

const styles = StyleSheet.create({ emptyState: { flexGrow: 1 } });
