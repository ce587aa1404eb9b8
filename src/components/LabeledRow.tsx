import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import type { ColorName } from '../constants/colors';
import { SPACING } from '../constants/layout';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

export type LabeledRowProps = { label: string; icon?: IconName; leading?: ReactNode };

type ContentProps = AccessibilityProps & {
  /** The color of the label and the icon. */
  color?: ColorName;
  children: ReactNode;
};

/** A row of a ListGroup with a small label above its content. */
export function LabeledRow({
  label,
  icon,
  leading,
  color = 'textSecondary',
  children,
  ...accessibilityProps
}: LabeledRowProps & ContentProps) {
  return (
    <Row {...accessibilityProps} gap="medium" style={styles.row}>
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} color={color} />
        </View>
      )}
      {leading}
      <Column gap="xxsmall" isFlexible>
        <Text variant="caption" weight="medium" color={color}>
          {label}
        </Text>
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.large, paddingVertical: SPACING.medium },
  icon: { alignSelf: 'flex-start', marginTop: SPACING.small },
});
