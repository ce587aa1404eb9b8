import type { Render } from '@patiowright/core';
import { Image, StyleSheet, View } from 'react-native';
import { StatusBadge } from '../../../components/StatusBadge';
import { SPACING } from '../../../constants/layout';
import { useAppTheme } from '../../../hooks/useAppTheme';

const UNFINISHED_BLUR_RADIUS = 8;

/** The result of a render, or its blurred input while it has none. */
export function RenderImage({ render: { resultUrl, compositeUrl } }: { render: Render }) {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden style={[resultUrl ? styles.result : styles.input, { backgroundColor: colors.scene }]}>
      <Image
        source={{ uri: resultUrl ?? compositeUrl }}
        blurRadius={resultUrl ? undefined : UNFINISHED_BLUR_RADIUS}
        resizeMethod="resize"
        style={StyleSheet.absoluteFill}
      />
      {resultUrl && (
        <View style={styles.badge}>
          <StatusBadge icon="creation" label="AI illustration" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  result: { aspectRatio: 1 },
  input: { aspectRatio: 2, overflow: 'hidden' },
  badge: { position: 'absolute', top: SPACING.medium, left: SPACING.medium },
});
