import type { DesignSpec } from '@patiowright/core';
import { useState } from 'react';
import { Image, StyleSheet, View, type ImageRequireSource, type StyleProp, type ViewStyle } from 'react-native';
import { useAppTheme } from '../../hooks/useAppTheme';
import { DesignPlan } from './plan/DesignPlan';
import { PLAN_VIEW_SIZE } from './plan/planFrame';

export const PREVIEW_ASPECT_RATIO = PLAN_VIEW_SIZE.width / PLAN_VIEW_SIZE.height;

type DesignPreviewProps = {
  spec: DesignSpec;
  thumbnailUrl: string | null;
  /** An image of `spec` that takes precedence over the plan. */
  bundledImage?: ImageRequireSource;
  /** Omits the plan's dimensions, which a small preview makes illegible. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** Shows `thumbnailUrl`. If that is null or fails to load, shows `bundledImage`, or else the plan of `spec`. */
export function DesignPreview({ spec, thumbnailUrl, bundledImage, isCompact, style }: DesignPreviewProps) {
  const { colors } = useAppTheme();
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const fallback = bundledImage ? (
    <Image source={bundledImage} style={styles.image} />
  ) : (
    <DesignPlan spec={spec} hasDimensions={!isCompact} />
  );
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colors.scene }, style]}>
      <View style={StyleSheet.absoluteFill}>
        {thumbnailUrl && thumbnailUrl !== failedUrl ? (
          <Image
            source={{ uri: thumbnailUrl }}
            resizeMethod="resize"
            onError={() => setFailedUrl(thumbnailUrl)}
            style={styles.image}
          />
        ) : (
          fallback
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: PREVIEW_ASPECT_RATIO, overflow: 'hidden' },
  image: { width: '100%', height: '100%' },
});
