import { useIsFocused } from '@react-navigation/native';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SIDE_CARD_OUTER_WIDTH, SideCard } from '../../../components/design/SideCard';
import { Divider } from '../../../components/Divider';
import { useOverlayEntry } from '../../../components/overlay/overlayStack';
import { SPACING } from '../../../constants/layout';
import { Elevation } from '../elevation/Elevation';
import { ActionBar } from '../panel/ActionBar';
import { SectionChips } from '../panel/SectionChips';
import { SelectionRow } from '../panel/SelectionRow';
import type { ControlsProps } from '../useWorkspaceControls';
import { SectionProducts } from './SectionProducts';

/** The editing panel of a landscape window. Under a sheet it is empty, so that the sheet's edits do not redraw it. */
export function SidePanel({ controls, isCovered }: ControlsProps & { isCovered: boolean }) {
  // Registered like a sheet, so that toasts stay clear of the panel.
  useOverlayEntry({ isVisible: useIsFocused(), isModal: false, rightInset: SIDE_CARD_OUTER_WIDTH });

  if (isCovered) {
    return <SideCard />;
  }
  return (
    <SideCard>
      <View style={styles.header}>
        <SectionChips controls={controls} />
      </View>
      {/* Above the keyboard the elevation gives way, which keeps the position field in view. */}
      <View style={styles.elevation}>
        <Elevation controls={controls} />
      </View>
      <SelectionRow controls={controls} />
      <Divider />
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={styles.products}
        contentContainerStyle={styles.productsContent}
      >
        <SectionProducts controls={controls} />
      </ScrollView>
      <ActionBar controls={controls} />
    </SideCard>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.medium, paddingBottom: SPACING.xsmall },
  elevation: { flexShrink: 1, overflow: 'hidden' },
  products: { flex: 1 },
  productsContent: { flexGrow: 1 },
});
