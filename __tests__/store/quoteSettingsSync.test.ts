import { setPlan } from '../../dev/apiClient';
import { meApi, selectMe } from '../../src/store/api/meApi';
import { editFailed, selectEditFailure } from '../../src/store/quoteSettings/quoteSettingsSlice';
import { startStoreWithDesign, waitForState } from '../support/store';

test('a downgrade keeps the error of a rejected quote edit', async () => {
  const { user, store, designId } = await startStoreWithDesign({ plan: 'pro' });
  const meQuery = store.dispatch(meApi.endpoints.getMe.initiate());
  await waitForState(store, selectMe);
  const failure = { error: { code: 'planRequired' }, failureCount: 1, isRejected: true };
  store.dispatch(editFailed({ designId, failure }));

  await setPlan(user, 'free');
  void meQuery.refetch();
  await waitForState(store, state => selectMe(state)?.team.plan === 'free');

  expect(selectEditFailure(store.getState(), designId)).toEqual(failure);
});
