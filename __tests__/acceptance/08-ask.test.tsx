import { screen } from '@testing-library/react-native';
import { findSectionTab, renderAsk, sendAskRequest } from '../support/ask';
import { pressButton } from '../support/interactions';

test('Ask: "make it a foot longer" on a 96 in section gives a diff of 96 → 108 in, and Apply updates the scene', async () => {
  await renderAsk();

  await sendAskRequest('make it a foot longer');
  expect(await screen.findByText('Width 96 → 108 in')).toBeOnTheScreen();
  await pressButton('Apply');

  expect(await findSectionTab('9′')).toBeOnTheScreen();
  expect(screen.getByLabelText('Estimate $5,695, overall size 9′ × 2′6″')).toBeOnTheScreen();
});
