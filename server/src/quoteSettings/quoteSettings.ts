import { validateQuoteSettings, type Catalog, type DesignSpec, type QuoteSettings } from '@patiowright/core';
import { isDeepStrictEqual } from 'node:util';
import type { Caller } from '../auth/caller';
import { getCatalog } from '../catalog/catalog';
import type { ServerContext } from '../context';
import { getDesign, getDesignRow, matchDesign } from '../designs/designQueries';
import { designs } from '../designs/schema';
import { ApiError } from '../http/ApiError';
import { requireEntitlement } from '../subscriptions/subscriptions';
import { removeHomeownerMarkup } from './markup';

type SettingsInput = { designId: string; settings: QuoteSettings };

export async function getQuoteSettings(
  context: ServerContext,
  caller: Caller,
  designId: string,
): Promise<QuoteSettings> {
  const design = await getDesignRow(context, caller, designId);
  return removeHomeownerMarkup(design.quoteSettings, caller.accountType);
}

/** Only a new or edited custom line needs the entitlement, so a team can keep or remove its lines after a downgrade. */
export async function requireCustomLineEntitlement(
  context: ServerContext,
  caller: Caller,
  { designId, settings }: SettingsInput,
): Promise<void> {
  const { customLines: storedLines } = await getQuoteSettings(context, caller, designId);
  const hasNewLine = settings.customLines.some(line => !storedLines.some(stored => isDeepStrictEqual(stored, line)));
  if (hasNewLine) {
    await requireEntitlement(context, caller.teamId, 'customLines');
  }
}

export function requireValidQuoteSettings(spec: DesignSpec, catalog: Catalog, settings: QuoteSettings): void {
  const fieldErrors = validateQuoteSettings(spec, catalog, settings);
  if (fieldErrors.length > 0) {
    const [{ path, message }] = fieldErrors;
    throw new ApiError({ code: 'invalidQuoteSettings', fieldErrors }, `Invalid ${path}: ${message}`);
  }
}

export async function saveQuoteSettings(
  context: ServerContext,
  caller: Caller,
  input: SettingsInput,
): Promise<QuoteSettings> {
  const quoteSettings = removeHomeownerMarkup(input.settings, caller.accountType);
  const { spec } = await getDesign(context, caller, input.designId);
  await requireCustomLineEntitlement(context, caller, input);
  requireValidQuoteSettings(spec, await getCatalog(context), quoteSettings);
  await context.database.update(designs).set({ quoteSettings }).where(matchDesign(caller, input.designId));
  return quoteSettings;
}
