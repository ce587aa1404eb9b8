import type { Ref } from 'react';
import {
  TextInput as NativeTextInput,
  Platform,
  StyleSheet,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { MIN_TOUCH_SIZE } from '../constants/layout';
import { FONT_FAMILIES, MAX_FONT_SCALE, TYPOGRAPHY } from '../constants/typography';
import { useAppTheme } from '../hooks/useAppTheme';

export type TextInputProps = NativeTextInputProps & { ref?: Ref<NativeTextInput> };

/** A frameless input in the app's font and colors. Its parent draws the frame and the focus state. */
export function TextInput({ style, ...inputProps }: TextInputProps) {
  const { colors } = useAppTheme();
  return (
    <NativeTextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      selectionHandleColor={colors.primary}
      // iOS draws the caret in this color and lightens it for the highlight. Android highlights with it as it is.
      selectionColor={Platform.OS === 'ios' ? colors.primary : colors.primaryContainer}
      // An iOS number pad has no return key, and gets a toolbar with one only when this is set.
      enterKeyHint={inputProps.multiline ? undefined : 'done'}
      {...inputProps}
      style={[styles.input, { color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: TYPOGRAPHY.control.fontSize,
  },
});
