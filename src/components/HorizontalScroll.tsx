import type { Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { SCREEN_PADDING, SPACING } from '../constants/layout';

type HorizontalScrollProps = ScrollViewProps & { ref?: Ref<ScrollView> };

/** A row inside the screen padding that scrolls out to the screen's edges. */
export function HorizontalScroll({ style, contentContainerStyle, ...scrollProps }: HorizontalScrollProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      {...scrollProps}
      style={[styles.scroll, style]}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_PADDING },
  content: { gap: SPACING.small, paddingHorizontal: SCREEN_PADDING },
});
