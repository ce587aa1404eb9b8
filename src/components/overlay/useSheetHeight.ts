import { useContext, useEffect, useEffectEvent, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/layout';
import { ToastHeightContext } from '../toast/ToastContext';

/** The sheet starts to open toward these estimates, and is retargeted once its parts are measured. */
const ESTIMATED_PART_HEIGHTS = { header: 64, toolbar: 0, content: 240, footer: 0 };
/** Must be above 0: when its container is resized, BottomSheet does not move to a position of 0. */
const TOP_MARGIN = SPACING.small;
/** Above a taller sheet, a toast's action would be out of the thumb's reach. */
const MAX_RATIO_BELOW_TOAST = 0.72;

type SheetPart = keyof typeof ESTIMATED_PART_HEIGHTS;

export type SheetHeightOptions = {
  /** A fixed height, as a fraction of the window. Without it the sheet fits its content. */
  heightRatio?: number;
  /** The fraction of the window at which a fitted sheet stops growing and scrolls. */
  maxHeightRatio?: number;
  /** Receives the height in points, and 0 when the sheet closes. */
  onHeightChange?: (height: number) => void;
};

type SheetHeight = {
  height: number;
  /** True when the content is taller than its share of the sheet, and so scrolls. */
  isOverflowing: boolean;
  /** True when a toast goes at the bottom of the sheet instead of above it. */
  containsToast: boolean;
  setPartHeight: (part: SheetPart, height: number) => void;
  /** Receives the height of the window above the keyboard. */
  setContainerHeight: (height: number) => void;
};

export function useSheetHeight({ heightRatio, maxHeightRatio = 1, onHeightChange }: SheetHeightOptions): SheetHeight {
  const { height: windowHeight } = useWindowDimensions();
  const toastHeight = useContext(ToastHeightContext);
  const containsToast = heightRatio !== undefined && heightRatio > MAX_RATIO_BELOW_TOAST;
  const topInset = useSafeAreaInsets().top + TOP_MARGIN + (containsToast ? 0 : toastHeight);
  const [containerHeight, setContainerHeight] = useState(windowHeight);
  const [partHeights, setPartHeights] = useState(ESTIMATED_PART_HEIGHTS);

  const fittedHeight = partHeights.header + partHeights.toolbar + partHeights.content + partHeights.footer;
  const requestedHeight = heightRatio ? windowHeight * heightRatio : fittedHeight;
  const availableHeight = Math.max(containerHeight - topInset, ESTIMATED_PART_HEIGHTS.header);
  const height = Math.ceil(Math.min(requestedHeight, windowHeight * maxHeightRatio, availableHeight));

  const emitHeight = useEffectEvent((reportedHeight: number) => onHeightChange?.(reportedHeight));
  useEffect(() => {
    emitHeight(height);
  }, [height]);
  useEffect(() => () => emitHeight(0), []);

  return {
    height,
    isOverflowing: fittedHeight > height,
    containsToast,
    setContainerHeight,
    setPartHeight: (part, partHeight) => setPartHeights(previous => ({ ...previous, [part]: partHeight })),
  };
}
