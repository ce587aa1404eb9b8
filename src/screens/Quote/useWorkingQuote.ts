import {
  priceDesign,
  validateDesignPrice,
  type DesignPrice,
  type QuoteSettings,
  type QuoteSettingsPatch,
} from '@patiowright/core';
import { useMemo } from 'react';
import { useCatalog } from '../../hooks/useCatalog';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useStorageErrorToast } from '../../hooks/useStorageErrorToast';
import type { LocalFile } from '../../services/files';
import type { LocalDesign } from '../../store/designs/localDesign';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { editQuoteSettings } from '../../store/quoteSettings/settingsThunks';
import { selectDraftPreview } from '../../store/thumbnails/draftPreviewSlice';

/** The quote on the screen: the working design at today's prices. */
export type WorkingQuote = {
  design: LocalDesign;
  /** A picture of the design while it has no thumbnail. */
  draftPreview: LocalFile | null;
  settings: QuoteSettings;
  price: DesignPrice;
  /** Why the settings do not fit the design, in the user's words. */
  settingsError: string | undefined;
  editSettings: (patch: QuoteSettingsPatch) => void;
};

export type WorkingQuoteProps = { quote: WorkingQuote };

export function useWorkingQuote(design: LocalDesign): WorkingQuote {
  const dispatch = useAppDispatch();
  const catalog = useCatalog();
  const isOnline = useIsOnline();
  const showStorageError = useStorageErrorToast();
  const { spec, quoteSettings: settings } = design;
  const draftPreview = useAppSelector(state => selectDraftPreview(state, spec));
  const price = useMemo(() => priceDesign(spec, catalog, settings), [spec, catalog, settings]);
  const settingsError = validateDesignPrice(price, settings).at(0)?.message;

  function editSettings(patch: QuoteSettingsPatch): void {
    const isStored = dispatch(editQuoteSettings(design.id, patch));
    if (!isStored && !isOnline) {
      showStorageError(() => editSettings(patch));
    }
  }

  return { price, settingsError, design, draftPreview, settings, editSettings };
}
