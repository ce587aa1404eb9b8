import { formatInches, parseLength } from '@patiowright/core';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { useState, type ComponentProps } from 'react';
import { Stepper } from '../../src/components/Stepper';
import { renderComponent } from '../support/renderComponent';

const TEXT_ENTRY = { parseText: parseLength, errorMessage: 'Type a length.' };
const FRAME_MS = 20;

jest.useFakeTimers();

function WidthStepper(overrides: Partial<ComponentProps<typeof Stepper>>) {
  const [widthIn, setWidthIn] = useState(96);
  return (
    <Stepper
      label="Width"
      value={widthIn}
      onChange={setWidthIn}
      formatValue={formatInches}
      textEntry={TEXT_ENTRY}
      {...overrides}
    />
  );
}

const getStepper = () => screen.getByRole('adjustable', { name: 'Width' });
const getIncreaseButton = () => screen.getByRole('button', { name: 'Increase Width' });
const getWidthIn = (): number => getStepper().props.accessibilityValue.now;

async function typeWidth(text: string): Promise<void> {
  await userEvent.press(getStepper());
  fireEvent.changeText(screen.getByLabelText('Width'), text);
  fireEvent(screen.getByLabelText('Width'), 'submitEditing');
}

test.each([
  ['Increase Width', 97],
  ['Decrease Width', 95],
])('pressing "%s" gives %d', async (buttonName, expectedWidthIn) => {
  renderComponent(<WidthStepper />);

  await userEvent.press(screen.getByRole('button', { name: buttonName }));

  expect(getWidthIn()).toBe(expectedWidthIn);
});

test('stops at max', async () => {
  renderComponent(<WidthStepper max={96} />);

  await userEvent.press(getIncreaseButton());

  expect(getWidthIn()).toBe(96);
});

test('is adjustable with a screen reader', () => {
  renderComponent(<WidthStepper />);

  fireEvent(getStepper(), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  expect(getStepper()).toHaveAccessibilityValue({ text: '97″' });
});

test('gives screen readers a fractional value as an integer and as exact text', () => {
  renderComponent(<WidthStepper value={32.25} />);

  expect(getStepper()).toHaveAccessibilityValue({ now: 32, text: formatInches(32.25) });
});

test('accepts a typed length', async () => {
  renderComponent(<WidthStepper />);

  await typeWidth(`10'6"`);

  expect(getWidthIn()).toBe(126);
});

test('keeps the value and shows the message when the typed text does not parse', async () => {
  renderComponent(<WidthStepper />);

  await typeWidth('abc');

  expect(screen.getByRole('alert', { name: 'Type a length.' })).toBeOnTheScreen();
  expect(getWidthIn()).toBe(96);
});

test('shows the stepped value when a button is pressed during typing', async () => {
  renderComponent(<WidthStepper />);
  await userEvent.press(getStepper());

  await userEvent.press(getIncreaseButton());

  expect(getWidthIn()).toBe(97);
});

describe('while a button is held', () => {
  /** Advances the clock frame by frame, so that each step renders before the next. */
  function countStepsDuring(durationMs: number): number {
    const startWidthIn = getWidthIn();
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += FRAME_MS) {
      act(() => jest.advanceTimersByTime(FRAME_MS));
    }
    return getWidthIn() - startWidthIn;
  }

  test('repeats faster the longer it is held', () => {
    renderComponent(<WidthStepper />);

    fireEvent(getIncreaseButton(), 'longPress');
    const earlyStepCount = countStepsDuring(1000);
    const lateStepCount = countStepsDuring(1000);

    expect(earlyStepCount).toBeGreaterThan(1);
    expect(lateStepCount).toBeGreaterThan(earlyStepCount);
  });

  test('stops on release', () => {
    renderComponent(<WidthStepper />);
    fireEvent(getIncreaseButton(), 'longPress');

    fireEvent(getIncreaseButton(), 'pressOut');

    expect(countStepsDuring(1000)).toBe(0);
  });

  test('reports the start before the first step and the end after the last', () => {
    const events: string[] = [];
    renderComponent(
      <WidthStepper
        onHoldStart={() => events.push('start')}
        onChange={() => events.push('step')}
        onHoldEnd={() => events.push('end')}
      />,
    );

    fireEvent(getIncreaseButton(), 'longPress');
    fireEvent(getIncreaseButton(), 'pressOut');

    expect(events).toEqual(['start', 'step', 'end']);
  });

  test('reports the end when it unmounts', () => {
    const onHoldEnd = jest.fn();
    renderComponent(<WidthStepper onHoldEnd={onHoldEnd} />);
    fireEvent(getIncreaseButton(), 'longPress');

    screen.unmount();

    expect(onHoldEnd).toHaveBeenCalledTimes(1);
  });
});
