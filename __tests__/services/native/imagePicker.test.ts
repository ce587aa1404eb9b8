import '../../support/nativeMocks';
import { launchCamera, launchImageLibrary, type Asset } from 'react-native-image-picker';
import { createNativeImagePicker } from '../../../src/services/native/imagePicker';

const { pickImage } = createNativeImagePicker();

function buildAsset(overrides: Partial<Asset> = {}): Asset {
  return { uri: 'file:///yard.jpg', fileName: 'yard.jpg', type: 'image/jpeg', width: 2048, height: 1536, ...overrides };
}

test.each([
  ['camera', launchCamera],
  ['library', launchImageLibrary],
] as const)('returns the image from the %s', async (source, launchPicker) => {
  jest.mocked(launchPicker).mockResolvedValueOnce({ assets: [buildAsset()] });

  await expect(pickImage(source)).resolves.toEqual({
    uri: 'file:///yard.jpg',
    name: 'yard.jpg',
    mimeType: 'image/jpeg',
    widthPx: 2048,
    heightPx: 1536,
  });
});

test('requests the conversion of an iPhone’s HEIC photo, which the server cannot decode', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValueOnce({ assets: [buildAsset()] });

  await pickImage('library');

  const [[options]] = jest.mocked(launchImageLibrary).mock.calls;
  expect(options.assetRepresentationMode).toBe('compatible');
  expect(options.quality).toBeLessThan(1);
});

test('corrects the media type image/jpg', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValueOnce({ assets: [buildAsset({ type: 'image/jpg' })] });

  await expect(pickImage('library')).resolves.toMatchObject({ mimeType: 'image/jpeg' });
});

test('returns null when the user cancels', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValueOnce({ didCancel: true });

  await expect(pickImage('library')).resolves.toBeNull();
});

test('rejects when the picker reports an error', async () => {
  jest.mocked(launchCamera).mockResolvedValueOnce({ errorCode: 'camera_unavailable' });

  await expect(pickImage('camera')).rejects.toThrow('errorCode=camera_unavailable');
});

test('rejects an asset without a uri', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValueOnce({ assets: [buildAsset({ uri: undefined })] });

  await expect(pickImage('library')).rejects.toThrow('without uri');
});
