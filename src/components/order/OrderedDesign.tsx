import type { OrderSummary } from '@patiowright/core';
import { StyleSheet } from 'react-native';
import { RADII } from '../../constants/layout';
import { DesignPreview } from '../design/DesignPreview';
import { Column, Row } from '../Stack';
import { Text } from '../Text';

type OrderedDesignProps = {
  design: Pick<OrderSummary, 'designName' | 'clientName' | 'spec' | 'thumbnailUrl'>;
  caption: string;
  /** Puts a full-width picture above the text. */
  isStacked?: boolean;
};

export function OrderedDesign({ design, caption, isStacked }: OrderedDesignProps) {
  const Stack = isStacked ? Column : Row;
  return (
    <Stack gap="medium" style={styles.stack}>
      <DesignPreview
        spec={design.spec}
        thumbnailUrl={design.thumbnailUrl}
        isCompact
        style={[styles.preview, !isStacked && styles.smallPreview]}
      />
      <Column gap="xxsmall" isFlexible={!isStacked}>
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
    </Stack>
  );
}

const styles = StyleSheet.create({
  stack: { flexGrow: 1 },
  preview: { aspectRatio: 3 / 2, borderRadius: RADII.small },
  smallPreview: { width: '34%', maxWidth: 160 },
});
