import { BRAND_COLORS, getRenderSize, type ImageSize } from '@patiowright/core';
import sharp, { type Sharp } from 'sharp';
import { FONTS } from '../documents/pdf/fonts';
import type { MediaFile } from '../media/media';

const JPEG_QUALITY = 88;
// The comma ends the family name. Without it, Pango reads SemiBold as a weight and finds no family Inter.
const LABEL = { text: 'AI illustration', font: 'Inter SemiBold, 26', paddingPx: 14, marginPx: 24 };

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
    .png()
    .toBuffer({ resolveWithObject: true });
  const size = { widthPx: info.width + 3 * LABEL.paddingPx, heightPx: info.height + 2 * LABEL.paddingPx };
  const label = await drawPill(size)
    .composite([{ input: data }])
    .png()
    .toBuffer();
  const left = widthPx - size.widthPx - LABEL.marginPx;
  const top = heightPx - size.heightPx - LABEL.marginPx;
  return encodeJpeg(
    sharp(result)
      .resize(widthPx, heightPx)
      .composite([{ input: label, left, top }]),
  );
}

function drawPill({ widthPx, heightPx }: ImageSize): Sharp {
  const rectangle = `<rect width="100%" height="100%" rx="${heightPx / 2}" fill="${BRAND_COLORS.text}"/>`;
  return sharp(Buffer.from(`<svg width="${widthPx}" height="${heightPx}">${rectangle}</svg>`));
}
