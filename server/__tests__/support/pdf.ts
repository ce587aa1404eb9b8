import type * as Pdfjs from 'pdfjs-dist';

// pdfjs-dist is an ES module that Jest's loader cannot evaluate, so Node's own require() loads it.
const requireWithNode = process.getBuiltinModule('node:module').createRequire(__filename);
const { getDocument, OPS }: typeof Pdfjs = requireWithNode('pdfjs-dist/legacy/build/pdf.mjs');

export type PdfContent = {
  /** All text in drawing order, with each run of white space reduced to one space. */
  text: string;
  pageTexts: string[];
  /** The right edge of the rightmost text, in points. */
  maxTextX: number;
  firstPageImageCount: number;
};

type TextFragment = { text: string; minX: number; maxX: number };

const MAX_LETTER_GAP = 1;

/** A word is split into fragments at each possible line break, so only a visible gap counts as a space. */
function joinFragments(fragments: TextFragment[]): string {
  return fragments
    .map(({ text, minX }, index) =>
      index > 0 && Math.abs(minX - fragments[index - 1].maxX) > MAX_LETTER_GAP ? ` ${text}` : text,
    )
    .join('')
    .replace(/\s+/g, ' ');
}

export async function readPdf(content: Buffer): Promise<PdfContent> {
  const pdf = await getDocument({ data: new Uint8Array(content) }).promise;
  const pages = await Promise.all(Array.from({ length: pdf.numPages }, (_, pageIndex) => pdf.getPage(pageIndex + 1)));
  const textContents = await Promise.all(pages.map(page => page.getTextContent()));
  const fragmentsByPage = textContents.map(({ items }) =>
    items
      .filter(item => 'str' in item)
      .map(({ str, width, transform: [, , , , x] }) => ({ text: str, minX: x, maxX: x + width })),
  );
  const pageTexts = fragmentsByPage.map(joinFragments);
  const { fnArray: operators } = await pages[0].getOperatorList();
  await pdf.destroy();
  return {
    text: pageTexts.join(' '),
    pageTexts,
    maxTextX: Math.max(...fragmentsByPage.flat().map(fragment => fragment.maxX)),
    firstPageImageCount: operators.filter(operator => operator === OPS.paintImageXObject).length,
  };
}

export async function downloadPdf(url: string): Promise<PdfContent> {
  const response = await fetch(url);
  return readPdf(Buffer.from(await response.arrayBuffer()));
}
