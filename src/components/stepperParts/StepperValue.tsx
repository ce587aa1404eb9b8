import { Pressable, StyleSheet } from 'react-native';
import { getAdjustableProps, type Adjustable } from '../adjustableProps';
import { Text } from '../Text';

type StepperValueProps = Adjustable & { onPress?: () => void };

export function StepperValue({ onPress, ...adjustable }: StepperValueProps) {
  return (
    <Pressable {...getAdjustableProps(adjustable)} onPress={onPress} style={styles.value}>
      <Text variant="control" isTabular numberOfLines={1}>
        {adjustable.valueText}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({ value: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' } });
