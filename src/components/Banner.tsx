import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { TONE_COLORS, type Tone } from '../constants/colors';
import { RADII, SPACING } from '../constants/layout';
import { useAppTheme } from '../hooks/useAppTheme';
import { useIsNarrowWindow } from '../hooks/useIsNarrowWindow';
import type { Action } from './action';
import { Icon, type IconName } from './Icon';
import { InlineAction } from './InlineAction';
import { Row } from './Stack';
import { Text } from './Text';
import { getToneIcon } from './toneIcons';
import { useVoiceOverAnnouncement } from './useVoiceOverAnnouncement';

/** In a narrow window, a longer message takes the full width and the action moves below it. */
const MAX_INLINE_MESSAGE_LENGTH = 48;

type BannerProps = {
  /** Bold words before the message, on the same line. */
  title?: string;
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
  style?: StyleProp<ViewStyle>;
};

export function Banner({ title, message, tone = 'warning', icon = getToneIcon(tone), action, style }: BannerProps) {
  const { colors } = useAppTheme();
  const { container, content } = TONE_COLORS[tone];
  const isStacked = useIsNarrowWindow() && action && message.length > MAX_INLINE_MESSAGE_LENGTH;
  useVoiceOverAnnouncement(tone === 'error' ? message : null);
  return (
    <View style={[styles.banner, !isStacked && styles.row, { backgroundColor: colors[container] }, style]}>
      <Row
        isFlexible={!isStacked}
        style={[styles.content, isStacked ? styles.contentAboveAction : action && styles.contentBeforeAction]}
      >
        <Icon name={icon} size="small" color={content} />
        <Text role="alert" aria-live="polite" variant="label" weight="regular" color={content} isFlexible>
          {title ? <Text variant="label" weight="semibold" color={content}>{`${title} `}</Text> : null}
          {message}
        </Text>
      </Row>
      {action && <InlineAction {...action} color={content} isStacked={isStacked} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: RADII.control },
  row: { flexDirection: 'row', alignItems: 'center' },
  content: { gap: 10, paddingLeft: 14, paddingRight: SPACING.large, paddingVertical: 10 },
  contentAboveAction: { marginBottom: -SPACING.large },
  contentBeforeAction: { paddingRight: 0 },
});
