import { screen } from '@testing-library/react-native';
import { z } from 'zod';
import { PromptSheet } from '../../src/components/PromptSheet';
import { fillField, pressButton } from '../support/interactions';
import { renderComponent } from '../support/renderComponent';

const nameSchema = z.string().trim().min(1, 'Enter a name.');

function renderPrompt(): { onSubmit: jest.Mock; onClose: jest.Mock } {
  const callbacks = { onSubmit: jest.fn(), onClose: jest.fn() };
  renderComponent(<PromptSheet isOpen title="Rename" label="Name" schema={nameSchema} {...callbacks} />);
  return callbacks;
}

test('submits the parsed text and closes', async () => {
  const { onSubmit, onClose } = renderPrompt();
  await fillField('Name', ' Lakeview patio ');

  await pressButton('Save');

  expect(onSubmit).toHaveBeenCalledWith('Lakeview patio');
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('shows the schema’s message instead of submitting invalid text', async () => {
  const { onSubmit } = renderPrompt();

  await pressButton('Save');

  expect(screen.getByRole('alert', { name: 'Enter a name.' })).toBeOnTheScreen();
  expect(onSubmit).not.toHaveBeenCalled();
});

test('stays open with the message that onSubmit returns', async () => {
  const { onSubmit, onClose } = renderPrompt();
  onSubmit.mockResolvedValue('You’re offline.');
  await fillField('Name', 'Lakeview patio');

  await pressButton('Save');

  expect(screen.getByRole('alert', { name: 'You’re offline.' })).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});

test('keeps the text when the user declines to discard it', async () => {
  renderPrompt();
  await fillField('Name', 'Lakeview patio');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Lakeview patio');
});

test('closes once the user agrees to discard the text', async () => {
  const { onClose } = renderPrompt();
  await fillField('Name', 'Lakeview patio');

  await pressButton('Close');
  await pressButton('Discard');

  expect(onClose).toHaveBeenCalledTimes(1);
});
