import { eq } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { NotFoundError } from '../http/ApiError';
import { media } from './schema';

export type MediaFile = { contentType: string; content: Buffer };

/** Returns the id of the stored file. */
export async function storeMedia({ database, clock }: ServerContext, file: MediaFile): Promise<string> {
  const [{ id }] = await database
    .insert(media)
    .values({ contentType: file.contentType, content: file.content, createdAt: clock.getCurrentTime() })
    .returning({ id: media.id });
  return id;
}

export async function getMedia({ database }: ServerContext, mediaId: string): Promise<MediaFile> {
  const [file] = await database
    .select({ contentType: media.contentType, content: media.content })
    .from(media)
    .where(eq(media.id, mediaId));
  if (!file) {
    throw new NotFoundError(`Media not found: mediaId=${mediaId}`);
  }
  return file;
}
