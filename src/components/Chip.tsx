import { StyleSheet } from 'react-native';
import { TONE_COLORS, type ColorName, type ColorPair, type Tone } from '../constants/colors';
import { BORDER_WIDTH, MIN_TOUCH_SIZE, RADII, SPACING } from '../constants/layout';
import { useAppTheme } from '../hooks/useAppTheme';
import type { Action } from './action';
import { Icon, type IconName } from './Icon';
import { InsetPressable } from './InsetPressable';
import { memoizeButton } from './memoizeButton';
import { getSelectionProps, type SelectableRole } from './selectionProps';
import { Text } from './Text';

type ChipColors = ColorPair & { border: ColorName; detail: ColorName };

type ChipProps = Action & {
  /** Secondary text after the label, such as a width or a count. */
  detail?: string;
  icon?: IconName;
  trailingIcon?: IconName;
  tone?: Tone;
  role?: SelectableRole;
  isSelected?: boolean;
  isDisabled?: boolean;
  'aria-label'?: string;
  accessibilityHint?: string;
};

function getChipColors(isSelected: boolean, tone: Tone | undefined): ChipColors {
  if (isSelected) {
    return {
      container: 'inverseSurface',
      border: 'inverseSurface',
      content: 'inverseText',
      detail: 'inverseTextSecondary',
    };
  }
  if (tone) {
    const { container, content } = TONE_COLORS[tone];
    return { container, border: container, content, detail: content };
  }
  return { container: 'surface', border: 'border', content: 'text', detail: 'textSecondary' };
}

export const Chip = memoizeButton(PlainChip);

function PlainChip({
  label,
  detail,
  icon,
  trailingIcon,
  tone,
  role = 'button',
  isSelected = false,
  ...pressableProps
}: ChipProps) {
  const { colors } = useAppTheme();
  const chipColors = getChipColors(isSelected, tone);
  return (
    <InsetPressable
      aria-label={detail ? `${label} ${detail}` : label}
      {...getSelectionProps(role, isSelected)}
      {...pressableProps}
      shapeStyle={[
        styles.chip,
        { backgroundColor: colors[chipColors.container], borderColor: colors[chipColors.border] },
      ]}
    >
      {icon && <Icon name={icon} size="small" color={chipColors.content} />}
      <Text variant="label" weight={tone ? 'semibold' : 'medium'} color={chipColors.content} style={styles.label}>
        {label}
      </Text>
      {detail ? (
        <Text variant="label" color={chipColors.detail} isTabular>
          {detail}
        </Text>
      ) : null}
      {trailingIcon && <Icon name={trailingIcon} size="small" color={chipColors.content} />}
    </InsetPressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    gap: 6,
    minWidth: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xsmall,
    borderWidth: BORDER_WIDTH,
    borderRadius: RADII.card,
  },
  label: { flexShrink: 1 },
});
