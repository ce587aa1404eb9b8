import {
  applyQuoteSettingsPatch,
  quoteSettingsSchema,
  validateQuoteSettings,
  type Catalog,
  type CustomLine,
  type Design,
  type DesignSpec,
  type QuoteSettings,
  type QuoteSettingsPatch,
} from '@patiowright/core';
import type { Caller } from '../auth/caller';
import { getCatalog } from '../catalog/catalog';
import type { ServerContext } from '../context';
import { runInTransaction } from '../db/transaction';
import { getDesign, getDesignRow, getDesignRowForUpdate, matchDesign } from '../designs/designQueries';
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

function areLinesEqual(first: CustomLine, second: CustomLine): boolean {
  return first.description === second.description && first.qty === second.qty && first.unitCents === second.unitCents;
}

/** Only a new or edited custom line needs the entitlement, so a team can keep or remove its lines after a downgrade. */
export async function requireCustomLineEntitlement(
  context: ServerContext,
  caller: Caller,
  { designId, settings }: SettingsInput,
): Promise<void> {
  const { customLines: storedLines } = await getQuoteSettings(context, caller, designId);
  const hasNewLine = settings.customLines.some(line => !storedLines.some(stored => areLinesEqual(stored, line)));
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
  await context.database
    .update(designs)
    .set({ quoteSettings, updatedAt: context.clock.getCurrentTime() })
    .where(matchDesign(caller, input.designId));
  return quoteSettings;
}

/** Returns the design, whose `updatedAt` lets the app recognize an older response that arrives later. */
export function patchQuoteSettings(
  context: ServerContext,
  caller: Caller,
  { designId, patch }: { designId: string; patch: QuoteSettingsPatch },
): Promise<Design> {
  return runInTransaction(context, async transaction => {
    const { quoteSettings } = await getDesignRowForUpdate(transaction, caller, designId);
    const settings = quoteSettingsSchema.parse(applyQuoteSettingsPatch(quoteSettings, patch));
    await saveQuoteSettings(transaction, caller, { designId, settings });
    return getDesign(transaction, caller, designId);
  });
}
