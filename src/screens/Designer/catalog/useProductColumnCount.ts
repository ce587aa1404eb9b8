import { useIsLandscapeWindow } from '../../../hooks/useIsLandscapeWindow';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import { useIsWideWindow } from '../../../hooks/useIsWideWindow';

const COLUMN_COUNTS = { narrowSheet: 1, regularSheet: 2, wideSheet: 4 };

export function useProductColumnCount(): number {
  const isNarrowWindow = useIsNarrowWindow();
  const isWideWindow = useIsWideWindow();
  const isSideSheet = useIsLandscapeWindow();

  if (isNarrowWindow) {
    return COLUMN_COUNTS.narrowSheet;
  }
  return isWideWindow && !isSideSheet ? COLUMN_COUNTS.wideSheet : COLUMN_COUNTS.regularSheet;
}
