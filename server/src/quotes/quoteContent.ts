import {
  getColor,
  listDiscontinuedLines,
  priceDesign,
  validateQuoteSettings,
  type Catalog,
  type DesignSpec,
  type QuoteLine,
  type QuoteSettings,
  type QuoteSnapshot,
} from '@patiowright/core';
import type { Caller } from '../auth/caller';
import { getCatalog } from '../catalog/catalog';
import { getClient } from '../clients/clients';
import { findCompany } from '../companyProfiles/companyProfiles';
import type { ServerContext } from '../context';
import type { DesignRow } from '../designs/schema';
import { getVersionRow } from '../designs/versionQueries';
import { ApiError } from '../http/ApiError';
import { requireNoSettingsErrors } from '../quoteSettings/settingsValidation';
import type { QuoteRow } from './schema';

/** Two quotes with equal content are interchangeable. */
export type QuoteContent = Pick<QuoteRow, 'designId' | 'version' | 'snapshot' | 'logoMediaId'>;

type QuoteSource = { design: DesignRow; version: number; settings: QuoteSettings };

function requireActiveProducts(lines: QuoteLine[], catalog: Catalog): void {
  const discontinuedLines = listDiscontinuedLines(lines, catalog);
  if (discontinuedLines.length > 0) {
    const productNames = discontinuedLines.map(line => line.description);
    const skus = discontinuedLines.map(line => line.sku).join(', ');
    throw new ApiError({ code: 'productDiscontinued', productNames }, `Products are discontinued: ${skus}`);
  }
}

function extractUsedCatalog(catalog: Catalog, spec: DesignSpec, lines: QuoteLine[]): Catalog {
  const usedSkus = new Set(lines.map(line => line.sku));
  return {
    products: catalog.products.filter(product => usedSkus.has(product.sku)),
    colors: [getColor(catalog, spec.finishes.colorId)],
  };
}

/** Omits the team's private notes. */
async function getQuoteClient(
  context: ServerContext,
  caller: Caller,
  clientId: string,
): Promise<QuoteSnapshot['client']> {
  const { id, name, phone, email, siteAddress } = await getClient(context, caller, clientId);
  return { id, name, phone, email, siteAddress };
}

/** Prices a saved version at today's catalog, or throws when it cannot be quoted. */
export async function buildQuoteContent(
  context: ServerContext,
  caller: Caller,
  { design, version, settings }: QuoteSource,
): Promise<QuoteContent> {
  const { spec } = await getVersionRow(context, caller, { designId: design.id, version });
  const catalog = await getCatalog(context);
  requireNoSettingsErrors(validateQuoteSettings(spec, catalog, settings));
  const price = priceDesign(spec, catalog, settings);
  requireActiveProducts(price.lines, catalog);

  const isHomeowner = caller.accountType === 'homeowner';
  const company = isHomeowner ? undefined : await findCompany(context, caller.teamId);
  const snapshot = {
    designName: design.name,
    spec,
    catalog: extractUsedCatalog(catalog, spec, price.lines),
    settings,
    price,
    client: design.clientId && !isHomeowner ? await getQuoteClient(context, caller, design.clientId) : null,
    company: company?.fields ?? null,
  };
  return { designId: design.id, version, snapshot, logoMediaId: company?.logoMediaId ?? null };
}
