import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions } from 'react-native';
import { Button } from '../../src/components/Button';
import { Sheet } from '../../src/components/Sheet';
import type { ToastOptions } from '../../src/components/toast/ToastContext';
import { TOAST_DURATION_MS } from '../../src/constants/motion';
import { useToast } from '../../src/hooks/useToast';
import { renderComponent } from '../support/renderComponent';

function ToastTrigger(options: ToastOptions) {
  const { showToast } = useToast();
  return <Button label="Show" onPress={() => showToast(options)} />;
}

function renderToast(overrides: Partial<ToastOptions> = {}): void {
  renderComponent(<ToastTrigger message="Sink removed." {...overrides} />);
  pressButton('Show');
}

const pressButton = (name: string) => fireEvent.press(screen.getByRole('button', { name }));
const advanceClock = (durationMs: number) => act(() => jest.advanceTimersByTime(durationMs));

jest.useFakeTimers();

test('announces its message to screen readers', () => {
  renderToast();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Sink removed.');
});

test('disappears after its duration', () => {
  renderToast();

  advanceClock(TOAST_DURATION_MS);

  expect(screen.queryByRole('alert')).toBeNull();
});

test('restarts its duration when shown again', () => {
  renderToast();
  advanceClock(TOAST_DURATION_MS - 1);

  pressButton('Show');
  advanceClock(TOAST_DURATION_MS - 1);

  expect(screen.getByRole('alert', { name: 'Sink removed.' })).toBeOnTheScreen();
});

test('stays when a caller hides the toast that it replaced', () => {
  function HideTrigger() {
    const { hideToast } = useToast();
    return <Button label="Hide" onPress={() => hideToast({ message: 'Grill removed.' })} />;
  }
  renderComponent(
    <>
      <ToastTrigger message="Sink removed." />
      <HideTrigger />
    </>,
  );
  pressButton('Show');

  pressButton('Hide');

  expect(screen.getByRole('alert', { name: 'Sink removed.' })).toBeOnTheScreen();
});

test('stays longer when it has an action', () => {
  renderToast({ action: { label: 'Undo', onPress: jest.fn() } });

  advanceClock(TOAST_DURATION_MS);

  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});

test('runs its action and disappears when the action is pressed', () => {
  const onPress = jest.fn();
  renderToast({ action: { label: 'Undo', onPress } });

  pressButton('Undo');

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByRole('alert')).toBeNull();
});

describe('over a sheet whose content fills the window', () => {
  const TOAST_HEIGHT = 100;
  const FREE_HEIGHT = Dimensions.get('window').height - TOAST_HEIGHT;

  function renderToastOverSheet(): { getSheetHeight: () => number } {
    const onHeightChange = jest.fn();
    renderComponent(
      <Sheet isOpen title="Catalog" onHeightChange={onHeightChange} onClose={jest.fn()}>
        <ToastTrigger message="Sink added." />
      </Sheet>,
    );
    fireEvent(screen.getByText('Show'), 'layout', { nativeEvent: { layout: Dimensions.get('window') } });
    pressButton('Show');
    fireEvent(screen.getByRole('alert'), 'layout', { nativeEvent: { layout: { height: TOAST_HEIGHT } } });
    return { getSheetHeight: () => onHeightChange.mock.lastCall[0] };
  }

  test('shortens the sheet to make room for itself', () => {
    const { getSheetHeight } = renderToastOverSheet();

    expect(getSheetHeight()).toBeLessThan(FREE_HEIGHT);
  });

  test('restores the height of the sheet when it disappears', () => {
    const { getSheetHeight } = renderToastOverSheet();

    advanceClock(TOAST_DURATION_MS);

    expect(getSheetHeight()).toBeGreaterThan(FREE_HEIGHT);
  });
});
