import { formatMoney } from '@patiowright/core';
import type { StyleProp, ViewStyle } from 'react-native';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { AnimatedPrice } from '../AnimatedPrice';
import { Column } from '../Stack';
import { Text } from '../Text';

const MIN_SEVEN_FIGURE_CENTS = 100_000_000;

type HeadlineAmountProps = {
  label: string;
  cents: number;
  caption?: string;
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** The main amount of a card or a sheet. */
export function HeadlineAmount({ label, cents, caption, isCompact, style }: HeadlineAmountProps) {
  const largeVariant = useIsNarrowWindow() || cents >= MIN_SEVEN_FIGURE_CENTS ? 'headline' : 'display';
  const accessibilityLabel = [`${label} ${formatMoney(cents)}`, caption].filter(Boolean).join(', ');
  return (
    <Column accessible role="group" aria-label={accessibilityLabel} style={style}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <AnimatedPrice cents={cents} formatCents={formatMoney} variant={isCompact ? 'title' : largeVariant} />
      {caption ? (
        <Text variant="caption" color="textSecondary" isTabular>
          {caption}
        </Text>
      ) : null}
    </Column>
  );
}
