import { createContext, useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ColorName } from '../constants/colors';
import { MAX_CONTENT_WIDTH, SCREEN_PADDING } from '../constants/layout';
import { useAppTheme } from '../hooks/useAppTheme';
import { useIsLandscapeWindow } from '../hooks/useIsLandscapeWindow';
import { BottomBar } from './BottomBar';
import { KeyboardSafeView } from './KeyboardSafeView';

/** The app-wide banner that every Screen shows under the status bar. */
export const ScreenBannerContext = createContext<ReactNode>(null);

type ScreenProps = {
  header?: ReactNode;
  /** Stays at the bottom of the screen, and above the keyboard. */
  footer?: ReactNode;
  background?: ColorName;
  /** Lifts the width limit that applies on tablets. */
  isFullWidth?: boolean;
  /** Lifts it in landscape only, where the content has two columns. */
  hasColumns?: boolean;
  isBannerHidden?: boolean;
  children: ReactNode;
};

export function Screen({
  header,
  footer,
  background = 'background',
  isFullWidth,
  hasColumns,
  isBannerHidden,
  children,
}: ScreenProps) {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const banner = useContext(ScreenBannerContext);
  const isTwoColumn = useIsLandscapeWindow() && hasColumns;
  const isWidthLimited = !isFullWidth && !isTwoColumn;
  const safeAreaPadding = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };

  return (
    <View style={[styles.fill, { backgroundColor: colors[background] }]}>
      <KeyboardSafeView>
        <View style={[styles.fill, isWidthLimited && styles.limitedWidth, safeAreaPadding]}>
          {!isBannerHidden && <View style={styles.banner}>{banner}</View>}
          {header}
          <View style={styles.fill}>{children}</View>
        </View>
        {footer ? <BottomBar isUnderSecondColumn={isTwoColumn}>{footer}</BottomBar> : null}
      </KeyboardSafeView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  limitedWidth: { alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  banner: { paddingHorizontal: SCREEN_PADDING },
});
