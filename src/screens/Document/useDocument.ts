import { useCallback, useState } from 'react';
import { useGetPdfLinkQuery, type DocumentSource } from '../../store/api/documentsApi';

/** Tracks the two steps of opening a PDF: the server renders it and returns a link, then the viewer downloads it. */
export function useDocument(source: DocumentSource, { isLocked }: { isLocked: boolean }) {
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
