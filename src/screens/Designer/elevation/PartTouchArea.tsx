import { formatInches, projectRectangle } from '@patiowright/core';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { createShiftStep } from '../drag/steps';
import { convertOffsetForSide, type MovablePart } from '../parts';
import { createDragGesture, type ElevationContext } from './createDragGesture';
import { getTouchAreaStyle } from './touchArea';

type PartTouchAreaProps = ElevationContext & { part: MovablePart };

const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }, { name: 'increment' }, { name: 'decrement' }];

/** Selects and drags a part. A screen reader adjusts it by the inch. */
export function PartTouchArea({ part, ...context }: PartTouchAreaProps) {
  const { workspace, layout } = context;
  const distanceIn = convertOffsetForSide(part, part.box.minX, layout.side);
  const selectPart = () => workspace.selection.selectTarget(part.target);

  const tap = Gesture.Tap()
    .withTestId(`elevation-tap-${part.id}`)
    .runOnJS(true)
    .onStart(() => selectPart());
  const pan = createDragGesture(context, shiftIn => createShiftStep(part, shiftIn)).withTestId(
    `elevation-pan-${part.id}`,
  );

  const runAccessibilityAction = ({ nativeEvent: { actionName } }: AccessibilityActionEvent) => {
    if (actionName === 'activate') {
      selectPart();
      return;
    }
    const rightwardIn = Math.sign(layout.inchesPerPoint);
    workspace.commitStep(createShiftStep(part, actionName === 'increment' ? rightwardIn : -rightwardIn));
  };

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={part.name}
        aria-valuenow={distanceIn}
        aria-valuetext={`${formatInches(distanceIn)} from the left`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={runAccessibilityAction}
        collapsable={false}
        style={getTouchAreaStyle(projectRectangle(part.box, layout.projection))}
      />
    </GestureDetector>
  );
}
