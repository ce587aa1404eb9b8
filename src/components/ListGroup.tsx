import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { Card } from './Card';
import { Divider } from './Divider';

/** A card with a divider between its direct children. */
export function ListGroup({ children }: PropsWithChildren) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
