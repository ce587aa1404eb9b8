import type { ImageSize } from '@patiowright/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SCREEN_PADDING, SPACING } from '../../constants/layout';
import { useAppTheme } from '../../hooks/useAppTheme';
import type { Size } from '../../scene/camera/types';
import { useViewLayout } from '../../scene/view/useViewLayout';

type PhotoFrameProps = { imageSize: ImageSize; children: (frameSize: Size) => ReactNode };

/** The largest rounded frame with the proportions of `imageSize` that fits in the free space of its parent. */
export function PhotoFrame({ imageSize: { widthPx, heightPx }, children: renderContent }: PhotoFrameProps) {
  const { colors } = useAppTheme();
  const { size, updateLayout } = useViewLayout();
  const scale = Math.min(size.width / widthPx, size.height / heightPx);
  const frameSize = { width: Math.floor(widthPx * scale), height: Math.floor(heightPx * scale) };

  return (
    <View onLayout={updateLayout} style={styles.area}>
      <View style={[styles.frame, frameSize, { backgroundColor: colors.scene }]}>{renderContent(frameSize)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    marginHorizontal: SCREEN_PADDING,
    marginTop: SPACING.xsmall,
    marginBottom: SPACING.medium,
  },
  frame: { position: 'absolute', overflow: 'hidden', borderRadius: RADII.card },
});
