import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut, LinearTransition } from 'react-native-reanimated';
import { ICON_SIZES, MIN_TOUCH_SIZE, SPACING } from '../../constants/layout';
import { DURATIONS_MS } from '../../constants/motion';
import { Icon } from '../Icon';
import { Column } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const ENTERING = FadeIn.duration(DURATIONS_MS.medium);
const EXITING = FadeOut.duration(DURATIONS_MS.short);
const LAYOUT_TRANSITION = LinearTransition.duration(DURATIONS_MS.medium);

type LineRowProps = {
  lineId: string;
  description: string;
  detail: string | null;
  amount: string;
  onEdit?: (lineId: string) => void;
};

/** Takes only strings and a stable callback, so that typing a percent redraws none of a long quote's lines. */
export const LineRow = memo(PlainLineRow);

function PlainLineRow({ lineId, description, detail, amount, onEdit }: LineRowProps) {
  const label = `${description}, ${amount}`;
  const content = (
    <>
      <Column isFlexible>
        <Text variant="label" weight="regular">
          {description}
        </Text>
        {detail ? (
          <Text variant="caption" color="textSecondary" isTabular>
            {detail}
          </Text>
        ) : null}
      </Column>
      <Text variant="label" weight="regular" isTabular>
        {amount}
      </Text>
      <View style={styles.icon}>{onEdit && <Icon name="pencil-outline" size="small" color="textSecondary" />}</View>
    </>
  );
  const rowProps = {
    'aria-label': label,
    accessibilityHint: detail ?? undefined,
    style: styles.row,
    children: content,
  };

  return (
    <Animated.View entering={ENTERING} exiting={EXITING} layout={LAYOUT_TRANSITION}>
      {onEdit ? (
        <Touchable {...rowProps} onPress={() => onEdit(lineId)} />
      ) : (
        <View {...rowProps} accessible role="group" />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.medium,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.large,
    paddingVertical: SPACING.small,
  },
  icon: { width: ICON_SIZES.small, marginHorizontal: -SPACING.xxsmall },
});
