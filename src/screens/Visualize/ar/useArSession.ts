import type { DesignSpec } from '@patiowright/core';
import { useRef, useState } from 'react';
import { createPlacement, movePlacement } from '../../../scene/ar/placement';
import type { ScreenPoint } from '../../../scene/camera/types';
import type { ArFrame, ArPlacement, ArViewProps } from '../../../services/ar';
import { useServices } from '../../../services/ServicesContext';

export type ArPhase = 'findingGround' | 'readyToPlace' | 'placed' | 'trackingLost';

type TrackingState = 'starting' | 'tracking' | 'lost';

export type ArSession = {
  phase: ArPhase;
  viewProps: Pick<ArViewProps, 'placement' | 'onFrame' | 'onTrackingChange'>;
  placeKitchen: () => void;
  moveKitchen: (translation: ScreenPoint) => void;
  /** A positive angle turns it counterclockwise. */
  turnKitchen: (angleDeg: number) => void;
  resetPlacement: () => void;
};

export function useArSession(spec: DesignSpec): ArSession {
  const { haptics } = useServices();
  // Frames arrive up to 60 times a second, so only `hasGround` is state.
  const frameRef = useRef<ArFrame>(null);
  const [hasGround, setHasGround] = useState(false);
  const [trackingState, setTrackingState] = useState<TrackingState>('starting');
  const [placement, setPlacement] = useState<ArPlacement | null>(null);

  function getPhase(): ArPhase {
    if (trackingState === 'lost') {
      return 'trackingLost';
    }
    if (placement) {
      return 'placed';
    }
    return hasGround ? 'readyToPlace' : 'findingGround';
  }

  function storeFrame(frame: ArFrame): void {
    frameRef.current = frame;
    setHasGround(frame.groundPosition !== null);
  }

  function updateTracking(isTracking: boolean): void {
    if (isTracking) {
      setTrackingState('tracking');
    } else {
      // Every session begins without tracking, which is not a loss.
      setTrackingState(previous => (previous === 'starting' ? previous : 'lost'));
    }
  }

  function placeKitchen(): void {
    setPlacement(frameRef.current && createPlacement(frameRef.current, spec));
    haptics.playSuccess();
  }

  function moveKitchen(translation: ScreenPoint): void {
    const frame = frameRef.current;
    setPlacement(previous => previous && frame && movePlacement(previous, frame, translation));
  }

  return {
    phase: getPhase(),
    viewProps: { placement, onFrame: storeFrame, onTrackingChange: updateTracking },
    placeKitchen,
    moveKitchen,
    turnKitchen: angleDeg => setPlacement(previous => previous && { ...previous, yawDeg: previous.yawDeg + angleDeg }),
    resetPlacement: () => setPlacement(null),
  };
}
