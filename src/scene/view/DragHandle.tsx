import type { Catalog, DesignSpec } from '@patiowright/core';
import { useSyncExternalStore } from 'react';
import { View } from 'react-native';
import { getCenterStyle } from '../../components/drawing/centerStyle';
import { Icon } from '../../components/Icon';
import type { OrbitCamera } from '../camera/OrbitCamera';
import { findDragHandleCenter } from '../interaction/dragHandle';
import type { DragTarget } from '../interaction/types';
import { useMarkerStyle } from './useMarkerStyle';

type DragHandleProps = { camera: OrbitCamera; spec: DesignSpec; catalog: Catalog; target: DragTarget };

/** Shows that the selected part can be dragged, and gives a small part a target that a thumb can hit. */
export function DragHandle({ camera, spec, catalog, target }: DragHandleProps) {
  const pose = useSyncExternalStore(camera.subscribe, camera.getPose);
  const markerStyle = useMarkerStyle('dimension');
  const center = findDragHandleCenter({ spec, catalog, pose }, target);
  if (!center) {
    return null;
  }
  return (
    <View aria-hidden testID="kitchen-drag-handle" style={[markerStyle, getCenterStyle(center)]}>
      <Icon name="arrow-left-right" size="medium" color="onPrimary" />
    </View>
  );
}
