import { Sheet } from '../../components/Sheet';
import { useIsLandscapeWindow } from '../../hooks/useIsLandscapeWindow';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import type { DockedSheetProps } from './sheetTypes';
import { SideSheet, type SideSheetProps } from './side/SideSheet';

const MAX_HEIGHT_RATIOS = { shortWindow: 0.54, tallWindow: 0.6 };

/** A sheet that leaves the kitchen and its price visible and usable above it, or beside it in a landscape window. */
export function DockedSheet(sheetProps: SideSheetProps & DockedSheetProps) {
  const isLandscape = useIsLandscapeWindow();
  const maxHeightRatio = useIsShortWindow() ? MAX_HEIGHT_RATIOS.shortWindow : MAX_HEIGHT_RATIOS.tallWindow;

  if (isLandscape) {
    return <SideSheet {...sheetProps} />;
  }
  return <Sheet isOpen hasBackdrop={false} maxHeightRatio={maxHeightRatio} {...sheetProps} />;
}
