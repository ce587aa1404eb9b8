import { z } from 'zod';
import { pageQuerySchema, type Page } from './pagination';
import { versionNumberSchema } from './versions';

export type ImageSize = { widthPx: number; heightPx: number };

/** The sizes that the image model produces. */
const RENDER_SIZES: ImageSize[] = [
  { widthPx: 1536, heightPx: 1024 },
  { widthPx: 1024, heightPx: 1024 },
  { widthPx: 1024, heightPx: 1536 },
];

/** Returns the render size that crops the least from `image`. */
export function getRenderSize(image: ImageSize): ImageSize {
  const measureCrop = (size: ImageSize) =>
    Math.abs(Math.log((size.widthPx * image.heightPx) / (size.heightPx * image.widthPx)));
  return RENDER_SIZES.reduce((nearest, size) => (measureCrop(size) < measureCrop(nearest) ? size : nearest));
}

/**
 * The text fields of a multipart request. Its files are `photo` and `overlay`, a transparent image of the kitchen that
 * covers the center crop of the photo. The app generates `id`, so a repeated request starts one render.
 */
export const createRenderRequestSchema = z.object({
  id: z.uuid(),
  designId: z.uuid(),
  version: z.coerce.number<number>().pipe(versionNumberSchema),
});

export const renderListQuerySchema = pageQuerySchema.extend({ designId: z.uuid() });

export type CreateRenderRequest = z.infer<typeof createRenderRequestSchema>;
export type RenderListQuery = z.infer<typeof renderListQuerySchema>;

export type RenderState = 'queued' | 'running' | 'done' | 'failed';

/** After `photoRejected`, another attempt with the same photo cannot succeed. */
export type RenderError = 'photoRejected' | 'modelUnavailable' | 'interrupted';

export type Render = ImageSize & {
  id: string;
  designId: string;
  version: number;
  state: RenderState;
  /** Null unless `state` is `failed`. */
  error: RenderError | null;
  photoUrl: string;
  /** The photo under the overlay, as the image model receives it. */
  compositeUrl: string;
  /** Null unless `state` is `done`. */
  resultUrl: string | null;
  createdAt: string;
};

export type RenderQuota = { remainingCount: number; resetsAt: string };

/** The quota comes with the list, because a render that fails changes both. */
export type RenderPage = Page<Render> & { quota: RenderQuota };

export function isRenderPending({ state }: Pick<Render, 'state'>): boolean {
  return state === 'queued' || state === 'running';
}
