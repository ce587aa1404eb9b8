import { screen } from '@testing-library/react-native';
import { findSectionTab, LENGTHEN_CHANGE, LENGTHEN_REQUEST, renderAsk, sendAskRequest } from '../../../support/ask';
import { pressButton } from '../../../support/interactions';
import { buildErrorResponse, interceptNextRequest } from '../../../support/network';
import { setAirplaneMode } from '../../../support/phone';

test('"Make it 30 feet" is rejected with the limit', async () => {
  await renderAsk();

  await sendAskRequest('Make it 30 feet');

  expect(await screen.findByRole('alert', { name: /Sections can be up to 20 ft wide\./ })).toBeOnTheScreen();
});

test('a rejected request leaves the design unchanged', async () => {
  await renderAsk();
  await sendAskRequest('Make it 30 feet');
  await screen.findByText(/Your design hasn’t changed/);

  await pressButton('Close');

  expect(await findSectionTab('8′')).toBeOnTheScreen();
});

test('a reply in words is shown with nothing to apply', async () => {
  await renderAsk();

  await sendAskRequest('What is the weather like?');

  expect(await screen.findByText(/stand-in/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Apply' })).not.toBeOnTheScreen();
});

test('text over the limit gets an error at the field', async () => {
  await renderAsk();

  await sendAskRequest('a'.repeat(2001));

  expect(await screen.findByText('Use 2,000 characters or fewer.')).toBeOnTheScreen();
});

test('offline, Ask says that it needs a connection', async () => {
  const { phone } = await renderAsk();

  await setAirplaneMode(phone, true);

  expect(await screen.findByText(/Ask needs a connection/)).toBeOnTheScreen();
});

test('a request that timed out can be retried', async () => {
  const { phone } = await renderAsk();
  interceptNextRequest(phone, '/v1/ask', async () => buildErrorResponse(504, { code: 'aiTimeout' }));
  await sendAskRequest(LENGTHEN_REQUEST);
  await screen.findByText(/That took too long/);

  await pressButton('Retry');

  expect(await screen.findByText(LENGTHEN_CHANGE)).toBeOnTheScreen();
});

test('a pending request can be cancelled and sent again', async () => {
  const { phone } = await renderAsk();
  let failFirstRequest = () => {};
  const firstResponse = new Promise<Response>(resolve => {
    failFirstRequest = () => resolve(buildErrorResponse(504, { code: 'aiTimeout' }));
  });
  interceptNextRequest(phone, '/v1/ask', () => firstResponse);
  await sendAskRequest(LENGTHEN_REQUEST);

  await pressButton('Cancel');
  await pressButton('Send');
  failFirstRequest();

  expect(await screen.findByText(LENGTHEN_CHANGE)).toBeOnTheScreen();
});
