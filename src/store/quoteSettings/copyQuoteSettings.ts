import { hasEntitlement, identifyCustomLines, type QuoteSettings, type QuoteSettingsPatch } from '@patiowright/core';
import { selectMe } from '../api/meApi';
import type { AppThunk } from '../createAppStore';
import { editQuoteSettings } from './settingsThunks';

function convertToPatch(settings: QuoteSettings): QuoteSettingsPatch {
  return {
    ...settings,
    addOns: Object.fromEntries(settings.addOns.map(({ sku, qty }) => [sku, qty])),
    customLines: Object.fromEntries(identifyCustomLines(settings).map(({ id, ...line }) => [id, line])),
  };
}

/** Gives a new design `settings` in place of the team's defaults. */
export function copyQuoteSettings(designId: string, settings: QuoteSettings): AppThunk {
  return (dispatch, getState) => {
    const plan = selectMe(getState())?.team.plan ?? 'free';
    // The server rejects a whole patch, with its markup, for one custom line that the plan does not allow.
    const customLines = hasEntitlement(plan, 'customLines') ? settings.customLines : [];
    dispatch(editQuoteSettings(designId, convertToPatch({ ...settings, customLines })));
  };
}
