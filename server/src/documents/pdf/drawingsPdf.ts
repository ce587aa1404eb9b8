import { listDesignSpecifications } from '@patiowright/core';
import type { MediaFile } from '../../media/media';
import { formatDrawingsTitle } from '../documentNames';
import { buildKeyedPlan, buildSectionPages, type DocumentDesign } from './drawingPages';
import { buildInstallerPage } from './installerPage';
import { buildDocumentTitle, buildGrid, buildSpecification } from './layout';
import { buildPartsPage } from './partsPage';
import { renderPdf } from './renderPdf';

export type DrawingsPdfInput = DocumentDesign & { designName: string; version: number };

/** Renders the price-free document from which the factory builds. */
export function renderDrawingsPdf(input: DrawingsPdfInput): Promise<MediaFile> {
  const { designName, version, spec, catalog } = input;
  return renderPdf(formatDrawingsTitle(input), [
    buildDocumentTitle(`Plans, version ${version}`, designName),
    buildGrid(listDesignSpecifications(spec, catalog).map(buildSpecification)),
    { text: 'Overall plan', style: 'subheading' },
    buildKeyedPlan(input),
    buildSectionPages(input),
    buildInstallerPage(input),
    buildPartsPage(input),
  ]);
}
