import type { ComponentProps } from 'react';
import { Sheet } from '../../components/Sheet';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import type { DockedSheetProps } from './sheetTypes';

const MAX_HEIGHT_RATIOS = { shortWindow: 0.54, tallWindow: 0.6 };

type SheetContentProps = Omit<ComponentProps<typeof Sheet>, 'isOpen' | 'hasBackdrop'>;

/** A sheet that leaves the kitchen and its price visible and usable above it. */
export function DockedSheet(sheetProps: SheetContentProps & DockedSheetProps) {
  const maxHeightRatio = useIsShortWindow() ? MAX_HEIGHT_RATIOS.shortWindow : MAX_HEIGHT_RATIOS.tallWindow;
  return <Sheet isOpen hasBackdrop={false} maxHeightRatio={maxHeightRatio} {...sheetProps} />;
}
