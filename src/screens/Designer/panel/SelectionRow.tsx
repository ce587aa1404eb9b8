import { formatInches, getSectionTitle } from '@patiowright/core';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { CONTROL_HEIGHT, SCREEN_PADDING, SPACING } from '../../../constants/layout';
import { useActivePart } from '../drag/useActivePart';
import { usePanelWorkspace, type WorkspaceProps } from '../useWorkspace';
import type { ControlsProps } from '../useWorkspaceControls';
import { PanelRow } from './PanelRow';
import { PartRow } from './PartRow';

/** The selected part or section. The reason for a blocked drag covers it, so the row's height never changes. */
export function SelectionRow({ controls }: ControlsProps) {
  const workspace = usePanelWorkspace(controls);
  const { part, error } = useActivePart(workspace);
  return (
    <View style={styles.row}>
      {part ? <PartRow key={part.id} workspace={workspace} part={part} /> : <SectionRow workspace={workspace} />}
      {error && <Banner tone="error" message={error.message} style={styles.error} />}
    </View>
  );
}

function SectionRow({ workspace: { editor, selection, openSheet } }: WorkspaceProps) {
  const { section } = selection;
  return (
    <PanelRow
      title={getSectionTitle(editor.spec, section)}
      subtitle={`${formatInches(section.heightIn)} high · ${formatInches(section.depthIn)} deep`}
    >
      {!editor.isReadOnly && (
        <Button
          label="Size and shape"
          variant="secondary"
          isCompact
          onPress={() => openSheet({ kind: 'section', tab: 'size' })}
          style={styles.button}
        />
      )}
    </PanelRow>
  );
}

const styles = StyleSheet.create({
  row: {
    justifyContent: 'center',
    minHeight: CONTROL_HEIGHT + SPACING.small,
    paddingLeft: SCREEN_PADDING,
    paddingRight: SPACING.small,
  },
  button: { marginRight: SPACING.small },
  error: {
    position: 'absolute',
    left: SPACING.small,
    right: SPACING.small,
    bottom: SPACING.xsmall,
    minHeight: CONTROL_HEIGHT,
  },
});
