import { useEffect, useEffectEvent, useSyncExternalStore, type ComponentType } from 'react';
import type { Ar, ArFrame, ArPlacement, ArViewProps } from '../../src/services/ar';
import { createObservable, type Observable } from './observable';

export const AR_TRACKING_STATES = ['searching', 'groundFound', 'lost'] as const;

type TrackingState = (typeof AR_TRACKING_STATES)[number];

/** The fake camera never moves. It looks at the origin, which is on the ground. */
export const FAKE_AR_FRAME = {
  cameraPosition: { x: 0, y: 1.8, z: 4 },
  cameraDirection: { x: 0, y: -1.8, z: -4 },
  groundPosition: { x: 0, y: 0, z: 0 },
} satisfies ArFrame;

export type FakeAr = Ar & {
  isSupported: Observable<boolean>;
  trackingState: Observable<TrackingState>;
  /** Where the app has put the kitchen. */
  placement: Observable<ArPlacement | null>;
};

/** `Picture` draws what the camera would show. */
export function createFakeAr(Picture: ComponentType<ArViewProps> = () => null): FakeAr {
  const isSupported = createObservable(true);
  const trackingState = createObservable<TrackingState>('groundFound');
  const placement = createObservable<ArPlacement | null>(null);

  function CameraView(props: ArViewProps) {
    const currentState = useSyncExternalStore(trackingState.subscribe, trackingState.getValue);
    const reportState = useEffectEvent((state: TrackingState) => {
      props.onTrackingChange(state !== 'lost');
      props.onFrame(state === 'groundFound' ? FAKE_AR_FRAME : { ...FAKE_AR_FRAME, groundPosition: null });
    });
    useEffect(() => reportState(currentState), [currentState]);
    useEffect(() => placement.setValue(props.placement), [props.placement]);
    return <Picture {...props} />;
  }

  return { isSupported, trackingState, placement, CameraView, checkSupport: async () => isSupported.getValue() };
}
