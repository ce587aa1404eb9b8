import { getSectionItemGeometries } from '@patiowright/core';
import { useLayoutEffect, useMemo, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { memoizeButton } from '../../../components/memoizeButton';
import { useCatalog } from '../../../hooks/useCatalog';
import { usePanelWorkspace } from '../useWorkspace';
import type { ControlsProps } from '../useWorkspaceControls';
import { ElevationDrawing } from './ElevationDrawing';
import { ElevationScroller } from './ElevationScroller';
import { EmptySectionPrompt } from './EmptySectionPrompt';
import { createElevationLayout } from './layout';
import { TouchAreas } from './TouchAreas';
import { useDropZone } from './useDropZone';
import { useElevationSize } from './useElevationSize';

const SCROLL_EVENT_INTERVAL_MS = 16;

/** The selected side of the selected section, drawn to scale, on which parts are dragged. */
export function Elevation({ controls }: ControlsProps) {
  const workspace = usePanelWorkspace(controls);
  const { editor, selection, openSheet } = workspace;
  const { section, side } = selection;
  const { fuelType } = editor.spec;
  const catalog = useCatalog();
  const viewport = useElevationSize();
  const geometries = useMemo(() => getSectionItemGeometries(section, fuelType, catalog), [section, fuelType, catalog]);
  const layout = useMemo(
    () => createElevationLayout(section, { side, geometries, viewport }),
    [section, side, geometries, viewport],
  );
  const [scroller] = useState(() => new ElevationScroller());
  const context = { workspace, layout, scroller };
  const frameRef = useDropZone(context);

  useLayoutEffect(() => scroller.setWidths(viewport.width, layout.width), [scroller, viewport.width, layout.width]);

  return (
    <View ref={frameRef} collapsable={false}>
      <ScrollView
        ref={scroller.scrollViewRef}
        horizontal
        bounces={false}
        persistentScrollbar
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        onScroll={event => scroller.recordScroll(event.nativeEvent.contentOffset.x)}
        contentContainerStyle={[styles.content, { width: layout.width, height: layout.height }]}
      >
        <Background onPress={() => selection.selectTarget(null)} />
        <ElevationDrawing {...context} />
        <TouchAreas {...context} geometries={geometries} />
      </ScrollView>
      {section.items.length === 0 && !selection.part && !workspace.sheet && !editor.isReadOnly && (
        <EmptySectionPrompt layout={layout} onPress={() => openSheet({ kind: 'catalog' })} />
      )}
    </View>
  );
}

const Background = memoizeButton(PlainBackground);

function PlainBackground({ onPress }: { onPress: () => void }) {
  return <Pressable aria-hidden tabIndex={-1} onPress={onPress} style={StyleSheet.absoluteFill} />;
}

const styles = StyleSheet.create({ content: { overflow: 'hidden' } });
