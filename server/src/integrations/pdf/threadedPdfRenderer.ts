import { Piscina } from 'piscina';
import type { PdfRequest } from '../../documents/pdf/renderDocument';
import { PDF_THREAD_PATH } from '../../paths';
import type { PdfRenderer } from './types';

// More capacity comes from more server processes.
const THREAD_COUNT = 1;
// With the default size, the garbage collector copies a document's objects many times while it is rendered.
const YOUNG_GENERATION_SIZE_MB = 192;

/** A `Buffer` arrives in another thread as a `Uint8Array`. */
type ClonedFile = { contentType: string; content: Uint8Array };

export function createThreadedPdfRenderer(): PdfRenderer {
  const threadPool = new Piscina<PdfRequest, ClonedFile>({
    filename: PDF_THREAD_PATH,
    name: 'renderDocument',
    minThreads: THREAD_COUNT,
    maxThreads: THREAD_COUNT,
    resourceLimits: { maxYoungGenerationSizeMb: YOUNG_GENERATION_SIZE_MB },
  });
  return {
    async renderDocument(request) {
      const { contentType, content } = await threadPool.run(request);
      return { contentType, content: Buffer.from(content) };
    },
  };
}
