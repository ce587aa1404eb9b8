import type { Quote } from '@patiowright/core';
import type { MediaFile } from '../../media/media';
import { formatQuoteTitle } from '../documentNames';
import { buildAcceptancePage } from './acceptancePage';
import { buildCoverPage, type QuoteImages } from './coverPage';
import { buildKeyedPlan, buildSectionPages } from './drawingPages';
import { buildInstallerPage } from './installerPage';
import { buildPageHeading } from './layout';
import { buildPricingPages } from './pricingPages';
import { renderPdf } from './renderPdf';

/** Renders the client's proposal. It reads only the quote's snapshot, so later catalog changes cannot affect it. */
export function renderQuotePdf(quote: Quote, images: QuoteImages): Promise<MediaFile> {
  const { snapshot } = quote;
  // The top view of a single section already is the overall plan.
  const hasOverallPlan = snapshot.spec.sections.length > 1;
  return renderPdf(formatQuoteTitle(quote), [
    buildCoverPage(quote, images),
    buildPricingPages(quote),
    buildAcceptancePage(quote),
    hasOverallPlan ? [buildPageHeading('Overall plan'), buildKeyedPlan(snapshot)] : [],
    buildSectionPages(snapshot),
    buildInstallerPage(snapshot),
  ]);
}
