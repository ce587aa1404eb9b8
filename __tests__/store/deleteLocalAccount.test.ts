import { deleteLocalAccount } from '../../src/store/session/deleteLocalAccount';
import { saveWidth, startStoreWithDesign } from '../support/store';

test('the store of a deleted account writes nothing more to the phone', async () => {
  const { user, phone, store, designId } = await startStoreWithDesign();
  await store.dispatch(deleteLocalAccount(user.user.id));

  saveWidth(store, designId, 120);

  expect(phone.storage.getAllKeys().join()).not.toContain(user.user.id);
});
