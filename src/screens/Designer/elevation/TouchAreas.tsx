import { getElevationLayers, getSpanWidthIn, type ItemGeometry } from '@patiowright/core';
import { useEffect } from 'react';
import { createItemPart, findPlungePart, type MovablePart } from '../parts';
import type { ElevationLayout } from './layout';
import { PartTouchArea } from './PartTouchArea';
import { PlungeHandle } from './PlungeHandle';
import type { ElevationContext } from './useDragGesture';

type TouchAreasProps = ElevationContext & { geometries: ItemGeometry[] };

/** Invisible views at the parts' committed positions, which a drag therefore does not re-render. */
export function TouchAreas({ geometries, ...context }: TouchAreasProps) {
  const { workspace, layout, scroller } = context;
  const { editor, selection, drag } = workspace;
  const resizedPlunge = selection.part?.kind === 'plunge' && !editor.isReadOnly ? selection.part : undefined;

  // A second finger can replace these views during a drag, and a gesture that unmounts reports no end.
  useEffect(
    () => () => {
      if (scroller.isPanning()) {
        scroller.endPan();
        drag.endDrag({ isReleased: false });
      }
    },
    [layout, scroller, drag],
  );

  return (
    <>
      {listTouchableParts(layout, geometries).map(part => (
        <PartTouchArea key={part.id} {...context} part={part} />
      ))}
      {resizedPlunge && <PlungeHandle {...context} part={resizedPlunge} edge="minX" />}
      {resizedPlunge && <PlungeHandle {...context} part={resizedPlunge} edge="maxX" />}
    </>
  );
}

/** In stacking order: a grill covers its plunge area, and a small fixture covers its larger neighbors. */
function listTouchableParts({ section, side }: ElevationLayout, geometries: ItemGeometry[]): MovablePart[] {
  const plunge = findPlungePart(section);
  const items = getElevationLayers(geometries, section, side)
    .foreground.map(geometry => createItemPart(section, geometry))
    .sort((first, second) => getSpanWidthIn(second.box) - getSpanWidthIn(first.box));
  return plunge ? [plunge, ...items] : items;
}
