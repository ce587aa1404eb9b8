import { SIGN_IN_CODE_LENGTH } from '@patiowright/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { TextInput } from '../../components/TextInput';
import { BORDER_WIDTH, CONTROL_HEIGHT, RADII, SELECTED_BORDER_WIDTH } from '../../constants/layout';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';

const BOX_HEIGHT = 60;

type CodeFieldProps = { code: string; hasError: boolean; onChange: (code: string) => void };

/** Digits entered after a complete code start a new one, so a wrong code need not be deleted first. */
function parseCode(text: string, previousCode: string): string {
  const digits = text.replace(/\D/g, '');
  const isRestart = previousCode.length === SIGN_IN_CODE_LENGTH && digits.length > SIGN_IN_CODE_LENGTH;
  const startIndex = isRestart ? SIGN_IN_CODE_LENGTH : 0;
  return digits.slice(startIndex, startIndex + SIGN_IN_CODE_LENGTH);
}

/** The boxes only display the code. One invisible input covers them, so paste and autofill work as in any field. */
export function CodeField({ code, hasError, onChange }: CodeFieldProps) {
  const { colors } = useAppTheme();
  const isNarrow = useIsNarrowWindow();
  const [isFocused, setIsFocused] = useState(false);
  const boxColors = { backgroundColor: colors.background, borderColor: hasError ? colors.error : colors.borderStrong };

  return (
    <View>
      <Row aria-hidden>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              isNarrow && styles.narrowBox,
              boxColors,
              isFocused && index === code.length && [styles.activeBox, { borderColor: colors.text }],
            ]}
          >
            <Text variant="headline">{code.charAt(index)}</Text>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label="Sign-in code"
        value={code}
        onChangeText={text => onChange(parseCode(text, code))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input, { color: colors.transparent }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    height: BOX_HEIGHT,
    borderWidth: BORDER_WIDTH,
    borderRadius: RADII.control,
  },
  narrowBox: { height: CONTROL_HEIGHT, borderRadius: RADII.small },
  activeBox: { borderWidth: SELECTED_BORDER_WIDTH },
  // iOS sends no touches to a view whose opacity is below 0.01.
  input: { opacity: 0.02 },
});
