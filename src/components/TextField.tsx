import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { BORDER_WIDTH, CONTROL_HEIGHT, RADII, SPACING } from '../constants/layout';
import { useAppTheme } from '../hooks/useAppTheme';
import { FieldMessage } from './FieldMessage';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

export type TextFieldProps = Omit<TextInputProps, 'style'> & {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  error?: string | null;
  hint?: string;
  icon?: IconName;
  prefix?: string;
  suffix?: string;
  /** A control at the end of the field, such as an IconButton. */
  trailing?: ReactNode;
  isFlexible?: boolean;
  /** A multiline field starts one line high and grows with its text. */
  isCompact?: boolean;
};

export function TextField({
  label,
  isLabelHidden,
  error,
  hint,
  icon,
  prefix,
  suffix,
  trailing,
  isFlexible,
  isCompact,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { colors } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.text : colors.border;
  const frameColors = {
    borderColor: error ? colors.error : validBorderColor,
    backgroundColor: inputProps.readOnly ? colors.surfaceMuted : colors.surface,
  };

  return (
    <Column isFlexible={isFlexible} style={styles.field}>
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      <Row style={[styles.frame, Boolean(trailing) && styles.frameWithTrailing, frameColors]}>
        {icon && <Icon name={icon} color="textSecondary" />}
        {prefix ? <Text color="textSecondary">{prefix}</Text> : null}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={inputProps.multiline ? [styles.multilineInput, isCompact && styles.compactInput] : styles.input}
        />
        {suffix ? <Text color="textSecondary">{suffix}</Text> : null}
        {trailing}
      </Row>
      <FieldMessage error={error} hint={hint} />
    </Column>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  frame: { paddingHorizontal: SPACING.large, borderWidth: BORDER_WIDTH, borderRadius: RADII.control },
  frameWithTrailing: { paddingRight: SPACING.small },
  input: { minHeight: CONTROL_HEIGHT - 2 * BORDER_WIDTH },
  multilineInput: { minHeight: 88, maxHeight: 176, paddingVertical: SPACING.medium, textAlignVertical: 'top' },
  compactInput: { minHeight: CONTROL_HEIGHT, paddingVertical: SPACING.large },
});
