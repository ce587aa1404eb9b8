import { formatInches, projectRectangle, type Rectangle } from '@patiowright/core';
import { memo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import { getAdjustableProps, type Adjustable } from '../../../components/adjustableProps';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { createShiftStep } from '../drag/steps';
import { convertOffsetForSide, type MovablePart } from '../parts';
import { getTouchAreaStyle } from './touchArea';
import { useDragGesture, type ElevationContext } from './useDragGesture';

type PartTouchAreaProps = ElevationContext & { part: MovablePart };

type GestureAreaProps = Required<Adjustable> & Rectangle & { partId: string; pan: PanGesture };

/** Selects and drags a part. A screen reader adjusts it by the inch. */
export function PartTouchArea({ part, ...context }: PartTouchAreaProps) {
  const { workspace, layout } = context;
  const distanceIn = convertOffsetForSide(part, part.box.minX, layout.side);
  const pan = useDragGesture(context, `elevation-pan-${part.id}`, shiftIn => createShiftStep(part, shiftIn));
  const selectPart = useStableCallback(() => workspace.selection.selectTarget(part.target));
  const shiftPart = useStableCallback((direction: number) =>
    workspace.commitStep(createShiftStep(part, direction * Math.sign(layout.inchesPerPoint))),
  );

  return (
    <GestureArea
      {...projectRectangle(part.box, layout.projection)}
      partId={part.id}
      pan={pan}
      label={part.name}
      value={distanceIn}
      valueText={`${formatInches(distanceIn)} from the left`}
      onAdjust={shiftPart}
      onActivate={selectPart}
    />
  );
}

/** Each render of a GestureDetector reconfigures its native handlers, so an edit skips the parts that did not move. */
const GestureArea = memo(PlainGestureArea);

function PlainGestureArea({ partId, pan, minX, maxX, minY, maxY, ...adjustable }: GestureAreaProps) {
  const tap = Gesture.Tap()
    .withTestId(`elevation-tap-${partId}`)
    .runOnJS(true)
    .onStart(() => adjustable.onActivate());

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <View
        {...getAdjustableProps(adjustable)}
        collapsable={false}
        style={getTouchAreaStyle({ minX, maxX, minY, maxY })}
      />
    </GestureDetector>
  );
}
