import { screen } from '@testing-library/react-native';
import { KitchenView } from '../../src/scene/view/KitchenView';
import { findSectionTab, renderAsk, sendAskRequest } from '../support/ask';
import { pressButton } from '../support/interactions';

describe('Ask', () => {
  test('"make it a foot longer" on a 96 in section gives a diff of 96 → 108 in, and Apply updates the scene', async () => {
    await renderAsk();

    await sendAskRequest('make it a foot longer');
    expect(await screen.findByText('Width 96 → 108 in')).toBeOnTheScreen();
    await pressButton('Apply');

    await findSectionTab('9′');
    expect(screen.UNSAFE_getByType(KitchenView).props.spec.sections).toMatchObject([{ widthIn: 108 }]);
    expect(screen.getByLabelText('Estimate $5,695, overall size 9′ × 2′6″')).toBeOnTheScreen();
  });
});
