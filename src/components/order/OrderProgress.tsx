import { ORDER_STEPS, type OrderStep } from '@patiowright/core';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../../constants/layout';
import { useAppTheme } from '../../hooks/useAppTheme';
import { Row } from '../Stack';

/** One segment for each step, filled up to `status`. */
export function OrderProgress({ status }: { status: OrderStep }) {
  const { colors } = useAppTheme();
  const currentIndex = ORDER_STEPS.indexOf(status);
  const fillColor = status === 'installed' ? colors.success : colors.primary;
  return (
    <Row gap="xsmall" aria-hidden>
      {ORDER_STEPS.map((step, index) => (
        <View
          key={step}
          style={[styles.segment, { backgroundColor: index <= currentIndex ? fillColor : colors.border }]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ segment: { flex: 1, height: 4, borderRadius: RADII.pill } });
