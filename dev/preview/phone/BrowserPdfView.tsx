import { useEffect, useRef, type CSSProperties } from 'react';
import type { PdfViewProps } from '../../../src/services/pdfView';

const PIXELS_PER_POINT = 2;
const CONTAINER_STYLE: CSSProperties = { flex: 1, minHeight: 0, overflowY: 'auto' };
const PAGE_STYLE = 'display: block; width: 100%; margin-bottom: 10px';

async function renderPages(url: string): Promise<HTMLCanvasElement[]> {
  const { getDocument, GlobalWorkerOptions } = await import('pdfjs-dist');
  GlobalWorkerOptions.workerSrc = (await import('pdfjs-dist/build/pdf.worker.min.mjs?url')).default;
  const pdf = await getDocument(url).promise;
  const canvases: HTMLCanvasElement[] = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const page = await pdf.getPage(pageNumber);
    const viewport = page.getViewport({ scale: PIXELS_PER_POINT });
    const canvas = Object.assign(document.createElement('canvas'), { width: viewport.width, height: viewport.height });
    canvas.style.cssText = PAGE_STYLE;
    await page.render({ canvas, viewport }).promise;
    canvases.push(canvas);
  }
  await pdf.destroy();
  return canvases;
}

export function BrowserPdfView({ url, onLoad, onError }: PdfViewProps) {
  const containerRef = useRef<HTMLDivElement>(null);

  useEffect(() => {
    renderPages(url).then(canvases => {
      containerRef.current?.replaceChildren(...canvases);
      onLoad(canvases.length);
    }, onError);
  }, [url, onLoad, onError]);

  return <div ref={containerRef} role="document" aria-label="PDF" tabIndex={0} style={CONTAINER_STYLE} />;
}
