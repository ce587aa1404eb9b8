import { findSection, projectRectangle } from '@patiowright/core';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCatalog } from '../../../hooks/useCatalog';
import { useActivePart } from '../drag/useActivePart';
import { DimensionLine } from './DimensionLine';
import { getWidthDimension, listPartDimensions } from './dimensions';
import { PartHighlight } from './PartHighlight';
import { SectionDrawing } from './SectionDrawing';
import type { ElevationContext } from './useDragGesture';

/** The part of the elevation that follows a drag. */
export function ElevationDrawing({ workspace, layout, scroller }: ElevationContext) {
  const catalog = useCatalog();
  const { spec, part, error } = useActivePart(workspace);
  const section = findSection(spec, layout.section.id) ?? layout.section;
  const activePart = part?.section === section ? part : undefined;
  const activeTone = error ? 'error' : 'dimension';
  const otherItems = section.items.filter(item => item.id !== activePart?.id);
  const dimensions = activePart
    ? listPartDimensions(layout, activePart, { spec, catalog })
    : [getWidthDimension(layout)];

  const { minX, maxX } = activePart ? projectRectangle(activePart.box, layout.projection) : {};
  useEffect(() => {
    if (minX !== undefined && maxX !== undefined) {
      scroller.revealSpan({ minX, maxX });
    }
  }, [scroller, minX, maxX]);

  return (
    <View style={[StyleSheet.absoluteFill, styles.drawing]}>
      <SectionDrawing layout={layout} section={{ ...section, items: otherItems }} fuelType={spec.fuelType} />
      {activePart && <PartHighlight layout={layout} part={activePart} tone={activeTone} />}
      {dimensions.map(dimension => (
        <DimensionLine key={dimension.id} dimension={dimension} tone={activePart ? activeTone : 'neutral'} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ drawing: { pointerEvents: 'none' } });
