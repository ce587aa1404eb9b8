import { useEffect, useState } from 'react';
import { HOLD_REPEAT } from '../../constants/motion';
import { useStableCallback } from '../../hooks/useStableCallback';

export type HoldCallbacks = {
  /** Called before the first step of a hold, so that the caller can merge its steps into one undo step. */
  onHoldStart?: () => void;
  /** Called once for every `onHoldStart`, also when the control unmounts during the hold. */
  onHoldEnd?: () => void;
};

type HoldControls = { startHold: () => void; endHold: () => void };

/** Calls `onRepeat` at decreasing intervals between `startHold` and `endHold`. */
export function useHoldRepeat(onRepeat: () => void, { onHoldStart, onHoldEnd }: HoldCallbacks): HoldControls {
  const [isHeld, setIsHeld] = useState(false);
  // React 19.2 does not update an effect event in a component that `memo` wraps.
  const emitRepeat = useStableCallback(onRepeat);
  const emitHoldStart = useStableCallback(() => onHoldStart?.());
  const emitHoldEnd = useStableCallback(() => onHoldEnd?.());

  useEffect(() => {
    if (!isHeld) {
      return undefined;
    }
    let timer: ReturnType<typeof setTimeout>;
    const repeatStep = (intervalMs: number) => {
      emitRepeat();
      const nextIntervalMs = Math.max(HOLD_REPEAT.minIntervalMs, intervalMs * HOLD_REPEAT.intervalFactor);
      timer = setTimeout(() => repeatStep(nextIntervalMs), intervalMs);
    };

    emitHoldStart();
    repeatStep(HOLD_REPEAT.firstIntervalMs);
    return () => {
      clearTimeout(timer);
      emitHoldEnd();
    };
  }, [isHeld, emitRepeat, emitHoldStart, emitHoldEnd]);

  return { startHold: () => setIsHeld(true), endHold: () => setIsHeld(false) };
}
