import type { ReactNode } from 'react';
import { useIsLandscapeWindow } from '../hooks/useIsLandscapeWindow';
import { ColumnPair } from './ColumnPair';
import { Screen } from './Screen';
import { ScrollBody } from './ScrollBody';

type TwoColumnScreenProps = {
  header: ReactNode;
  footer?: ReactNode;
  first: ReactNode;
  second: ReactNode;
  /** Ends a single column, and moves below `first` when there are two. Rotating remounts it. */
  last?: ReactNode;
  /** Spans a tablet in portrait too, as the tabs do. */
  isFullWidth?: boolean;
  onRefresh?: () => unknown;
};

/** A scrolling screen of cards that spans a tablet in landscape with two columns, and otherwise has one. */
export function TwoColumnScreen({ first, second, last, onRefresh, ...screenProps }: TwoColumnScreenProps) {
  const isLandscape = useIsLandscapeWindow();
  return (
    <Screen {...screenProps} hasColumns>
      <ScrollBody onRefresh={onRefresh}>
        <ColumnPair
          first={
            <>
              {first}
              {isLandscape && last}
            </>
          }
          second={second}
        />
        {!isLandscape && last}
      </ScrollBody>
    </Screen>
  );
}
