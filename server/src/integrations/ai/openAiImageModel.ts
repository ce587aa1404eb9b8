import { getRenderSize } from '@patiowright/core';
import type { ImageEditParams } from 'openai/resources/images';
import sharp from 'sharp';
import { callModel, createOpenAiClient, createUploadFile, type AiConfig } from './openAiClient';
import { ModelError, type ImageModel, type ModelFile } from './types';

async function selectOutputSize(image: ModelFile): Promise<string> {
  const { width, height } = await sharp(image.content).metadata();
  const { widthPx, heightPx } = getRenderSize({ widthPx: width, heightPx: height });
  return `${widthPx}x${heightPx}`;
}

export function createOpenAiImageModel(config: AiConfig): ImageModel {
  const client = createOpenAiClient(config);
  return {
    async editImage({ image, prompt, timeoutMs }) {
      const body = {
        model: config.AI_IMAGE_MODEL,
        image: [await createUploadFile(image)],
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
