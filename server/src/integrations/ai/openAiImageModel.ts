import type { ImageEditParams } from 'openai/resources/images';
import sharp from 'sharp';
import { callModel, createOpenAiClient, createUploadFile, type AiConfig } from './openAiClient';
import { ModelError, type ImageModel, type ModelFile } from './types';

// The geometric mean of 1:1 and 3:2.
const MAX_SQUARE_ASPECT_RATIO = Math.sqrt(3 / 2);

async function selectOutputSize(image: ModelFile): Promise<ImageEditParams['size']> {
  const { width, height } = await sharp(image.content).metadata();
  if (width / height > MAX_SQUARE_ASPECT_RATIO) {
    return '1536x1024';
  }
  return height / width > MAX_SQUARE_ASPECT_RATIO ? '1024x1536' : '1024x1024';
}

export function createOpenAiImageModel(config: AiConfig): ImageModel {
  const client = createOpenAiClient(config);
  return {
    async editImage({ image, referenceImages, prompt, timeoutMs }) {
      const body = {
        model: config.AI_IMAGE_MODEL,
        image: await Promise.all([image, ...referenceImages].map(createUploadFile)),
        prompt,
        size: await selectOutputSize(image),
        output_format: 'jpeg',
      } satisfies ImageEditParams;
      const { data } = await callModel(timeoutMs, options => client.images.edit(body, options));
      const base64Content = data?.[0]?.b64_json;
      if (!base64Content) {
        throw new ModelError('malformedOutput');
      }
      return Buffer.from(base64Content, 'base64');
    },
  };
}
