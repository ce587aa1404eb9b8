import { Pressable, StyleSheet } from 'react-native';
import { Text } from '../Text';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

type StepperValueProps = {
  label: string;
  value: number;
  text: string;
  isDisabled?: boolean;
  onIncrease: () => void;
  onDecrease: () => void;
  onPress?: () => void;
};

export function StepperValue({ label, value, text, isDisabled, onIncrease, onDecrease, onPress }: StepperValueProps) {
  return (
    <Pressable
      accessibilityRole="adjustable"
      aria-label={label}
      // The native property is an integer; aria-valuetext carries the exact value.
      aria-valuenow={Math.round(value)}
      aria-valuetext={text}
      accessibilityActions={isDisabled ? undefined : ADJUST_ACTIONS}
      onAccessibilityAction={event => (event.nativeEvent.actionName === 'increment' ? onIncrease() : onDecrease())}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.value}
    >
      <Text variant="control" color={isDisabled ? 'textSecondary' : 'text'} isTabular numberOfLines={1}>
        {text}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({ value: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' } });
