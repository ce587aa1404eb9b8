import '../../support/nativeMocks';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import { createNativeFileSharing } from '../../../src/services/native/fileSharing';

const FILE = { url: 'https://api.example.com/quote', name: 'Quote.pdf', mimeType: 'application/pdf' };
const { shareFile } = createNativeFileSharing();

function mockDownloadStatus(status: number): void {
  const fetchFile = jest.fn().mockResolvedValue({ info: () => ({ status }) });
  jest.mocked(BlobUtil.config).mockReturnValueOnce({ ...BlobUtil, fetch: fetchFile });
}

test('shares the cached download in a sheet that can be dismissed without an error', async () => {
  mockDownloadStatus(200);

  await shareFile(FILE);

  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/Quote.pdf',
    type: 'application/pdf',
    failOnCancel: false,
  });
});

test.each([
  ['Lakeview #2: 50% off?.pdf', 'Lakeview-2-50-off-.pdf'],
  ['../../Documents/quote.pdf', 'Documents-quote.pdf'],
  ['Peña 厨房.pdf', 'Peña-厨房.pdf'],
  [`${'a'.repeat(70)}.pdf`, `${'a'.repeat(56)}.pdf`],
])('stores %s as %s', async (name, expectedName) => {
  mockDownloadStatus(200);

  await shareFile({ ...FILE, name });

  expect(BlobUtil.config).toHaveBeenCalledWith(expect.objectContaining({ path: `/cache/${expectedName}` }));
});

test('discards an error response without sharing it', async () => {
  mockDownloadStatus(403);

  await expect(shareFile(FILE)).rejects.toThrow('status=403');

  expect(BlobUtil.fs.unlink).toHaveBeenCalledWith('/cache/Quote.pdf');
  expect(Share.open).not.toHaveBeenCalled();
});
