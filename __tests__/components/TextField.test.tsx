import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { PHONE_FIELD_PROPS } from '../../src/components/fieldProps';
import { TextField } from '../../src/components/TextField';
import { renderComponent } from '../support/renderComponent';

test('a number pad has a Done key', () => {
  renderComponent(<TextField {...PHONE_FIELD_PROPS} />);

  expect(screen.getByLabelText('Phone')).toHaveProp('enterKeyHint', 'done');
});

test('announces its error to VoiceOver', () => {
  renderComponent(<TextField label="Name" error="Enter a name." />);

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('Enter a name.', { queue: true });
});
