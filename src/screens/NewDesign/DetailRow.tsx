import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { CONTROL_HEIGHT, SPACING } from '../../constants/layout';

type DetailRowProps = { label: string; children: ReactNode };

export function DetailRow({ label, children }: DetailRowProps) {
  return (
    <Row gap="large" justify="space-between" style={styles.row}>
      <Text color="textSecondary">{label}</Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: CONTROL_HEIGHT, paddingHorizontal: SPACING.large, paddingVertical: SPACING.xsmall },
});
