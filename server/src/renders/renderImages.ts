import { BRAND_COLORS, getRenderSize, type ImageSize } from '@patiowright/core';
import sharp, { type Sharp } from 'sharp';
import { FONTS } from '../documents/pdf/fonts';
import type { MediaFile } from '../media/media';

const JPEG_QUALITY = 88;
const LABEL = { text: 'AI illustration', font: 'Inter SemiBold 26', paddingPx: 14, marginPx: 24 };

export type RenderUpload = { photo: MediaFile; overlay: MediaFile & ImageSize };

export type RenderImages = { size: ImageSize; photo: MediaFile; composite: MediaFile };

async function encodeJpeg(image: Sharp): Promise<MediaFile> {
  return { contentType: 'image/jpeg', content: await image.jpeg({ quality: JPEG_QUALITY }).toBuffer() };
}

/** Crops the photo to the size of the model's result, so that the two line up in the before and after slider. */
export async function prepareRenderImages({ photo, overlay }: RenderUpload): Promise<RenderImages> {
  const size = getRenderSize(overlay);
  const croppedPhoto = sharp(photo.content).resize(size.widthPx, size.heightPx);
  const scaledOverlay = await sharp(overlay.content).resize(size.widthPx, size.heightPx).toBuffer();
  return {
    size,
    photo: await encodeJpeg(croppedPhoto.clone()),
    composite: await encodeJpeg(croppedPhoto.composite([{ input: scaledOverlay }])),
  };
}

/** Draws the label into the pixels, so that it stays on an image that leaves the app. */
export async function labelResult(result: Buffer, { widthPx, heightPx }: ImageSize): Promise<MediaFile> {
  const text = `<span foreground="white">${LABEL.text}</span>`;
  const { data, info } = await sharp({ text: { text, font: LABEL.font, fontfile: FONTS.Inter.bold, rgba: true } })
    .flatten({ background: BRAND_COLORS.text })
    .extend({
      top: LABEL.paddingPx,
      right: LABEL.paddingPx,
      bottom: LABEL.paddingPx,
      left: LABEL.paddingPx,
      background: BRAND_COLORS.text,
    })
    .png()
    .toBuffer({ resolveWithObject: true });
  const left = widthPx - info.width - LABEL.marginPx;
  const top = heightPx - info.height - LABEL.marginPx;
  return encodeJpeg(
    sharp(result)
      .resize(widthPx, heightPx)
      .composite([{ input: data, left, top }]),
  );
}
