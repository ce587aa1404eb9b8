import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { FieldError } from '../../../components/FieldError';
import { Column, Row } from '../../../components/Stack';
import { useIsContractor } from '../../../hooks/useIsContractor';
import type { WorkingQuoteProps } from '../useWorkingQuote';
import { DepositSheet } from './DepositSheet';
import { DepositTile } from './DepositTile';
import { PercentTile } from './PercentTile';
import type { PercentField } from './usePercentField';

type RateTilesProps = WorkingQuoteProps & { markupField: PercentField; taxField: PercentField };

export function RateTiles({ quote, markupField, taxField }: RateTilesProps) {
  const isContractor = useIsContractor();
  const [isDepositSheetOpen, setIsDepositSheetOpen] = useState(false);

  return (
    <Column gap="xsmall">
      <Row align="stretch" style={styles.tiles}>
        {isContractor && <PercentTile {...markupField} label="Markup" />}
        <PercentTile {...taxField} label="Tax" />
        <DepositTile settings={quote.settings} onPress={() => setIsDepositSheetOpen(true)} />
      </Row>
      <FieldError message={markupField.error} />
      <FieldError message={taxField.error} />
      {isDepositSheetOpen && <DepositSheet quote={quote} onClose={() => setIsDepositSheetOpen(false)} />}
    </Column>
  );
}

const styles = StyleSheet.create({ tiles: { flexWrap: 'wrap' } });
