import type { LocalImage } from '../../../src/services/files';

export async function pickBrowserImage(): Promise<LocalImage | null> {
  const file = await chooseFile();
  if (!file) {
    return null;
  }
  const { width, height } = await createImageBitmap(file);
  return { uri: URL.createObjectURL(file), name: file.name, mimeType: file.type, widthPx: width, heightPx: height };
}

function chooseFile(): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' });
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}
