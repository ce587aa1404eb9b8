import { formatOverallSize, type DesignSpec } from '@patiowright/core';
import { StyleSheet } from 'react-native';
import type { IconName } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { SeparatedText } from '../../../components/SeparatedText';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useVoiceOverAnnouncement } from '../../../components/useVoiceOverAnnouncement';
import type { Tone } from '../../../constants/colors';
import { MAX_DIALOG_WIDTH, RADII, SHADOWS, SPACING } from '../../../constants/layout';
import { useAppTheme } from '../../../hooks/useAppTheme';
import type { ArPhase } from './useArSession';

type Coaching = { icon: IconName; tone: Tone; title: string; message: string };

function getCoaching(phase: ArPhase, spec: DesignSpec): Coaching {
  switch (phase) {
    case 'findingGround':
      return {
        icon: 'cellphone-screenshot',
        tone: 'primary',
        title: 'Looking for the ground',
        message: 'Point your phone at the patio and move it slowly from side to side.',
      };
    case 'readyToPlace':
      return {
        icon: 'gesture-tap',
        tone: 'success',
        title: 'Ground found',
        message: 'Aim the ring where the front of the kitchen goes, then tap.',
      };
    case 'placed':
      return {
        icon: 'ruler',
        tone: 'dimension',
        title: `Full size · ${formatOverallSize(spec)}`,
        message: 'Drag to move it. Twist to turn it.',
      };
    case 'trackingLost':
      return {
        icon: 'alert-outline',
        tone: 'warning',
        title: 'Lost track of the ground',
        message: 'Slow down, and point at a well-lit spot that you’ve already scanned.',
      };
  }
}

export function ArCoaching({ phase, spec }: { phase: ArPhase; spec: DesignSpec }) {
  const { colors } = useAppTheme();
  const { icon, tone, title, message } = getCoaching(phase, spec);
  useVoiceOverAnnouncement(`${title}. ${message}`);
  return (
    <Row gap="medium" style={[styles.card, { backgroundColor: colors.surface }]}>
      <IconTile icon={icon} tone={tone} />
      <Column accessible role="alert" aria-live="polite" isFlexible>
        <SeparatedText weight="semibold">{title}</SeparatedText>
        <Text variant="caption" color="textSecondary">
          {message}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {
    width: '100%',
    maxWidth: MAX_DIALOG_WIDTH,
    padding: SPACING.medium,
    borderRadius: RADII.card,
    boxShadow: SHADOWS.floating,
  },
});
