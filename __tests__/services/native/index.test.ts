import '../../support/nativeMocks';
import { Linking } from 'react-native';
import { createNativeServices } from '../../../src/services/native';

const services = createNativeServices('https://api.example.com');

test('creates a different UUID on each call', () => {
  expect(services.createUuid()).not.toBe(services.createUuid());
});

test('opens a URL through the operating system', async () => {
  await services.openUrl('tel:5550100');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:5550100');
});
