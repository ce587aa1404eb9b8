import { useEffect, useEffectEvent, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/layout';

/** The sheet starts to open toward these estimates, and is retargeted once its parts are measured. */
const ESTIMATED_PART_HEIGHTS = { header: 64, toolbar: 0, content: 240, footer: 0 };

type SheetPart = keyof typeof ESTIMATED_PART_HEIGHTS;

export type SheetHeightOptions = {
  /** A fixed height, as a fraction of the window. Without it the sheet fits its content. */
  heightRatio?: number;
  /** The fraction of the window at which a fitted sheet stops growing and scrolls. */
  maxHeightRatio?: number;
  /** Receives the height in points, and 0 when the sheet closes. */
  onHeightChange?: (height: number) => void;
};

type SheetHeight = { height: number; topInset: number; setPartHeight: (part: SheetPart, height: number) => void };

export function useSheetHeight({ heightRatio, maxHeightRatio = 1, onHeightChange }: SheetHeightOptions): SheetHeight {
  const { height: windowHeight } = useWindowDimensions();
  const topInset = useSafeAreaInsets().top + SPACING.small;
  const [partHeights, setPartHeights] = useState(ESTIMATED_PART_HEIGHTS);

  const fittedHeight = partHeights.header + partHeights.toolbar + partHeights.content + partHeights.footer;
  const requestedHeight = heightRatio ? windowHeight * heightRatio : fittedHeight;
  const height = Math.ceil(Math.min(requestedHeight, windowHeight * maxHeightRatio, windowHeight - topInset));

  const emitHeight = useEffectEvent((reportedHeight: number) => onHeightChange?.(reportedHeight));
  useEffect(() => {
    emitHeight(height);
  }, [height]);
  useEffect(() => () => emitHeight(0), []);

  return {
    height,
    topInset,
    setPartHeight: (part, partHeight) => setPartHeights(previous => ({ ...previous, [part]: partHeight })),
  };
}
