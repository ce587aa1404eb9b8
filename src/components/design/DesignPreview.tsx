import type { DesignSpec } from '@patiowright/core';
import { useState } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useAppTheme } from '../../hooks/useAppTheme';
import { DesignPlan } from './plan/DesignPlan';
import { PLAN_VIEW_SIZE } from './plan/planFrame';

export const PREVIEW_ASPECT_RATIO = PLAN_VIEW_SIZE.width / PLAN_VIEW_SIZE.height;

type DesignPreviewProps = {
  spec: DesignSpec;
  thumbnailUrl: string | null;
  /** Omits the plan's dimensions, which a small preview makes illegible. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** The thumbnail of a design, or its drawn plan when there is none or it does not load. */
export function DesignPreview({ spec, thumbnailUrl, isCompact, style }: DesignPreviewProps) {
  const { colors } = useAppTheme();
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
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
          <DesignPlan spec={spec} hasDimensions={!isCompact} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: PREVIEW_ASPECT_RATIO, overflow: 'hidden' },
  image: { flex: 1 },
});
