import { findSection, getSectionLabel, type DesignSpec } from '@patiowright/core';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { FadeOnChange } from '../../components/FadeOnChange';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SCREEN_PADDING, SPACING } from '../../constants/layout';
import { DrawingSheetView } from './DrawingSheetView';

const OVERALL_TAB = { value: 'overall', label: 'Overall' };

export function DrawingTabs({ spec }: { spec: DesignSpec }) {
  const [selectedTab, setSelectedTab] = useState(OVERALL_TAB.value);
  const sectionTabs = spec.sections.map(section => ({ value: section.id, label: getSectionLabel(spec, section) }));
  return (
    <>
      <SegmentedControl
        label="Drawings"
        options={[OVERALL_TAB, ...sectionTabs]}
        value={selectedTab}
        onChange={setSelectedTab}
        style={styles.tabs}
      />
      <FadeOnChange contentKey={selectedTab} style={styles.sheet}>
        <DrawingSheetView key={selectedTab} spec={spec} section={findSection(spec, selectedTab)} />
      </FadeOnChange>
    </>
  );
}

const styles = StyleSheet.create({
  tabs: { marginHorizontal: SCREEN_PADDING, marginBottom: SPACING.small },
  sheet: { flex: 1 },
});
