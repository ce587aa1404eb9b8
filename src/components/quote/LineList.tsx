import { formatLineQuantity, formatMoney, type PricedLine } from '@patiowright/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BORDER_WIDTH, SPACING } from '../../constants/layout';
import { useAppTheme } from '../../hooks/useAppTheme';
import { Button } from '../Button';
import { formatLineAmount } from './formatLineAmount';
import { LineRow } from './LineRow';
import { useClientView } from './useClientView';

const LINES_PER_PAGE = 25;

type LineListProps = { lines: PricedLine[]; onEditLine?: (lineId: string) => void };

function describeLine(line: PricedLine, isClientView: boolean): string | null {
  if (line.isCustomerSupplied) {
    return 'Already owned';
  }
  if (line.qty === 1 && line.unit === 'each') {
    return null;
  }
  const quantity = formatLineQuantity(line);
  if (isClientView) {
    return line.unit === 'each' ? `Quantity ${quantity}` : quantity;
  }
  return `${quantity} × ${formatMoney(line.unitCents)}`;
}

export function LineList({ lines, onEditLine }: LineListProps) {
  const { colors } = useAppTheme();
  const { isClientView } = useClientView();
  const [visibleCount, setVisibleCount] = useState(LINES_PER_PAGE);
  return (
    <View style={[styles.list, { backgroundColor: colors.background, borderColor: colors.border }]}>
      {lines.slice(0, visibleCount).map(line => (
        <LineRow
          key={line.id}
          lineId={line.id}
          description={line.description}
          detail={describeLine(line, isClientView)}
          amount={formatLineAmount(line, isClientView)}
          onEdit={onEditLine}
        />
      ))}
      {lines.length > visibleCount && (
        <Button
          label="Show more lines"
          variant="text"
          isCompact
          onPress={() => setVisibleCount(visibleCount + LINES_PER_PAGE)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ list: { paddingVertical: SPACING.xsmall, borderTopWidth: BORDER_WIDTH } });
