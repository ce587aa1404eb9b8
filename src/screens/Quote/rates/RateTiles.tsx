import { formatWholeDollars } from '@patiowright/core';
import { useState } from 'react';
import { Card } from '../../../components/Card';
import { FieldError } from '../../../components/FieldError';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useIsContractor } from '../../../hooks/useIsContractor';
import type { WorkingQuoteProps } from '../useWorkingQuote';
import { DepositSheet } from './DepositSheet';
import { PercentTile } from './PercentTile';
import { tileStyles } from './tileStyles';
import type { PercentField } from './usePercentField';

type RateTilesProps = WorkingQuoteProps & { markupField: PercentField; taxField: PercentField };

export function RateTiles({ quote, markupField, taxField }: RateTilesProps) {
  const isContractor = useIsContractor();
  const [isDepositSheetOpen, setIsDepositSheetOpen] = useState(false);
  const { depositPct, fixedDepositCents } = quote.settings;
  const [depositText, depositUnit] = fixedDepositCents
    ? [formatWholeDollars(fixedDepositCents), '']
    : [depositPct, '%'];

  return (
    <Column gap="xsmall">
      <Row align="stretch">
        {isContractor && <PercentTile {...markupField} label="Markup" />}
        <PercentTile {...taxField} label="Tax" />
        <Card
          aria-label={`Deposit, ${depositText}${depositUnit}`}
          onPress={() => setIsDepositSheetOpen(true)}
          style={[tileStyles.tile, fixedDepositCents !== undefined && tileStyles.amountTile]}
        >
          <Row gap="xxsmall">
            <Text variant="caption" color="textSecondary">
              Deposit
            </Text>
            <Icon name="chevron-down" size="xsmall" color="textSecondary" />
          </Row>
          <Text variant="control">
            {depositText}
            <Text variant="control" color="textSecondary">{` ${depositUnit}`}</Text>
          </Text>
        </Card>
      </Row>
      <FieldError message={markupField.error} />
      <FieldError message={taxField.error} />
      {isDepositSheetOpen && <DepositSheet quote={quote} onClose={() => setIsDepositSheetOpen(false)} />}
    </Column>
  );
}
