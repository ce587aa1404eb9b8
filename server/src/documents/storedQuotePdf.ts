import { and, eq } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { getReferencedVersionRow } from '../designs/versionQueries';
import { getMedia, storeMedia } from '../media/media';
import { serializeQuote } from '../quotes/quoteQueries';
import type { QuoteRow } from '../quotes/schema';
import { quotePdfs } from './schema';

/** Returns the media id of the quote's PDF. It is rendered on first use, and once more if the thumbnail comes later. */
export async function ensureQuotePdf(context: ServerContext, quote: QuoteRow): Promise<string> {
  const { thumbnailMediaId } = await getReferencedVersionRow(context, quote);
  const hasThumbnail = thumbnailMediaId !== null;
  const [storedPdf] = await context.database
    .select()
    .from(quotePdfs)
    .where(and(eq(quotePdfs.quoteId, quote.id), eq(quotePdfs.hasThumbnail, hasThumbnail)));
  if (storedPdf) {
    return storedPdf.mediaId;
  }

  const images = {
    logo: quote.logoMediaId ? await getMedia(context, quote.logoMediaId) : undefined,
    thumbnail: thumbnailMediaId ? await getMedia(context, thumbnailMediaId) : undefined,
  };
  const { pdfRenderer } = context.integrations;
  const pdf = await pdfRenderer.renderDocument({ type: 'quote', quote: serializeQuote(quote), images });
  const mediaId = await storeMedia(context, pdf);
  await context.database
    .insert(quotePdfs)
    .values({ quoteId: quote.id, mediaId, hasThumbnail })
    .onConflictDoUpdate({ target: quotePdfs.quoteId, set: { mediaId, hasThumbnail } });
  return mediaId;
}
