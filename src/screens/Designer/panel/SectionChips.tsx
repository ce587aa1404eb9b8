import { formatLength, getSectionLabel, getSectionTitle, MAX_SECTION_COUNT, type DesignSpec } from '@patiowright/core';
import isEqual from 'fast-deep-equal';
import { StyleSheet } from 'react-native';
import { Chip } from '../../../components/Chip';
import { HorizontalScroll } from '../../../components/HorizontalScroll';
import { Row } from '../../../components/Stack';
import { SCREEN_PADDING } from '../../../constants/layout';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import { selectWorkingSpec } from '../../../store/designs/designSelectors';
import { useAppSelector } from '../../../store/hooks';
import { getOppositeSide } from '../parts';
import type { ControlsProps } from '../useWorkspaceControls';

type SectionChip = { sectionId: string; title: string; label: string; width: string };

const SIDE_LABELS = { front: 'Front', back: 'Back' };

/** The first tap on a section shows it, and a tap on the shown section opens its sheet. */
export function SectionChips({ controls: { editor, selection, sheetHeight, openSheet } }: ControlsProps) {
  const { designId, isReadOnly } = editor;
  const chips = useAppSelector(
    state => listSectionChips(selectWorkingSpec(state, designId)),
    (previousChips, nextChips) => sheetHeight > 0 || isEqual(previousChips, nextChips),
  );
  const isNarrow = useIsNarrowWindow();
  const isCompact = chips.length === MAX_SECTION_COUNT;

  const renderChip = ({ sectionId, title, label, width }: SectionChip) => {
    const isSelected = sectionId === selection.sectionId;
    const canOpenSheet = isSelected && !isReadOnly;
    const isWidthShown = !isCompact || (isSelected && !isNarrow);
    return (
      <Chip
        key={sectionId}
        role="tab"
        aria-label={`${title}, ${width}`}
        label={label}
        detail={isWidthShown ? width : undefined}
        trailingIcon={canOpenSheet && !isCompact ? 'tune-variant' : undefined}
        isSelected={isSelected}
        onPress={() =>
          canOpenSheet
            ? openSheet({ kind: 'section', tab: 'size' })
            : selection.revealTarget({ kind: 'section', sectionId })
        }
      />
    );
  };

  return (
    <Row style={styles.row}>
      <HorizontalScroll role="tablist" aria-label="Sections" style={styles.chips}>
        {chips.map(renderChip)}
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

function listSectionChips(spec: DesignSpec): SectionChip[] {
  return spec.sections.map(section => ({
    sectionId: section.id,
    title: getSectionTitle(spec, section),
    label: getSectionLabel(spec, section),
    width: formatLength(section.widthIn),
  }));
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SCREEN_PADDING },
  chips: { flexGrow: 1, flexShrink: 1, marginRight: 0 },
});
