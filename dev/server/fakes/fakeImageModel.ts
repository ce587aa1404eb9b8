import sharp from 'sharp';
import { ModelError, type ImageModel } from '../../../server/src/integrations/ai/types';

const WARM_CHANNEL_GAINS = [1.12, 1.03, 0.9];
const WARM_CHANNEL_OFFSETS = [-8, -8, -4];

export type FakeImageModel = ImageModel & {
  failNextRequest: () => void;
};

function buildSunlightSvg({ width, height }: { width: number; height: number }): Buffer {
  return Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <radialGradient id="sunlight" cx="0.85" cy="0.05" r="1.25">
      <stop offset="0" stop-color="#FFD9A0" stop-opacity="0.7" />
      <stop offset="0.45" stop-color="#FFB060" stop-opacity="0.08" />
      <stop offset="1" stop-color="#24140A" stop-opacity="0.4" />
    </radialGradient>
    <rect width="100%" height="100%" fill="url(#sunlight)" />
  </svg>`);
}

async function applyEveningLight(content: Buffer): Promise<Buffer> {
  const image = sharp(content).flatten();
  return image
    .linear(WARM_CHANNEL_GAINS, WARM_CHANNEL_OFFSETS)
    .composite([{ input: buildSunlightSvg(await image.metadata()) }])
    .jpeg()
    .toBuffer();
}

/** Returns the input image, at its own size, in evening light. */
export function createFakeImageModel(): FakeImageModel {
  let shouldFail = false;
  return {
    async editImage(request) {
      if (shouldFail) {
        shouldFail = false;
        throw new ModelError('unavailable');
      }
      return applyEveningLight(request.image.content);
    },
    failNextRequest() {
      shouldFail = true;
    },
  };
}
