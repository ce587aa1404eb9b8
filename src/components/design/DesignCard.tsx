import { formatWholeDollars, ORDER_STATUS_LABELS } from '@patiowright/core';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/layout';
import { useDesignPrice } from '../../hooks/useDesignPrice';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import type { LocalDesign } from '../../store/designs/localDesign';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { OrderStatusBadge } from '../order/OrderStatusBadge';
import { Column, Row } from '../Stack';
import { SyncBadge } from '../sync/SyncBadge';
import { Text } from '../Text';
import { DesignPreview } from './DesignPreview';
import { formatDay } from './formatDay';
import { formatSaveStatus } from './saveStatus';
import { useDesignImages } from './useDesignImages';

type DesignCardProps = { design: LocalDesign; onPress: () => void; onMenuPress?: () => void };

export function DesignCard({ design, onPress, onMenuPress }: DesignCardProps) {
  const { name, client, version } = design;
  const isNarrow = useIsNarrowWindow();
  const images = useDesignImages(design);
  const hasImage = Boolean(images.thumbnailUrl ?? images.bundledImage);
  const priceLabel = formatWholeDollars(useDesignPrice(design.spec, design.markupPct));
  const orderStatus = design.orderStatus === 'cancelled' ? null : design.orderStatus;
  const orderLabel = orderStatus && ORDER_STATUS_LABELS[orderStatus];
  const label = [name, client?.name, priceLabel, formatSaveStatus(design), orderLabel].filter(Boolean).join(', ');
  const price = (
    <Text variant="control" isTabular>
      {priceLabel}
    </Text>
  );

  return (
    <View>
      <Card aria-label={label} onPress={onPress}>
        <View>
          <DesignPreview spec={design.spec} {...images} />
          <Row gap="xsmall" style={[styles.badges, hasImage ? styles.badgesOnPaving : styles.badgesAbovePlan]}>
            {orderStatus && <OrderStatusBadge status={orderStatus} />}
            <SyncBadge saveStatus={design.saveStatus} />
          </Row>
        </View>
        <Row style={[styles.summary, onMenuPress && styles.summaryBeforeMenu]}>
          <Column isFlexible>
            <Text variant="heading" numberOfLines={1}>
              {name}
            </Text>
            <Row gap="xsmall">
              {client && (
                <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.clientName}>
                  {client.name}
                </Text>
              )}
              <Text variant="caption" color="textSecondary" style={styles.lastSave}>
                {client && '· '}
                {version && `v${version} · `}
                {formatDay(design.updatedAt)}
              </Text>
            </Row>
            {isNarrow && price}
          </Column>
          {!isNarrow && price}
        </Row>
      </Card>
      {onMenuPress && (
        <View style={styles.menu}>
          <IconButton
            icon="dots-horizontal"
            label={`Options for ${name}`}
            color="textSecondary"
            onPress={onMenuPress}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { position: 'absolute', left: SPACING.medium, right: SPACING.medium, flexWrap: 'wrap' },
  badgesOnPaving: { bottom: SPACING.small },
  badgesAbovePlan: { top: SPACING.small },
  summary: { paddingHorizontal: SPACING.large, paddingVertical: SPACING.medium },
  summaryBeforeMenu: { paddingRight: MIN_TOUCH_SIZE + SPACING.xsmall },
  clientName: { flexShrink: 1 },
  lastSave: { flexShrink: 0, maxWidth: '100%' },
  menu: { position: 'absolute', right: SPACING.xsmall, bottom: SPACING.medium },
});
