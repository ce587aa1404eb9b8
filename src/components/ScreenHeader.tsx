import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SCREEN_PADDING, SPACING } from '../constants/layout';
import { useIsNarrowWindow } from '../hooks/useIsNarrowWindow';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';

type ScreenHeaderProps = {
  title?: string;
  subtitle?: string;
  /** Follows the subtitle after a dot, and stays whole when the subtitle is truncated. */
  subtitleDetail?: string;
  onBack?: () => void;
  onClose?: () => void;
  actions?: ReactNode;
};

export function ScreenHeader({ title, subtitle, subtitleDetail, onBack, onClose, actions }: ScreenHeaderProps) {
  const hasLeadingButton = Boolean(onBack ?? onClose);
  const isNarrow = useIsNarrowWindow();
  return (
    <Row gap={isNarrow ? 'xxsmall' : 'xsmall'} style={[styles.header, hasLeadingButton && styles.headerWithButton]}>
      {onBack && <IconButton icon="chevron-left" label="Back" onPress={onBack} />}
      {onClose && <IconButton icon="close" label="Close" onPress={onClose} />}
      <Column isFlexible>
        {title ? (
          <Text role="heading" variant={isNarrow ? 'control' : 'heading'} numberOfLines={1}>
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Row gap="xsmall">
            <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.subtitle}>
              {subtitle}
            </Text>
            {subtitleDetail ? (
              <Text variant="caption" color="textSecondary" style={styles.subtitleDetail}>{`· ${subtitleDetail}`}</Text>
            ) : null}
          </Row>
        ) : null}
      </Column>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 58,
    paddingLeft: SCREEN_PADDING,
    paddingRight: SCREEN_PADDING,
    paddingTop: SPACING.xsmall,
    paddingBottom: SPACING.small,
  },
  headerWithButton: { paddingLeft: SPACING.xsmall },
  subtitle: { flexShrink: 1 },
  subtitleDetail: { flexShrink: 0, marginRight: SPACING.xsmall },
});
