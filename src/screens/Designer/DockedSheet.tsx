import type { ComponentProps } from 'react';
import { Sheet } from '../../components/Sheet';
import type { DockedSheetProps } from './sheetTypes';

const MAX_HEIGHT_RATIO = 0.6;

type SheetContentProps = Omit<ComponentProps<typeof Sheet>, 'isOpen' | 'hasBackdrop'>;

/** A sheet that leaves the kitchen and its price visible and usable above it. */
export function DockedSheet(sheetProps: SheetContentProps & DockedSheetProps) {
  return <Sheet isOpen hasBackdrop={false} maxHeightRatio={MAX_HEIGHT_RATIO} {...sheetProps} />;
}
