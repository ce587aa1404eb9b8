import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, RADII } from '../../constants/layout';
import { HOLD_REPEAT } from '../../constants/motion';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';
import { useHoldRepeat, type HoldCallbacks } from './useHoldRepeat';

type StepButtonProps = HoldCallbacks & {
  label: string;
  icon: IconName;
  isAtLimit: boolean;
  onStep: () => void;
};

export function StepButton({ label, icon, isAtLimit, onStep, ...holdCallbacks }: StepButtonProps) {
  const { startHold, endHold } = useHoldRepeat(onStep, holdCallbacks);
  return (
    <Touchable
      aria-label={label}
      delayLongPress={HOLD_REPEAT.delayMs}
      onPress={onStep}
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
