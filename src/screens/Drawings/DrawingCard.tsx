import { getSvgAttributes, type DrawingView } from '@patiowright/core';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';
import { Card } from '../../components/Card';
import { DrawingLayer } from '../../components/drawing/DrawingLayer';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { SPACING } from '../../constants/layout';
import { useZoom } from './useZoom';
import { getFitScale, getViewBox } from './zoom';

export const DRAWING_INSET = SPACING.small;

type DrawingCardProps = { view: DrawingView; drawingWidth: number };

export function DrawingCard({ view: { title, drawing }, drawingWidth }: DrawingCardProps) {
  const { bounds, primitives } = drawing;
  const frame = { width: drawingWidth, height: getSvgAttributes(bounds).height * getFitScale(bounds, drawingWidth) };
  const { zoom, isZoomed, gesture, toggleZoom } = useZoom(title, frame);

  return (
    <Card>
      <Row style={styles.header}>
        <Text role="heading" weight="semibold" isFlexible>
          {title}
        </Text>
        {isZoomed && (
          <Text variant="caption" color="textSecondary">
            Drag to see more
          </Text>
        )}
        <IconButton
          icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
          label={`${isZoomed ? 'Zoom out' : 'Zoom in'}, ${title}`}
          color="textSecondary"
          onPress={toggleZoom}
        />
      </Row>
      <GestureDetector gesture={gesture}>
        <View accessible role="img" aria-label={`${title} drawing`} collapsable={false} style={styles.frame}>
          <Svg width={frame.width} height={frame.height * zoom.heightScale} viewBox={getViewBox(bounds, zoom, frame)}>
            <DrawingLayer primitives={primitives} />
          </Svg>
        </View>
      </GestureDetector>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: SPACING.large, paddingRight: SPACING.xsmall },
  frame: { marginHorizontal: DRAWING_INSET, marginBottom: SPACING.medium },
});
