import '../../support/nativeMocks';
import { createNativeStorage } from '../../../src/services/native/storage';

test('returns a stored value', () => {
  const storage = createNativeStorage();

  storage.set('draft', '{"version":1}');

  expect(storage.getString('draft')).toBe('{"version":1}');
});

test('removes only the named key', () => {
  const storage = createNativeStorage();
  storage.set('draft', '{}');
  storage.set('queue', '[]');

  storage.remove('draft');

  expect(storage.getAllKeys()).toEqual(['queue']);
});
