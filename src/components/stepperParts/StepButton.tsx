import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, RADII } from '../../constants/layout';
import { HOLD_REPEAT } from '../../constants/motion';
import { Icon, type IconName } from '../Icon';
import { memoizeButton } from '../memoizeButton';
import { Touchable } from '../Touchable';
import { useHoldRepeat, type HoldCallbacks } from './useHoldRepeat';

type StepButtonProps = HoldCallbacks & {
  label: string;
  icon: IconName;
  isAtLimit: boolean;
  /** Also called for each step of a hold. */
  onPress: () => void;
};

export const StepButton = memoizeButton(PlainStepButton);

function PlainStepButton({ label, icon, isAtLimit, onPress, ...holdCallbacks }: StepButtonProps) {
  const { startHold, endHold } = useHoldRepeat(onPress, holdCallbacks);
  return (
    <Touchable
      aria-label={label}
      delayLongPress={HOLD_REPEAT.delayMs}
      onPress={onPress}
      onLongPress={startHold}
      onPressOut={endHold}
      style={styles.button}
    >
      <Icon name={icon} color={isAtLimit ? 'borderStrong' : 'text'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.control },
});
