import {
  formatCount,
  formatLineQuantity,
  formatMoney,
  type PricedLine,
  type QuoteGroup,
  type QuoteGroupId,
} from '@patiowright/core';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { SPACING } from '../../constants/layout';
import { DURATIONS_MS } from '../../constants/motion';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { Button } from '../Button';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { LineRow } from './LineRow';
import { useClientView } from './useClientView';

const LINES_PER_PAGE = 25;
const ENTERING = FadeIn.duration(DURATIONS_MS.medium);
const GROUP_ICONS: Record<QuoteGroupId, IconName> = {
  island: 'wall',
  appliances: 'grill-outline',
  extras: 'hammer-wrench',
};

type LineGroupProps = {
  group: QuoteGroup;
  isInitiallyExpanded: boolean;
  onEditLine?: (lineId: string) => void;
};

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

export function LineGroup({ group, isInitiallyExpanded, onEditLine }: LineGroupProps) {
  const { isClientView } = useClientView();
  const isNarrow = useIsNarrowWindow();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const [visibleCount, setVisibleCount] = useState(LINES_PER_PAGE);
  const formatAmount = ({ costCents, markedUpCents }: PricedLine | QuoteGroup) =>
    formatMoney(isClientView ? markedUpCents : costCents);
  const lineCount = group.lines.length;
  const countText = formatCount(lineCount, 'item');

  return (
    <>
      <ListRow
        aria-label={`${group.title}, ${countText}, ${formatAmount(group)}`}
        aria-expanded={isExpanded}
        title={group.title}
        subtitle={countText}
        value={formatAmount(group)}
        leading={!isNarrow && <IconTile icon={GROUP_ICONS[group.id]} />}
        trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Animated.View entering={ENTERING} style={styles.lines}>
          {group.lines.slice(0, visibleCount).map(line => (
            <LineRow
              key={line.id}
              lineId={line.id}
              description={line.description}
              detail={describeLine(line, isClientView)}
              amount={formatAmount(line)}
              onEdit={onEditLine}
            />
          ))}
          {lineCount > visibleCount && (
            <Button
              label="Show more lines"
              variant="text"
              isCompact
              onPress={() => setVisibleCount(visibleCount + LINES_PER_PAGE)}
            />
          )}
        </Animated.View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ lines: { paddingBottom: SPACING.xsmall } });
