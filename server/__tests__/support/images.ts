import sharp, { type Sharp } from 'sharp';
import type { ApiClient } from '../../../dev/apiClient';

const JPEG_FRAME_HEADER = { marker: Buffer.from([0xff, 0xc0]), heightOffset: 5, widthOffset: 7 };

export function createImage({ width = 80, height = 60, background = 'orange' } = {}): Sharp {
  return sharp({ create: { width, height, channels: 4, background } }).png();
}

/** A small JPEG whose header states another size, because encoding a huge image takes seconds. */
export async function createJpegWithDeclaredSize(size: { width: number; height: number }): Promise<Buffer> {
  const jpeg = await createImage().jpeg().toBuffer();
  const headerIndex = jpeg.indexOf(JPEG_FRAME_HEADER.marker);
  jpeg.writeUInt16BE(size.height, headerIndex + JPEG_FRAME_HEADER.heightOffset);
  jpeg.writeUInt16BE(size.width, headerIndex + JPEG_FRAME_HEADER.widthOffset);
  return jpeg;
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

/** Uploads a sample image to a thumbnail or logo route. */
export async function uploadImage<Body = unknown>(client: ApiClient, path: string): Promise<Body> {
  return client.requestJson('PUT', path, buildUploadForm(await createImage().toBuffer()));
}
