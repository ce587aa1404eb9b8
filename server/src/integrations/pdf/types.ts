import type { PdfRequest } from '../../documents/pdf/renderDocument';
import type { MediaFile } from '../../media/media';

export type PdfRenderer = { renderDocument: (request: PdfRequest) => Promise<MediaFile> };
