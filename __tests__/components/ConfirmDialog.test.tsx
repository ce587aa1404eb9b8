import type { ComponentProps } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { ConfirmDialog } from '../../src/components/ConfirmDialog';
import { renderComponent } from '../support/renderComponent';

function renderDialog(overrides: Partial<ComponentProps<typeof ConfirmDialog>> = {}): void {
  renderComponent(
    <ConfirmDialog
      isOpen
      title="Delete this design?"
      message="This can’t be undone."
      confirmLabel="Delete"
      onConfirm={jest.fn()}
      onCancel={jest.fn()}
      {...overrides}
    />,
  );
}

test('dismisses the keyboard when it opens', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

  renderDialog();

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('announces its error to VoiceOver', () => {
  renderDialog({ error: 'You’re offline.' });

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('You’re offline.', {
    queue: true,
  });
});
