import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import type { FileSharing, RemoteFile } from '../files';

const DOWNLOAD_TIMEOUT_MS = 30_000;
const HTTP_OK = 200;
/** File systems allow 255 bytes, and a character takes up to four. */
const MAX_FILE_NAME_LENGTH = 60;

/** Names contain user input. Truncation removes the start, so the extension survives. */
function sanitizeFileName(name: string): string {
  const characters = Array.from(name.replace(/[^\p{L}\p{N}._]+/gu, '-'));
  return characters
    .slice(-MAX_FILE_NAME_LENGTH)
    .join('')
    .replace(/^[.-]+/, '');
}

/** Returns the local path. It is in the cache directory, which react-native-share exposes to other Android apps. */
async function downloadFile({ url, name }: RemoteFile): Promise<string> {
  const path = `${BlobUtil.fs.dirs.CacheDir}/${sanitizeFileName(name)}`;
  const response = await BlobUtil.config({ path, timeout: DOWNLOAD_TIMEOUT_MS }).fetch('GET', url);
  const { status } = response.info();
  if (status !== HTTP_OK) {
    await BlobUtil.fs.unlink(path);
    throw new Error(`Download failed: status=${status}`);
  }
  return path;
}

export function createNativeFileSharing(): FileSharing {
  return {
    shareFile: async file => {
      const path = await downloadFile(file);
      await Share.open({ url: encodeURI(`file://${path}`), type: file.mimeType, failOnCancel: false });
    },
  };
}
