import { projectRectangle, type Span } from '@patiowright/core';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Icon } from '../../../components/Icon';
import { RADII, SELECTED_BORDER_WIDTH, SHADOWS, SPACING } from '../../../constants/layout';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { createResizeStep } from '../drag/steps';
import { useActivePart } from '../drag/useActivePart';
import type { PlungePart } from '../parts';
import { getTouchAreaStyle } from './touchArea';
import { useDragGesture, type ElevationContext } from './useDragGesture';

type PlungeHandleProps = ElevationContext & { part: PlungePart; edge: keyof Span };

/** Resizes the plunge area by one of its edges. Screen readers use the section sheet's stepper. */
export function PlungeHandle(props: PlungeHandleProps) {
  const { part, edge, layout } = props;
  const edgeBox = { ...part.box, minX: part.box[edge], maxX: part.box[edge] };
  const pan = useDragGesture(props, `elevation-pan-${part.id}-${edge}`, shiftIn =>
    createResizeStep(part, edge, shiftIn),
  );

  return (
    <GestureDetector gesture={pan}>
      <View
        aria-hidden
        collapsable={false}
        style={[styles.touchArea, getTouchAreaStyle(projectRectangle(edgeBox, layout.projection))]}
      >
        <HandleKnob {...props} />
      </View>
    </GestureDetector>
  );
}

function HandleKnob({ workspace, layout, part, edge }: PlungeHandleProps) {
  const { colors } = useAppTheme();
  const { part: previewedPart = part } = useActivePart(workspace);
  if (previewedPart.id !== part.id) {
    return null;
  }
  const translateX = (previewedPart.box[edge] - part.box[edge]) / layout.inchesPerPoint;
  return (
    <View
      style={[
        styles.knob,
        { backgroundColor: colors.dimension, borderColor: colors.surface, transform: [{ translateX }] },
      ]}
    >
      <Icon name="unfold-more-vertical" size="xsmall" color="onPrimary" />
    </View>
  );
}

const styles = StyleSheet.create({
  touchArea: { alignItems: 'center', justifyContent: 'center' },
  knob: {
    padding: SPACING.xsmall,
    borderWidth: SELECTED_BORDER_WIDTH,
    borderRadius: RADII.pill,
    boxShadow: SHADOWS.control,
  },
});
