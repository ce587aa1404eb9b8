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
/** An action with a longer label moves below the message. */
const MAX_INLINE_LABEL_LENGTH = 16;

type ToastProps = ToastOptions & { onDismiss: () => void; onHeightChange: (height: number) => void };

export function Toast({ message, tone = 'info', action, onDismiss, onHeightChange }: ToastProps) {
  const { colors } = useAppTheme();
  const isStacked = action && action.label.length > MAX_INLINE_LABEL_LENGTH;
  const runAction = () => {
    onDismiss();
    action?.onPress();
  };

  return (
    <Animated.View
      entering={ENTERING}
      exiting={EXITING}
      onLayout={event => onHeightChange(event.nativeEvent.layout.height)}
      style={[styles.toast, !isStacked && styles.row, { backgroundColor: colors.inverseSurface }]}
    >
      <Touchable
        role="alert"
        onPress={onDismiss}
        style={[styles.content, isStacked ? styles.contentAboveAction : styles.contentInRow]}
      >
        {!action && <Icon name={getToneIcon(tone)} color={tone === 'error' ? 'inversePrimary' : 'inverseText'} />}
        <Text variant="label" weight="regular" color="inverseText" isFlexible>
          {message}
        </Text>
      </Touchable>
      {action && <InlineAction label={action.label} color="inversePrimary" isStacked={isStacked} onPress={runAction} />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    width: '100%',
    maxWidth: MAX_SHEET_WIDTH,
    borderRadius: RADII.control,
    boxShadow: SHADOWS.overlay,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.medium,
    minHeight: 48,
    paddingHorizontal: SPACING.large,
    paddingVertical: SPACING.medium,
    borderRadius: RADII.control,
  },
  contentInRow: { flex: 1 },
  contentAboveAction: { marginBottom: -SPACING.large },
});
