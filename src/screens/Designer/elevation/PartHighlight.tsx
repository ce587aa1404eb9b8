import {
  drawItemSymbol,
  getSvgAttributes,
  projectRectangle,
  projectShapes,
  type Box,
  type ItemGeometry,
} from '@patiowright/core';
import { PixelRatio, StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';
import { DrawingLayer } from '../../../components/drawing/DrawingLayer';
import { memoizeByValue } from '../../../components/memoizeByValue';
import { TONE_COLORS, type Tone } from '../../../constants/colors';
import { SELECTED_BORDER_WIDTH, SPACING } from '../../../constants/layout';
import { useAppTheme } from '../../../hooks/useAppTheme';
import type { MovablePart } from '../parts';
import { listProjectionInputs, type ElevationLayout } from './layout';

type HighlightProps = { layout: ElevationLayout; tone: Tone };

/** A door stays visible through the sink bowl that hangs behind it. */
const ITEM_FILL_OPACITY = 0.55;
const PLUNGE_FILL_OPACITY = 0.15;
/** Room for the strokes beside a product's body. */
const SYMBOL_PADDING = SPACING.small;

/** The selected or dragged part. An item is drawn once, and a transform moves it. */
export function PartHighlight({ part, ...props }: HighlightProps & { part: MovablePart }) {
  if (part.kind === 'plunge') {
    return <PlungeHighlight {...props} box={part.box} />;
  }
  // A phone blurs a rasterized Svg that lies between pixels.
  const translateX = PixelRatio.roundToNearestPixel(props.layout.projection(part.geometry.mountPoint).x);
  return (
    <View style={[StyleSheet.absoluteFill, { transform: [{ translateX }] }]}>
      <CenteredSymbol {...props} geometry={part.geometry} />
    </View>
  );
}

/** An item's symbol with its mount point at x = 0, which is the same at any offset. */
const CenteredSymbol = memoizeByValue(PlainCenteredSymbol, ({ layout, tone, geometry: { item, product, bodyBox } }) => [
  product,
  item.sideHint,
  bodyBox.minY,
  tone,
  layout.section.heightIn,
  listProjectionInputs(layout),
]);

function PlainCenteredSymbol({ layout, tone, geometry }: HighlightProps & { geometry: ItemGeometry }) {
  const { section, side, projection, inchesPerPoint, height } = layout;
  const halfWidth = geometry.product.widthIn / Math.abs(inchesPerPoint) / 2 + SYMBOL_PADDING;
  const bounds = { minX: -Math.ceil(halfWidth), maxX: Math.ceil(halfWidth), minY: 0, maxY: height };
  const shapes = projectShapes(drawItemSymbol(geometry, section, side), point => ({
    x: (point.x - geometry.mountPoint.x) / inchesPerPoint,
    y: projection(point).y,
  }));

  return (
    <Svg aria-hidden {...getSvgAttributes(bounds)} style={{ marginLeft: bounds.minX }}>
      <G fillOpacity={ITEM_FILL_OPACITY}>
        <DrawingLayer primitives={shapes} tone={tone} />
      </G>
    </Svg>
  );
}

function PlungeHighlight({ layout, tone, box }: HighlightProps & { box: Box }) {
  const color = useAppTheme().colors[TONE_COLORS[tone].content];
  const { minX, maxX, minY, maxY } = projectRectangle(box, layout.projection);
  const frame = {
    left: minX,
    top: minY,
    width: maxX - minX + SELECTED_BORDER_WIDTH,
    height: maxY - minY + SELECTED_BORDER_WIDTH,
  };
  return (
    <View style={[styles.plunge, frame, { borderColor: color }]}>
      <View style={[styles.plungeFill, { backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  plunge: { position: 'absolute', margin: -SELECTED_BORDER_WIDTH / 2, borderWidth: SELECTED_BORDER_WIDTH },
  plungeFill: { flex: 1, opacity: PLUNGE_FILL_OPACITY },
});
