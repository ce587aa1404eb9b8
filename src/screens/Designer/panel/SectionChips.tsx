import { formatLength, getSectionLabel, getSectionTitle, type Section } from '@patiowright/core';
import { StyleSheet } from 'react-native';
import { Chip } from '../../../components/Chip';
import { HorizontalScroll } from '../../../components/HorizontalScroll';
import { Row } from '../../../components/Stack';
import { SCREEN_PADDING } from '../../../constants/layout';
import { getOppositeSide } from '../parts';
import type { WorkspaceProps } from '../workspace';

const SIDE_LABELS = { front: 'Front', back: 'Back' };

/** The first tap on a section shows it, and a tap on the shown section opens its sheet. */
export function SectionChips({ workspace: { editor, selection, openSheet } }: WorkspaceProps) {
  const { spec, isReadOnly } = editor;

  const renderChip = (section: Section) => {
    const isSelected = section === selection.section;
    const opensSheet = isSelected && !isReadOnly;
    const width = formatLength(section.widthIn);
    return (
      <Chip
        key={section.id}
        role="tab"
        aria-label={`${getSectionTitle(spec, section)}, ${width}`}
        label={getSectionLabel(spec, section)}
        detail={width}
        trailingIcon={opensSheet ? 'tune-variant' : undefined}
        isSelected={isSelected}
        onPress={() =>
          opensSheet
            ? openSheet({ kind: 'section', tab: 'size' })
            : selection.revealTarget({ kind: 'section', sectionId: section.id })
        }
      />
    );
  };

  return (
    <Row style={styles.row}>
      <HorizontalScroll role="tablist" aria-label="Sections" style={styles.chips}>
        {spec.sections.map(renderChip)}
      </HorizontalScroll>
      <Chip
        aria-label={`Show the ${getOppositeSide(selection.side)}`}
        icon="swap-horizontal"
        label={SIDE_LABELS[selection.side]}
        onPress={selection.revealOppositeSide}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SCREEN_PADDING },
  chips: { flexGrow: 1, flexShrink: 1, marginRight: 0 },
});
