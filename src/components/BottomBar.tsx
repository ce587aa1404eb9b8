import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BORDER_WIDTH, COLUMN_GAP, MAX_CONTENT_WIDTH, SCREEN_PADDING, SPACING } from '../constants/layout';
import { useAppTheme } from '../hooks/useAppTheme';

type BottomBarProps = {
  /** `footer` stacks its children inside the screen padding; `toolbar` and `tabs` hold a row of BarButtons. */
  variant?: 'footer' | 'toolbar' | 'tabs';
  /** Puts the content under the second column of a ColumnPair. */
  isUnderSecondColumn?: boolean;
  children: ReactNode;
};

export function BottomBar({ variant = 'footer', isUnderSecondColumn, children }: BottomBarProps) {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.bar,
        { paddingBottom: insets.bottom, backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      <View
        role={variant === 'tabs' ? 'tablist' : undefined}
        style={[
          styles.content,
          variant === 'footer' ? styles.footer : styles.buttonRow,
          isUnderSecondColumn && styles.secondColumn,
        ]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: BORDER_WIDTH },
  content: { alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  footer: { gap: SPACING.small, paddingHorizontal: SCREEN_PADDING, paddingVertical: SPACING.medium },
  secondColumn: { alignSelf: 'flex-end', width: '50%', paddingLeft: COLUMN_GAP / 2 },
  buttonRow: { flexDirection: 'row', paddingTop: SPACING.xxsmall },
});
