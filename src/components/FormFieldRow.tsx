import { useState } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { SPACING } from '../constants/layout';
import { FieldMessage } from './FieldMessage';
import { LabeledRow, type LabeledRowProps } from './LabeledRow';
import { Row } from './Stack';
import { TextInput, type TextInputProps } from './TextInput';

type FormFieldRowProps<Values extends FieldValues, Output> = LabeledRowProps &
  Omit<TextInputProps, 'value' | 'onChangeText' | 'onFocus' | 'onBlur' | 'ref' | 'style'> & {
    control: Control<Values, unknown, Output>;
    name: FieldPath<Values>;
    hint?: string;
  };

/** A text field as a row of a ListGroup, for forms with several related fields. */
export function FormFieldRow<Values extends FieldValues, Output>({
  control,
  name,
  label,
  icon,
  leading,
  hint,
  placeholder,
  ...inputProps
}: FormFieldRowProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const error = fieldState.error?.message;
  const validColor = isFocused ? 'text' : 'textSecondary';

  return (
    <LabeledRow label={label} icon={icon} leading={leading} color={error ? 'error' : validColor}>
      <Row style={styles.touchArea}>
        <TextInput
          {...inputProps}
          ref={field.ref}
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholder={inputProps.readOnly ? 'Not set' : placeholder}
          value={field.value ?? ''}
          onChangeText={field.onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            field.onBlur();
          }}
          scrollEnabled={false}
          style={styles.input}
        />
      </Row>
      <FieldMessage error={error} hint={hint} />
    </LabeledRow>
  );
}

// The input's padding extends over the label and the row's padding, so that a tap on either focuses it.
const styles = StyleSheet.create({
  touchArea: { marginTop: -SPACING.xxlarge, marginBottom: -SPACING.medium },
  input: { paddingTop: SPACING.xxlarge, paddingBottom: SPACING.medium },
});
