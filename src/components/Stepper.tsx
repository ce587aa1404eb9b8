import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, RADII } from '../constants/layout';
import { useAppTheme } from '../hooks/useAppTheme';
import { StepButton } from './stepperParts/StepButton';
import { StepperInput, type StepperTextEntry } from './stepperParts/StepperInput';
import { StepperValue } from './stepperParts/StepperValue';
import type { HoldCallbacks } from './stepperParts/useHoldRepeat';

const VALUE_WIDTH = 68;

const VARIANT_ICONS = {
  amount: { decrease: 'minus', increase: 'plus' },
  position: { decrease: 'chevron-left', increase: 'chevron-right' },
} as const;

type StepperProps = HoldCallbacks & {
  label: string;
  value: number;
  onChange: (value: number) => void;
  formatValue?: (value: number) => string;
  step?: number;
  /** Omit `min` and `max` where the caller clamps the value and explains the limit. */
  min?: number;
  max?: number;
  /** Lets the user tap the value and type another. */
  textEntry?: StepperTextEntry;
  variant?: keyof typeof VARIANT_ICONS;
  isCompact?: boolean;
  isDisabled?: boolean;
};

export function Stepper({
  label,
  value,
  onChange,
  formatValue = String,
  step = 1,
  min = -Infinity,
  max = Infinity,
  textEntry,
  variant = 'amount',
  isCompact,
  ...buttonProps
}: StepperProps) {
  const { colors } = useAppTheme();
  const [isTyping, setIsTyping] = useState(false);
  const icons = VARIANT_ICONS[variant];

  const changeValue = (requestedValue: number) => {
    setIsTyping(false);
    const clampedValue = Math.min(max, Math.max(min, requestedValue));
    if (clampedValue !== value) {
      onChange(clampedValue);
    }
  };
  const decreaseValue = () => changeValue(value - step);
  const increaseValue = () => changeValue(value + step);

  return (
    <View style={[styles.stepper, { backgroundColor: colors.surfaceMuted }]}>
      <StepButton
        {...buttonProps}
        label={`Decrease ${label}`}
        icon={icons.decrease}
        isAtLimit={value <= min}
        onStep={decreaseValue}
      />
      <View style={[styles.value, isCompact && styles.compactValue, isTyping && styles.input]}>
        {textEntry && isTyping ? (
          <StepperInput
            {...textEntry}
            label={label}
            initialText={formatValue(value)}
            onSubmit={changeValue}
            onClose={() => setIsTyping(false)}
          />
        ) : (
          <StepperValue
            label={label}
            value={value}
            text={formatValue(value)}
            isDisabled={buttonProps.isDisabled}
            onIncrease={increaseValue}
            onDecrease={decreaseValue}
            onPress={textEntry && (() => setIsTyping(true))}
          />
        )}
      </View>
      <StepButton
        {...buttonProps}
        label={`Increase ${label}`}
        icon={icons.increase}
        isAtLimit={value >= max}
        onStep={increaseValue}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', height: MIN_TOUCH_SIZE, borderRadius: RADII.control },
  value: { flexDirection: 'row', flexGrow: 1, minWidth: VALUE_WIDTH },
  compactValue: { minWidth: MIN_TOUCH_SIZE },
  input: { width: VALUE_WIDTH },
});
