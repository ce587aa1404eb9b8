import type { OrderSummary } from '@patiowright/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { DesignPreview } from '../../components/design/DesignPreview';
import { ScrollBody } from '../../components/ScrollBody';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useVoiceOverAnnouncement } from '../../components/useVoiceOverAnnouncement';
import { MAX_SHEET_WIDTH, RADII } from '../../constants/layout';

type OrderOutcomeProps = {
  order: OrderSummary;
  title: string;
  /** Centered between the picture and the title. */
  badge: ReactNode;
  children: ReactNode;
};

/** Replaces the form once the quote has an order. */
export function OrderOutcome({ order, title, badge, children }: OrderOutcomeProps) {
  useVoiceOverAnnouncement(title);
  return (
    <ScrollBody>
      <Column gap="medium" justify="center" style={styles.content}>
        <DesignPreview spec={order.spec} thumbnailUrl={order.thumbnailUrl} isCompact style={styles.preview} />
        <Column align="center">{badge}</Column>
        <Text role="heading" aria-live="polite" variant="display" align="center">
          {title}
        </Text>
        {children}
      </Column>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignSelf: 'center', width: '100%', maxWidth: MAX_SHEET_WIDTH },
  preview: { aspectRatio: 3 / 2, borderRadius: RADII.sheet },
});
