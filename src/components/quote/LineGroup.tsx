import { formatCount, type QuoteGroup, type QuoteGroupId } from '@patiowright/core';
import { useState } from 'react';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { AnimatedHeight } from './AnimatedHeight';
import { formatLineAmount } from './formatLineAmount';
import { LineList } from './LineList';
import { useClientView } from './useClientView';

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

/** A group expands when it gains a line, so that the user sees what was added. */
export function LineGroup({ group, isInitiallyExpanded, onEditLine }: LineGroupProps) {
  const { isClientView } = useClientView();
  const isNarrow = useIsNarrowWindow();
  const lineCount = group.lines.length;
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const [previousLineCount, setPreviousLineCount] = useState(lineCount);
  if (lineCount !== previousLineCount) {
    setPreviousLineCount(lineCount);
    setIsExpanded(isExpanded || lineCount > previousLineCount);
  }

  const countText = formatCount(lineCount, 'item');
  const amount = formatLineAmount(group, isClientView);
  return (
    <>
      <ListRow
        aria-label={`${group.title}, ${countText}, ${amount}`}
        aria-expanded={isExpanded}
        title={group.title}
        subtitle={countText}
        value={amount}
        leading={!isNarrow && <IconTile icon={GROUP_ICONS[group.id]} />}
        trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      <AnimatedHeight>{isExpanded && <LineList lines={group.lines} onEditLine={onEditLine} />}</AnimatedHeight>
    </>
  );
}
