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
  const [initialLines] = useState(lines);
  return (
    <ListGroup>
      {groupQuoteLines(lines).map(group => (
        <LineGroup
          key={group.id}
          group={group}
          isInitiallyExpanded={lines !== initialLines}
          onEditLine={group.id === 'extras' ? onEditExtra : undefined}
        />
      ))}
      {children}
    </ListGroup>
  );
}
