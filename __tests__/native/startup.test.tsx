import '../support/nativeMocks';
import { render, screen } from '@testing-library/react-native';
import { getGenericPassword, STORAGE_TYPE } from 'react-native-keychain';
import { createDesign } from '../../dev/apiClient';
import { buildSession } from '../../dev/fakes/session';
import { loadReleaseEntry } from '../support/releaseEntry';
import { createUser } from '../support/server';

const DEFERRED_PACKAGES = ['three', '@react-three/fiber', '@react-three/fiber/native', '@reactvision/react-viro'];

test('Home shows its designs without evaluating three or Viro', async () => {
  const evaluatePackage = jest.fn();
  DEFERRED_PACKAGES.forEach(packageName => jest.doMock(packageName, () => evaluatePackage(packageName)));
  const user = await createUser();
  const design = await createDesign(user);
  jest.mocked(getGenericPassword).mockResolvedValue({
    service: 'com.patiowright.session',
    username: 'session',
    password: JSON.stringify(buildSession(user)),
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });

  const { RootComponent } = loadReleaseEntry();
  render(<RootComponent />);
  await screen.findByText(design.name);

  expect(evaluatePackage).not.toHaveBeenCalled();
});
