import { groupQuoteLines, type PricedLine } from '@patiowright/core';
import { useState, type ReactNode } from 'react';
import { ListGroup } from '../ListGroup';
import { LineGroup } from './LineGroup';

type QuoteLinesProps = {
  lines: PricedLine[];
  /** Makes the add-ons and custom lines pressable. It must keep its identity between renders. */
  onEditExtra?: (lineId: string) => void;
  /** A row below the groups. */
  children?: ReactNode;
};

/** The groups start collapsed, except one that appears because the user has just added its first line. */
export function QuoteLines({ lines, onEditExtra, children }: QuoteLinesProps) {
  const groups = groupQuoteLines(lines);
  const [initialGroupIds] = useState(groups.map(group => group.id));
  return (
    <ListGroup>
      {groups.map(group => (
        <LineGroup
          key={group.id}
          group={group}
          isInitiallyExpanded={!initialGroupIds.includes(group.id)}
          onEditLine={group.id === 'extras' ? onEditExtra : undefined}
        />
      ))}
      {children}
    </ListGroup>
  );
}
