import { FUEL_TYPE_LABELS, FUEL_TYPES, type FuelType } from '@patiowright/core';
import { StyleSheet } from 'react-native';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SPACING } from '../../constants/layout';
import { DetailRow } from './DetailRow';

const FUEL_OPTIONS = FUEL_TYPES.map(value => ({ value, label: FUEL_TYPE_LABELS[value] }));
const MAX_CONTROL_WIDTH = 240;

type FuelRowProps = { value: FuelType; onChange: (fuelType: FuelType) => void };

export function FuelRow(props: FuelRowProps) {
  return (
    <DetailRow label="Fuel">
      <SegmentedControl {...props} label="Fuel" optionRole="radio" options={FUEL_OPTIONS} style={styles.control} />
    </DetailRow>
  );
}

const styles = StyleSheet.create({ control: { flex: 1, maxWidth: MAX_CONTROL_WIDTH, marginVertical: SPACING.xsmall } });
