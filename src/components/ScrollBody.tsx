import type { ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_PADDING, SPACING, type SpacingName } from '../constants/layout';
import { usePullToRefresh } from '../hooks/usePullToRefresh';

type ScrollBodyProps = {
  gap?: SpacingName;
  /** Enables pull to refresh. The spinner shows until the returned promise settles. */
  onRefresh?: () => unknown;
  children: ReactNode;
};

/** The padded, scrolling content of a Screen. */
export function ScrollBody({ gap = 'medium', onRefresh, children }: ScrollBodyProps) {
  const insets = useSafeAreaInsets();
  const { isRefreshing, startRefresh } = usePullToRefresh(onRefresh);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <RefreshControl refreshing={isRefreshing} onRefresh={startRefresh} />}
      contentContainerStyle={[styles.content, { gap: SPACING[gap], paddingBottom: insets.bottom + SCREEN_PADDING }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SCREEN_PADDING, paddingTop: SPACING.xsmall },
});
