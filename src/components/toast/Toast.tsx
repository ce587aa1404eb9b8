import { StyleSheet } from 'react-native';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { MAX_SHEET_WIDTH, RADII, SHADOWS, SPACING } from '../../constants/layout';
import { DURATIONS_MS } from '../../constants/motion';
import { useAppTheme } from '../../hooks/useAppTheme';
import { Icon } from '../Icon';
import { InlineAction } from '../InlineAction';
import { Text } from '../Text';
import { getToneIcon } from '../toneIcons';
import { Touchable } from '../Touchable';
import type { ToastOptions } from './ToastContext';

const ENTERING = FadeInDown.duration(DURATIONS_MS.medium);
const EXITING = FadeOut.duration(DURATIONS_MS.short);

type ToastProps = ToastOptions & { onDismiss: () => void };

export function Toast({ message, tone = 'info', action, onDismiss }: ToastProps) {
  const { colors } = useAppTheme();
  const runAction = () => {
    onDismiss();
    action?.onPress();
  };

  return (
    <Animated.View
      entering={ENTERING}
      exiting={EXITING}
      style={[styles.toast, { backgroundColor: colors.inverseSurface }]}
    >
      <Touchable role="alert" onPress={onDismiss} style={styles.content}>
        {!action && <Icon name={getToneIcon(tone)} color={tone === 'error' ? 'inversePrimary' : 'inverseText'} />}
        <Text variant="label" weight="regular" color="inverseText" isFlexible>
          {message}
        </Text>
      </Touchable>
      {action && <InlineAction label={action.label} color="inversePrimary" onPress={runAction} />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: MAX_SHEET_WIDTH,
    borderRadius: RADII.control,
    boxShadow: SHADOWS.overlay,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.medium,
    minHeight: 48,
    paddingHorizontal: SPACING.large,
    paddingVertical: SPACING.medium,
    borderRadius: RADII.control,
  },
});
