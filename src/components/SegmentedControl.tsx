import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';
import { MIN_TOUCH_SIZE, RADII, SHADOWS, SPACING } from '../constants/layout';
import { useAppTheme } from '../hooks/useAppTheme';
import { useTransitionStyle } from '../hooks/useTransitionStyle';
import { Icon } from './Icon';
import type { SingleSelectProps } from './option';
import { getSelectionProps } from './selectionProps';
import { Text } from './Text';
import { Touchable } from './Touchable';

const THUMB_INSET = 3;

type SegmentedControlProps<Value> = SingleSelectProps<Value> & {
  /** `tab` where the control switches views, `radio` where it sets a value. */
  optionRole?: 'tab' | 'radio';
  style?: StyleProp<ViewStyle>;
};

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  optionRole = 'tab',
  style,
}: SegmentedControlProps<Value>) {
  const { colors } = useAppTheme();
  const transition = useTransitionStyle('left');
  const selectedIndex = options.findIndex(option => option.value === value);
  const segmentPct = 100 / options.length;

  return (
    <View
      role={optionRole === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceMuted }, style]}
    >
      {selectedIndex >= 0 && (
        <Animated.View
          style={[styles.thumbSlot, transition, { width: `${segmentPct}%`, left: `${selectedIndex * segmentPct}%` }]}
        >
          <View style={[styles.thumb, { backgroundColor: colors.surfaceRaised }]} />
        </Animated.View>
      )}
      {options.map((option, index) => {
        const isSelected = index === selectedIndex;
        const color = isSelected ? 'text' : 'textSecondary';
        return (
          <Touchable
            key={String(option.value)}
            aria-label={option.label}
            {...getSelectionProps(optionRole, isSelected)}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            {option.icon && <Icon name={option.icon} size="small" color={color} />}
            <Text
              variant="label"
              weight={isSelected ? 'semibold' : 'medium'}
              color={color}
              align="center"
              style={styles.label}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADII.control },
  thumbSlot: { position: 'absolute', top: 0, bottom: 0, padding: THUMB_INSET },
  thumb: { flex: 1, borderRadius: RADII.control - THUMB_INSET, boxShadow: SHADOWS.control },
  segment: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    padding: SPACING.xsmall,
    borderRadius: RADII.control,
  },
  label: { flexShrink: 1 },
});
