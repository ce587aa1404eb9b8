import type { PdfLink } from '@patiowright/core';
import { useCallback, useState } from 'react';
import type { PdfViewProps } from '../../services/pdfView';
import { useGetPdfLinkQuery, type DocumentSource } from '../../store/api/documentsApi';
import type { QueryState } from '../../store/api/queryState';

type DocumentState = {
  linkQuery: QueryState & { data?: PdfLink };
  /** Undefined until the viewer has loaded the PDF. */
  pageCount: number | undefined;
  hasViewerFailed: boolean;
  retryViewer: () => Promise<void>;
  viewerCallbacks: Omit<PdfViewProps, 'url'>;
};

/** Tracks the two steps of opening a PDF: the server renders it and returns a link, then the viewer downloads it. */
export function useDocument(source: DocumentSource, { isLocked }: { isLocked: boolean }): DocumentState {
  const [pageCount, setPageCount] = useState<number>();
  const [hasViewerFailed, setHasViewerFailed] = useState(false);
  // A new link reloads the viewer, which would lose the reader's position.
  const linkQuery = useGetPdfLinkQuery(source, {
    skip: isLocked,
    refetchOnFocus: false,
    refetchOnReconnect: !pageCount,
  });

  const markViewerFailed = useCallback(() => setHasViewerFailed(true), []);
  const retryViewer = async () => {
    await linkQuery.refetch();
    setHasViewerFailed(false);
  };

  return {
    linkQuery,
    pageCount,
    hasViewerFailed,
    retryViewer,
    viewerCallbacks: { onLoad: setPageCount, onError: markViewerFailed },
  };
}
