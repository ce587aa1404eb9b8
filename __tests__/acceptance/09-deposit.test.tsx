import { screen } from '@testing-library/react-native';
import { pressButton } from '../support/interactions';
import {
  fillShippingAddress,
  openOrderReview,
  receiveNotifications,
  waitForTokenRegistration,
} from '../support/orders';
import { renderQuote } from '../support/quote';

describe('Deposit', () => {
  test('a submitted order is paid through checkout, becomes depositPaid, and a push notification arrives', async () => {
    const { phone } = await renderQuote();
    await openOrderReview();
    await fillShippingAddress();
    await Promise.all([waitForTokenRegistration(phone), pressButton('Submit order')]);

    await pressButton('Pay deposit');
    await pressButton('Pay by card');

    expect(await screen.findByRole('heading', { name: 'Deposit paid' })).toBeOnTheScreen();
    expect(await receiveNotifications(phone)).toMatchObject([
      { title: expect.stringMatching(/^Order \d+: Deposit paid$/) },
    ]);
  });
});
