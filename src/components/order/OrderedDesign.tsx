import type { OrderSummary } from '@patiowright/core';
import { StyleSheet } from 'react-native';
import { DesignPreview } from '../design/DesignPreview';
import { SeparatedText } from '../SeparatedText';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { orderPreviewStyles } from './orderPreviewStyles';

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
        style={[orderPreviewStyles.preview, !isStacked && orderPreviewStyles.smallPreview]}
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
        <SeparatedText variant="caption" color="textSecondary" isTabular>
          {caption}
        </SeparatedText>
      </Column>
    </Stack>
  );
}

const styles = StyleSheet.create({ stack: { flexGrow: 1 } });
