import { memo, type ReactNode } from 'react';
import { StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';
import type { ColorName } from '../constants/colors';
import { FONT_FAMILIES, MAX_FONT_SCALE, TYPOGRAPHY, type FontWeight, type TextVariant } from '../constants/typography';
import { useAppTheme } from '../hooks/useAppTheme';

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  /** Sets the text in Inter at this weight, whatever the variant's own font is. */
  weight?: FontWeight;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Gives every digit the same width, for prices and dimensions. */
  isTabular?: boolean;
  /** Takes the free width of a row and wraps inside it. */
  isFlexible?: boolean;
  children: ReactNode;
};

export const Text = memo(PlainText);

function PlainText({
  variant = 'body',
  weight,
  color = 'text',
  align,
  isTabular,
  isFlexible,
  style,
  ...textProps
}: TextProps) {
  const { colors } = useAppTheme();
  return (
    <PaperText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color] },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        align && { textAlign: align },
        isTabular && styles.tabular,
        isFlexible && styles.flexible,
        textProps.adjustsFontSizeToFit && styles.fitted,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  flexible: { flex: 1 },
  // iOS does not scale a fixed line height, so in a frame that is rounded below it the font would shrink to 4 points.
  fitted: { lineHeight: undefined },
});
