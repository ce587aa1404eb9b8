import { formatInches, projectRectangle } from '@patiowright/core';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { getAdjustableProps } from '../../../components/adjustableProps';
import { createShiftStep } from '../drag/steps';
import { convertOffsetForSide, type MovablePart } from '../parts';
import { createDragGesture, type ElevationContext } from './createDragGesture';
import { getTouchAreaStyle } from './touchArea';

type PartTouchAreaProps = ElevationContext & { part: MovablePart };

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

  const adjustableProps = getAdjustableProps({
    label: part.name,
    value: distanceIn,
    valueText: `${formatInches(distanceIn)} from the left`,
    onAdjust: direction => workspace.commitStep(createShiftStep(part, direction * Math.sign(layout.inchesPerPoint))),
    onActivate: selectPart,
  });

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <View
        {...adjustableProps}
        collapsable={false}
        style={getTouchAreaStyle(projectRectangle(part.box, layout.projection))}
      />
    </GestureDetector>
  );
}
