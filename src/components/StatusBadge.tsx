import { StyleSheet } from 'react-native';
import { TONE_COLORS, type Tone } from '../constants/colors';
import { RADII, SPACING } from '../constants/layout';
import { useAppTheme } from '../hooks/useAppTheme';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

type StatusBadgeProps = { label: string; tone?: Tone; icon?: IconName };

export function StatusBadge({ label, tone = 'neutral', icon }: StatusBadgeProps) {
  const { colors } = useAppTheme();
  const { container, content } = TONE_COLORS[tone];
  return (
    <Row gap="xsmall" style={[styles.badge, { backgroundColor: colors[container] }]}>
      {icon && <Icon name={icon} size="xsmall" color={content} />}
      <Text variant="badge" color={content} numberOfLines={1}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 10, paddingVertical: SPACING.xsmall, borderRadius: RADII.pill },
});
