import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import type { ColorName } from '../constants/colors';
import { CONTROL_HEIGHT, DISABLED_OPACITY, SPACING } from '../constants/layout';
import { Icon, type IconName } from './Icon';
import { SeparatedText } from './SeparatedText';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_LINE_COUNT = 3;

type ListRowProps = AccessibilityProps & {
  title: string;
  subtitle?: string | null;
  maxTitleLineCount?: number;
  maxSubtitleLineCount?: number;
  value?: string;
  /** The color of the title and the icon. */
  color?: ColorName;
  icon?: IconName;
  leading?: ReactNode;
  /** Content that is pressed with the row, such as a StatusBadge. */
  trailing?: ReactNode;
  /** A pressable row shows a chevron unless this is another icon or null. */
  trailingIcon?: IconName | null;
  /** A separate control after the row, such as an IconButton or a Switch. */
  control?: ReactNode;
  isDisabled?: boolean;
  onPress?: () => void;
};

export function ListRow({
  title,
  subtitle,
  maxTitleLineCount = MAX_LINE_COUNT,
  maxSubtitleLineCount = MAX_LINE_COUNT,
  value,
  color,
  icon,
  leading,
  trailing,
  control,
  isDisabled,
  onPress,
  trailingIcon = onPress && 'chevron-right',
  ...accessibilityProps
}: ListRowProps) {
  const titleWeight = leading || (subtitle && !icon) ? 'semibold' : 'medium';
  const leadingContent = icon ? <Icon name={icon} color={color} /> : leading;
  const fadeStyle = isDisabled && styles.faded;
  const content = (
    <>
      {leadingContent ? <View style={fadeStyle}>{leadingContent}</View> : null}
      <Column isFlexible>
        <SeparatedText weight={titleWeight} color={color} numberOfLines={maxTitleLineCount} style={fadeStyle}>
          {title}
        </SeparatedText>
        {subtitle ? (
          <SeparatedText variant="caption" color="textSecondary" numberOfLines={maxSubtitleLineCount}>
            {subtitle}
          </SeparatedText>
        ) : null}
      </Column>
      {value ? (
        <Text align="right" isTabular numberOfLines={MAX_LINE_COUNT} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
      {trailingIcon && (
        <View style={styles.trailingIcon}>
          <Icon name={trailingIcon} color="textSecondary" />
        </View>
      )}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          {...accessibilityProps}
          isDisabled={isDisabled}
          onPress={onPress}
          style={[styles.content, styles.opaque]}
        >
          {content}
        </Touchable>
      ) : (
        <View {...accessibilityProps} style={styles.content}>
          {content}
        </View>
      )}
      {control ? <Row style={styles.control}>{control}</Row> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: CONTROL_HEIGHT,
    gap: SPACING.medium,
    paddingHorizontal: SPACING.large,
    paddingVertical: 10,
  },
  // A disabled row does not fade as a whole, because its subtitle says why it is disabled.
  opaque: { opacity: 1 },
  faded: { opacity: DISABLED_OPACITY },
  value: { maxWidth: '50%' },
  trailingIcon: { marginHorizontal: -SPACING.xsmall },
  control: { marginLeft: -SPACING.small, paddingRight: SPACING.medium },
});
