import type { AccessibilityProps } from 'react-native';

export type Adjustable = {
  label: string;
  value: number;
  valueText: string;
  onAdjust: (direction: 1 | -1) => void;
  /** For a view that is not pressable. */
  onActivate?: () => void;
};

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Returns the props of a view whose value a screen reader steps up and down. */
export function getAdjustableProps({ label, value, valueText, onAdjust, onActivate }: Adjustable): AccessibilityProps {
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    'aria-label': label,
    // The native property is an integer; aria-valuetext carries the exact value.
    'aria-valuenow': Math.round(value),
    'aria-valuetext': valueText,
    accessibilityActions: onActivate ? [{ name: 'activate' }, ...ADJUST_ACTIONS] : ADJUST_ACTIONS,
    onAccessibilityAction({ nativeEvent: { actionName } }) {
      if (actionName === 'activate') {
        onActivate?.();
      } else {
        onAdjust(actionName === 'increment' ? 1 : -1);
      }
    },
  };
}
