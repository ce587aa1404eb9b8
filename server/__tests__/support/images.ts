import sharp, { type Sharp } from 'sharp';

export function createImage({ width = 80, height = 60, background = 'orange' } = {}): Sharp {
  return sharp({ create: { width, height, channels: 4, background } }).png();
}

export function buildUploadForm(content: Buffer, fieldName = 'image'): FormData {
  const form = new FormData();
  form.append(fieldName, new Blob([new Uint8Array(content)], { type: 'image/png' }), 'upload.png');
  return form;
}

export async function downloadImage(url: string | null): Promise<Sharp> {
  const response = await fetch(String(url));
  return sharp(Buffer.from(await response.arrayBuffer()));
}
