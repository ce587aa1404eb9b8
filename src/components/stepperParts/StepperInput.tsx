import { useEffectEvent, useLayoutEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { RADII, SELECTED_BORDER_WIDTH } from '../../constants/layout';
import { FONT_FAMILIES } from '../../constants/typography';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useToast } from '../../hooks/useToast';
import { TextInput } from '../TextInput';

export type StepperTextEntry = {
  /** Returns null for text that is not a value. */
  parseText: (text: string) => number | null;
  errorMessage: string;
};

type StepperInputProps = StepperTextEntry & {
  label: string;
  initialText: string;
  onSubmit: (value: number) => void;
  onClose: () => void;
};

export function StepperInput({ label, initialText, parseText, errorMessage, onSubmit, onClose }: StepperInputProps) {
  const { colors } = useAppTheme();
  const { showToast } = useToast();
  const [text, setText] = useState(initialText);

  const submitText = useEffectEvent(() => {
    if (text === initialText || text.trim() === '') {
      return;
    }
    const value = parseText(text);
    if (value === null) {
      showToast({ message: errorMessage, tone: 'error' });
    } else {
      onSubmit(value);
    }
  });
  // Submitted on unmount, because a tap on another control, such as a sheet's Close button, causes no blur event.
  useLayoutEffect(() => () => submitText(), []);

  return (
    <TextInput
      aria-label={label}
      value={text}
      onChangeText={setText}
      onSubmitEditing={onClose}
      onBlur={onClose}
      submitBehavior="submit"
      keyboardType="numbers-and-punctuation"
      enterKeyHint="done"
      autoCapitalize="none"
      autoCorrect={false}
      autoFocus
      selectTextOnFocus
      style={[styles.input, { backgroundColor: colors.surface, borderColor: colors.text }]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    borderWidth: SELECTED_BORDER_WIDTH,
    borderRadius: RADII.small,
    fontFamily: FONT_FAMILIES.semibold,
    textAlign: 'center',
  },
});
