import { BRAND_COLORS } from '@patiowright/core';
import pdfmake from 'pdfmake';
import type { Content } from 'pdfmake/interfaces';
import type { MediaFile } from '../../media/media';
import { FONTS } from './fonts';
import { CONTENT_WIDTH, PAGE_MARGIN, SPACING, STYLES } from './layout';
import { buildUserText } from './userText';

const PAGE_NUMBER_WIDTH = 70;
const FONT_PATHS = Object.values(FONTS).flatMap(faces => Object.values(faces));

pdfmake.setFonts(FONTS);
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy(path => FONT_PATHS.includes(path));

function buildFooter(title: string, pageLabel: string): Content {
  return {
    columns: [
      { ...buildUserText(title), width: CONTENT_WIDTH - PAGE_NUMBER_WIDTH },
      { text: pageLabel, alignment: 'right' },
    ],
    style: 'label',
    margin: [PAGE_MARGIN, SPACING.medium, PAGE_MARGIN, 0],
  };
}

/** Lays out `content` on US Letter pages, with `title` and the page number in each footer. */
export async function renderPdf(title: string, content: Content[]): Promise<MediaFile> {
  const pdf = pdfmake.createPdf({
    info: { title, creator: 'Patiowright' },
    language: 'en-US',
    pageSize: 'LETTER',
    pageMargins: PAGE_MARGIN,
    defaultStyle: { font: 'Inter', fontSize: 9.5, lineHeight: 1.15, color: BRAND_COLORS.text },
    styles: STYLES,
    footer: (pageNumber, pageCount) => buildFooter(title, `Page ${pageNumber} of ${pageCount}`),
    content,
  });
  return { contentType: 'application/pdf', content: await pdf.getBuffer() };
}
