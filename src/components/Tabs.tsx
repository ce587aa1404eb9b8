import { StyleSheet, View } from 'react-native';
import { BORDER_WIDTH, MIN_TOUCH_SIZE, SCREEN_PADDING, SELECTED_BORDER_WIDTH, SPACING } from '../constants/layout';
import { useAppTheme } from '../hooks/useAppTheme';
import { HorizontalScroll } from './HorizontalScroll';
import type { SingleSelectProps } from './option';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TAB_PADDING = SPACING.small;

export function Tabs<Value>({ label, options, value, onChange }: SingleSelectProps<Value>) {
  const { colors } = useAppTheme();
  return (
    <HorizontalScroll
      role="tablist"
      aria-label={label}
      style={[styles.list, { borderColor: colors.border }]}
      contentContainerStyle={styles.content}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.tab}
          >
            <Text weight={isSelected ? 'semibold' : 'regular'} color={isSelected ? 'text' : 'textSecondary'}>
              {option.label}
            </Text>
            {isSelected && <View style={[styles.underline, { backgroundColor: colors.text }]} />}
          </Touchable>
        );
      })}
    </HorizontalScroll>
  );
}

const styles = StyleSheet.create({
  list: { borderBottomWidth: BORDER_WIDTH },
  content: { gap: SPACING.medium, paddingHorizontal: SCREEN_PADDING - TAB_PADDING },
  tab: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: TAB_PADDING,
  },
  underline: { position: 'absolute', left: TAB_PADDING, right: TAB_PADDING, bottom: 0, height: SELECTED_BORDER_WIDTH },
});
