import { screen, userEvent } from '@testing-library/react-native';
import { Button, type ButtonProps } from '../../src/components/Button';
import { renderComponent } from '../support/renderComponent';

function renderButton(overrides: Partial<ButtonProps> = {}): { onPress: jest.Mock } {
  const onPress = jest.fn();
  renderComponent(<Button label="Submit order" onPress={onPress} {...overrides} />);
  return { onPress };
}

test('calls onPress without the press event', async () => {
  const { onPress } = renderButton();

  await userEvent.press(screen.getByRole('button', { name: 'Submit order' }));

  expect(onPress.mock.calls).toEqual([[]]);
});

test('ignores a press while busy', async () => {
  const { onPress } = renderButton({ isBusy: true });

  await userEvent.press(screen.getByRole('button', { name: 'Submit order', busy: true }));

  expect(onPress).not.toHaveBeenCalled();
});

test('ignores a press while disabled', async () => {
  const { onPress } = renderButton({ isDisabled: true });

  await userEvent.press(screen.getByRole('button', { name: 'Submit order', disabled: true }));

  expect(onPress).not.toHaveBeenCalled();
});

test('stays pressable while locked', async () => {
  const { onPress } = renderButton({ isLocked: true });

  await userEvent.press(screen.getByHintText('Needs an upgrade'));

  expect(onPress).toHaveBeenCalledTimes(1);
});
