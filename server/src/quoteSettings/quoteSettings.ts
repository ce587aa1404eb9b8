import {
  applyQuoteSettingsPatch,
  quoteSettingsSchema,
  validateAddOns,
  type Design,
  type QuoteSettings,
  type QuoteSettingsPatch,
} from '@patiowright/core';
import type { Caller } from '../auth/caller';
import { getCatalog } from '../catalog/catalog';
import type { ServerContext } from '../context';
import { runInTransaction } from '../db/transaction';
import { getDesign, getDesignRow, getDesignRowForUpdate, matchDesign } from '../designs/designQueries';
import { designs, type DesignRow } from '../designs/schema';
import { preserveHiddenMarkup, removeHomeownerMarkup } from './markup';
import { requireCustomLineEntitlement, requireNoSettingsErrors } from './settingsValidation';

export async function getQuoteSettings(
  context: ServerContext,
  caller: Caller,
  designId: string,
): Promise<QuoteSettings> {
  const design = await getDesignRow(context, caller, designId);
  return removeHomeownerMarkup(design.quoteSettings, caller.accountType);
}

async function storeQuoteSettings(
  transaction: ServerContext,
  caller: Caller,
  { design, settings }: { design: DesignRow; settings: QuoteSettings },
): Promise<void> {
  await requireCustomLineEntitlement(transaction, design, settings);
  // The price rules apply when a quote is created, since `settings` can be meant for a draft that is not saved yet.
  requireNoSettingsErrors(validateAddOns(await getCatalog(transaction), settings));
  const quoteSettings = preserveHiddenMarkup(settings, design.quoteSettings, caller.accountType);
  await transaction.database
    .update(designs)
    .set({ quoteSettings, updatedAt: transaction.clock.getCurrentTime() })
    .where(matchDesign(caller, design.id));
}

export function replaceQuoteSettings(
  context: ServerContext,
  caller: Caller,
  { designId, settings }: { designId: string; settings: QuoteSettings },
): Promise<QuoteSettings> {
  return runInTransaction(context, async transaction => {
    const design = await getDesignRowForUpdate(transaction, caller, designId);
    await storeQuoteSettings(transaction, caller, { design, settings });
    return removeHomeownerMarkup(settings, caller.accountType);
  });
}

/** Returns the design, whose `updatedAt` lets the app recognize an older response that arrives later. */
export function patchQuoteSettings(
  context: ServerContext,
  caller: Caller,
  { designId, patch }: { designId: string; patch: QuoteSettingsPatch },
): Promise<Design> {
  return runInTransaction(context, async transaction => {
    const design = await getDesignRowForUpdate(transaction, caller, designId);
    const settings = quoteSettingsSchema.parse(applyQuoteSettingsPatch(design.quoteSettings, patch));
    await storeQuoteSettings(transaction, caller, { design, settings });
    return getDesign(transaction, caller, designId);
  });
}
