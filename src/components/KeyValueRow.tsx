import { StyleSheet } from 'react-native';
import { SeparatedText } from './SeparatedText';
import { Row } from './Stack';
import { Text } from './Text';

type KeyValueRowProps = {
  label: string;
  /** Secondary text after the label. */
  note?: string;
  value: string;
  isEmphasized?: boolean;
};

export function KeyValueRow({ label, note, value, isEmphasized }: KeyValueRowProps) {
  const variant = isEmphasized ? 'heading' : 'body';
  // Tabular figures also widen a hyphen, which would split a word such as "L-shaped".
  const hasDigits = /\d/.test(value);
  return (
    <Row
      accessible
      role="group"
      aria-label={`${label}, ${value}`}
      accessibilityHint={note}
      gap="medium"
      align="flex-start"
    >
      <SeparatedText variant={variant} note={note} isFlexible>
        {label}
      </SeparatedText>
      <Text variant={variant} align="right" isTabular={hasDigits} style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ value: { maxWidth: '62%' } });
