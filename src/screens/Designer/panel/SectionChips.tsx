import { formatLength, getSectionLabel, getSectionTitle, MAX_SECTION_COUNT, type Section } from '@patiowright/core';
import { StyleSheet } from 'react-native';
import { Chip } from '../../../components/Chip';
import { HorizontalScroll } from '../../../components/HorizontalScroll';
import { Row } from '../../../components/Stack';
import { SCREEN_PADDING } from '../../../constants/layout';
import { getOppositeSide } from '../parts';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import type { WorkspaceProps } from '../useWorkspace';

const SIDE_LABELS = { front: 'Front', back: 'Back' };

/** The first tap on a section shows it, and a tap on the shown section opens its sheet. */
export function SectionChips({ workspace: { editor, selection, openSheet } }: WorkspaceProps) {
  const { spec, isReadOnly } = editor;
  const isNarrow = useIsNarrowWindow();
  const isCompact = spec.sections.length === MAX_SECTION_COUNT;

  const renderChip = (section: Section) => {
    const isSelected = section === selection.section;
    const canOpenSheet = isSelected && !isReadOnly;
    const width = formatLength(section.widthIn);
    const isWidthShown = !isCompact || (isSelected && !isNarrow);
    return (
      <Chip
        key={section.id}
        role="tab"
        aria-label={`${getSectionTitle(spec, section)}, ${width}`}
        label={getSectionLabel(spec, section)}
        detail={isWidthShown ? width : undefined}
        trailingIcon={canOpenSheet && !isCompact ? 'tune-variant' : undefined}
        isSelected={isSelected}
        onPress={() =>
          canOpenSheet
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
        icon={isCompact && isNarrow ? undefined : 'swap-horizontal'}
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
