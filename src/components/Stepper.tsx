import { clamp } from '@patiowright/core';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, RADII } from '../constants/layout';
import { useAppTheme } from '../hooks/useAppTheme';
import { useStableCallback } from '../hooks/useStableCallback';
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
  /** Omit `min` and `max` where the caller clamps the value and explains the limit. */
  min?: number;
  max?: number;
  /** Lets the user tap the value and type another. */
  textEntry?: StepperTextEntry;
  variant?: keyof typeof VARIANT_ICONS;
  isCompact?: boolean;
};

export const Stepper = memo(PlainStepper);

function PlainStepper({
  label,
  value,
  onChange,
  formatValue = String,
  min = -Infinity,
  max = Infinity,
  textEntry,
  variant = 'amount',
  isCompact,
  onHoldStart,
  onHoldEnd,
}: StepperProps) {
  const { colors } = useAppTheme();
  const [isTyping, setIsTyping] = useState(false);
  const icons = VARIANT_ICONS[variant];
  const holdCallbacks = {
    onHoldStart: useStableCallback(() => onHoldStart?.()),
    onHoldEnd: useStableCallback(() => onHoldEnd?.()),
  };

  const changeValue = (requestedValue: number) => {
    setIsTyping(false);
    const clampedValue = clamp(requestedValue, min, max);
    if (clampedValue !== value) {
      onChange(clampedValue);
    }
  };
  const stepValue = (direction: 1 | -1) => changeValue(value + direction);

  return (
    <View style={[styles.stepper, { backgroundColor: colors.surfaceMuted }]}>
      <StepButton
        {...holdCallbacks}
        label={`Decrease ${label}`}
        icon={icons.decrease}
        isAtLimit={value <= min}
        onPress={() => stepValue(-1)}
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
            valueText={formatValue(value)}
            onAdjust={stepValue}
            onPress={textEntry && (() => setIsTyping(true))}
          />
        )}
      </View>
      <StepButton
        {...holdCallbacks}
        label={`Increase ${label}`}
        icon={icons.increase}
        isAtLimit={value >= max}
        onPress={() => stepValue(1)}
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
