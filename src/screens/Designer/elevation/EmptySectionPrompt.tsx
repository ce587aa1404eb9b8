import { getSectionBox, projectRectangle } from '@patiowright/core';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/Chip';
import type { ElevationLayout } from './layout';

type EmptySectionPromptProps = { layout: ElevationLayout; onPress: () => void };

export function EmptySectionPrompt({ layout, onPress }: EmptySectionPromptProps) {
  const { minY, maxY } = projectRectangle(getSectionBox(layout.section), layout.projection);
  return (
    <View style={[styles.frame, { top: minY, height: maxY - minY }]}>
      <Chip icon="plus" label="Add a grill, sink or door" onPress={onPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
});
