import { formatMoney, ORDER_STATUS_LABELS, type Order } from '@patiowright/core';
import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { DesignPreview } from '../../components/design/DesignPreview';
import { SUCCESS_MARK_SIZE, SuccessMark } from '../../components/order/SuccessMark';
import { SeparatedText } from '../../components/SeparatedText';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useVoiceOverAnnouncement } from '../../components/useVoiceOverAnnouncement';
import { SPACING } from '../../constants/layout';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { DepositBadge } from './DepositBadge';

type StatusCardProps = { order: Order; isJustPaid: boolean };

export function StatusCard({ order, isJustPaid }: StatusCardProps) {
  const isNarrow = useIsNarrowWindow();
  // The confirmation can arrive while checkout still covers this screen, where the mark's animation would be missed.
  const hasSuccessMark = useIsFocused() && isJustPaid;
  const statusLabel = ORDER_STATUS_LABELS[order.status];
  const depositBadge = <DepositBadge order={order} />;
  useVoiceOverAnnouncement(statusLabel);

  return (
    <Card>
      <View>
        <DesignPreview spec={order.spec} thumbnailUrl={order.thumbnailUrl} />
        {isNarrow && <View style={styles.previewBadge}>{depositBadge}</View>}
        {hasSuccessMark && <SuccessMark outlineColor="surface" style={styles.successMark} />}
      </View>
      <Column gap="xxsmall" style={styles.summary}>
        <Row>
          <Text role="heading" aria-live="polite" variant="title" isFlexible>
            {statusLabel}
          </Text>
          {!isNarrow && depositBadge}
        </Row>
        <SeparatedText variant="caption" color="textSecondary" isTabular>
          {[order.clientName, `Quote total ${formatMoney(order.totalCents)}`].filter(Boolean).join(' · ')}
        </SeparatedText>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  previewBadge: { position: 'absolute', left: SPACING.medium, bottom: SPACING.medium },
  successMark: { position: 'absolute', right: SPACING.large, bottom: -SUCCESS_MARK_SIZE / 2 },
  summary: { paddingHorizontal: SPACING.large, paddingVertical: SPACING.medium },
});
