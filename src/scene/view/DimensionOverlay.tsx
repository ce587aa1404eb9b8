import { clamp, formatInches, getSvgAttributes, type Catalog, type Rectangle } from '@patiowright/core';
import { useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { getCenterStyle } from '../../components/drawing/centerStyle';
import { Text } from '../../components/Text';
import { useAppTheme } from '../../hooks/useAppTheme';
import type { OrbitCamera } from '../camera/OrbitCamera';
import type { ScreenPoint, Size } from '../camera/types';
import { listDimensions, type Polyline } from '../interaction/dimensions';
import type { DragPreview } from '../interaction/types';
import { useMarkerStyle } from './useMarkerStyle';

type DimensionOverlayProps = { camera: OrbitCamera; catalog: Catalog; dragPreview: DragPreview; size: Size };

const STROKE_WIDTHS = { extension: 1, line: 1.5, halo: 3.5 };
const EXTENSION_DASHES = [3, 3];
const TICK_HALF_LENGTH = 4;
/** Room for a tick and its halo. */
const BOUNDS_PADDING = 2 * TICK_HALF_LENGTH;

/** The live distances of the dragged part. */
export function DimensionOverlay({ camera, catalog, dragPreview, size }: DimensionOverlayProps) {
  const { colors } = useAppTheme();
  const colorName = dragPreview.isBlocked ? 'error' : 'dimension';
  const markerStyle = useMarkerStyle(colorName);
  const pose = useSyncExternalStore(camera.subscribe, camera.getPose);
  const dimensions = listDimensions({ spec: dragPreview.spec, catalog, pose }, dragPreview.target);
  if (dimensions.length === 0) {
    return null;
  }
  const linePath = formatPath(dimensions.flatMap(({ line }) => [line, ...listTicks(line)]));
  const extensionPath = formatPath(dimensions.flatMap(({ extensions }) => extensions));
  const bounds = getVisibleBounds(
    dimensions.flatMap(({ line, extensions }) => [line, ...extensions].flat()),
    size,
  );

  return (
    <>
      <Svg
        aria-hidden
        {...getSvgAttributes(bounds)}
        fill="none"
        style={[styles.lines, { left: bounds.minX, top: bounds.minY }]}
      >
        <Path d={linePath} stroke={colors.surface} strokeWidth={STROKE_WIDTHS.halo} strokeLinecap="round" />
        <Path d={extensionPath} stroke={colors.surface} strokeWidth={STROKE_WIDTHS.extension} />
        <Path
          d={extensionPath}
          stroke={colors[colorName]}
          strokeWidth={STROKE_WIDTHS.extension}
          strokeDasharray={EXTENSION_DASHES}
        />
        <Path d={linePath} stroke={colors[colorName]} strokeWidth={STROKE_WIDTHS.line} strokeLinecap="round" />
      </Svg>
      {dimensions.map(({ id, lengthIn, labelCenter }) => (
        <Text
          key={id}
          aria-hidden
          variant="badge"
          color="onPrimary"
          isTabular
          style={[markerStyle, getCenterStyle(labelCenter)]}
        >
          {formatInches(lengthIn)}
        </Text>
      ))}
    </>
  );
}

/** A phone rasterizes the whole Svg on each step, so it covers the lines and not the view. */
function getVisibleBounds(points: ScreenPoint[], { width, height }: Size): Rectangle {
  const xValues = points.map(point => clamp(point.x, 0, width));
  const yValues = points.map(point => clamp(point.y, 0, height));
  return {
    minX: Math.floor(Math.min(...xValues)) - BOUNDS_PADDING,
    maxX: Math.ceil(Math.max(...xValues)) + BOUNDS_PADDING,
    minY: Math.floor(Math.min(...yValues)) - BOUNDS_PADDING,
    maxY: Math.ceil(Math.max(...yValues)) + BOUNDS_PADDING,
  };
}

function listTicks(line: Polyline): Polyline[] {
  return line.map(point => [
    { x: point.x, y: point.y - TICK_HALF_LENGTH },
    { x: point.x, y: point.y + TICK_HALF_LENGTH },
  ]);
}

function formatPath(polylines: Polyline[]): string {
  return polylines.map(points => `M${points.map(point => `${point.x} ${point.y}`).join('L')}`).join('');
}

const styles = StyleSheet.create({ lines: { position: 'absolute' } });
