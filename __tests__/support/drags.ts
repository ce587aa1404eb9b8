import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions } from 'react-native';
import { State, type PanGestureHandlerEventPayload } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

type PanEvent = Partial<PanGestureHandlerEventPayload>;

/** A part in the elevation. Its drawn width, divided by `widthIn`, gives the drawing's scale. */
export type ElevationPart = { id: string; name: string; widthIn: number };

/** Without a layout engine, the elevation is at the top of the window. */
export const ELEVATION_CENTER = { absoluteX: Dimensions.get('window').width / 2, absoluteY: 100 };

function getTranslationX({ name, widthIn }: ElevationPart, distanceIn: number): number {
  return (distanceIn * screen.getByRole('adjustable', { name }).props.style.width) / widthIn;
}

async function firePan(gestureTestId: string, event: PanEvent, endState: State = State.END) {
  const events = [
    { state: State.BEGAN, absoluteX: 0 },
    { state: State.ACTIVE, absoluteX: 0 },
    event,
    { ...event, state: endState },
  ];
  await act(async () => fireGestureHandler(getByGestureTestId(gestureTestId), events));
}

/** Drags `part` to the right by `distanceIn`, and ends the gesture. */
export function dragPart(part: ElevationPart, distanceIn: number, endState?: State) {
  return firePan(`elevation-pan-${part.id}`, { absoluteX: getTranslationX(part, distanceIn) }, endState);
}

/** Drags a product out of the open catalog, and releases it at `windowPoint`. */
export function dragProduct(sku: string, windowPoint: typeof ELEVATION_CENTER) {
  return firePan(`product-${sku}`, { ...windowPoint, translationY: -100 });
}

/**
 * Starts a drag and leaves the finger down, which `fireGestureHandler` cannot. Returns the function that moves the
 * finger to a distance to the right of its start.
 */
export async function holdPart(part: ElevationPart) {
  const { handlerTag } = getByGestureTestId(`elevation-pan-${part.id}`);
  const emitEvent = (eventName: string, event: object) =>
    DeviceEventEmitter.emit(eventName, { handlerTag, state: State.ACTIVE, absoluteX: 0, ...event });

  await act(async () => {
    emitEvent('onGestureHandlerStateChange', { oldState: State.UNDETERMINED, state: State.BEGAN });
    emitEvent('onGestureHandlerStateChange', { oldState: State.BEGAN });
  });
  return (distanceIn: number) => {
    act(() => emitEvent('onGestureHandlerEvent', { absoluteX: getTranslationX(part, distanceIn) }));
  };
}
