import { act, fireEvent, screen } from '@testing-library/react-native';
import { LENGTHEN_CHANGE, LENGTHEN_REQUEST, renderAsk } from '../../../support/ask';
import { fillField } from '../../../support/interactions';
import { interceptNextRequest, stallRequests } from '../../../support/network';

async function sendRequestAndAdvanceTime(durationMs: number) {
  await fillField('Your request', LENGTHEN_REQUEST);
  jest.useFakeTimers();
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  jest.useRealTimers();
}

test('a reply that takes 59 s is shown', async () => {
  const { phone } = await renderAsk();
  let releaseRequest = () => {};
  const released = new Promise<void>(resolve => (releaseRequest = resolve));
  interceptNextRequest(phone, '/v1/ask', (_request, forwardRequest) => released.then(forwardRequest));

  await sendRequestAndAdvanceTime(59_000);
  releaseRequest();

  expect(await screen.findByText(LENGTHEN_CHANGE)).toBeOnTheScreen();
});

test('a request without a reply fails after 60 s', async () => {
  const { phone } = await renderAsk();
  stallRequests(phone);

  await sendRequestAndAdvanceTime(60_000);

  expect(await screen.findByText(/We couldn’t reach Patiowright/)).toBeOnTheScreen();
});
