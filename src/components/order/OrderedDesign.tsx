import type { OrderSummary } from '@patiowright/core';
import { StyleSheet } from 'react-native';
import { RADII } from '../../constants/layout';
import { DesignPreview } from '../design/DesignPreview';
import { Column, Row } from '../Stack';
import { Text } from '../Text';

type OrderedDesignProps = {
  design: Pick<OrderSummary, 'designName' | 'clientName' | 'spec' | 'thumbnailUrl'>;
  caption: string;
};

export function OrderedDesign({ design, caption }: OrderedDesignProps) {
  return (
    <Row gap="medium">
      <DesignPreview spec={design.spec} thumbnailUrl={design.thumbnailUrl} isCompact style={styles.preview} />
      <Column gap="xxsmall" isFlexible>
        <Text variant="heading" numberOfLines={2}>
          {design.designName}
        </Text>
        {design.clientName ? (
          <Text variant="label" weight="regular" numberOfLines={1}>
            {design.clientName}
          </Text>
        ) : null}
        <Text variant="caption" color="textSecondary" isTabular>
          {caption}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  preview: { width: '34%', maxWidth: 160, aspectRatio: 3 / 2, borderRadius: RADII.small },
});
