import type { ReactNode } from 'react';
import { ColumnPair } from './ColumnPair';
import { Screen } from './Screen';
import { ScrollBody } from './ScrollBody';

type TwoColumnScreenProps = {
  header: ReactNode;
  footer?: ReactNode;
  first: ReactNode;
  second: ReactNode;
  onRefresh?: () => unknown;
};

/** A scrolling screen of cards that spans a tablet in landscape with two columns, and otherwise has one. */
export function TwoColumnScreen({ header, footer, first, second, onRefresh }: TwoColumnScreenProps) {
  return (
    <Screen header={header} footer={footer} hasColumns>
      <ScrollBody onRefresh={onRefresh}>
        <ColumnPair first={first} second={second} />
      </ScrollBody>
    </Screen>
  );
}
