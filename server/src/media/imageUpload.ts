import { MAX_IMAGE_BYTES, MAX_IMAGE_PIXELS } from '@patiowright/core';
import type { Request, Response } from 'express';
import sharp from 'sharp';
import { ApiError } from '../http/ApiError';
import { receiveFiles } from './fileUpload';
import type { MediaFile } from './media';

// sharp also opens SVG, and reads the header of a HEIC file that it cannot decode.
const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];

/** A multipart field that holds an image, and the form in which the image is stored. */
export type ImageField = {
  name: string;
  /** A larger image is scaled down until its longer side has this length. */
  maxSidePx: number;
  /** PNG keeps transparency; JPEG replaces it with white. */
  format: 'jpeg' | 'png';
};

type UploadedImage = MediaFile & { widthPx: number; heightPx: number };

async function reencodeImage(input: Buffer, { name, maxSidePx, format }: ImageField): Promise<UploadedImage> {
  const metadata = await sharp(input, { limitInputPixels: false }).metadata();
  if (!ACCEPTED_FORMATS.includes(metadata.format)) {
    throw new ApiError({ code: 'invalidImage' }, `${name} must be JPEG, PNG or WebP, received ${metadata.format}`);
  }
  if (metadata.width * metadata.height > MAX_IMAGE_PIXELS) {
    throw new ApiError({ code: 'payloadTooLarge' }, `${name} exceeds ${MAX_IMAGE_PIXELS} pixels`);
  }
  const { data, info } = await sharp(input)
    .autoOrient()
    .resize(maxSidePx, maxSidePx, { fit: 'inside', withoutEnlargement: true })
    .flatten(format === 'jpeg' && { background: 'white' })
    .toFormat(format)
    .toBuffer({ resolveWithObject: true });
  return { contentType: `image/${format}`, content: data, widthPx: info.width, heightPx: info.height };
}

/**
 * Like `receiveFiles`, but returns each image upright, scaled and re-encoded, which drops its EXIF data and with it
 * the location.
 */
export async function receiveImages(
  request: Request,
  response: Response,
  fields: ImageField[],
): Promise<UploadedImage[]> {
  const fieldNames = fields.map(field => field.name);
  const files = await receiveFiles(request, response, { fieldNames, maxFileBytes: MAX_IMAGE_BYTES });
  try {
    return await Promise.all(fields.map((field, index) => reencodeImage(files[index].buffer, field)));
  } catch (error) {
    throw error instanceof ApiError
      ? error
      : new ApiError({ code: 'invalidImage' }, `Undecodable image: ${String(error)}`);
  }
}
