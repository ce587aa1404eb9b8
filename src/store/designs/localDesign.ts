import {
  applyQuoteSettingsPatch,
  DEFAULT_QUOTE_SETTINGS,
  type Design,
  type DesignSpec,
  type OrderStatus,
  type QuoteDefaults,
  type QuoteSettings,
  type QuoteSettingsPatch,
} from '@patiowright/core';
import type { Draft, SaveError } from '../drafts/draft';
import type { QueueEntry } from '../saveQueue/queueEntry';
import type { DesignDetails } from './designSnapshot';

export type SaveStatus = 'saved' | 'unsaved' | 'saving' | 'waiting' | 'notSaved';

/** A design as this phone knows it: the draft, over the queued saves, over the server's version. */
export type LocalDesign = DesignDetails & {
  id: string;
  /** The working spec. It is the spec of `version` only while `saveStatus` is `saved`. */
  spec: DesignSpec;
  /** The spec of the last save, queued or stored. Null when only a draft is left. */
  savedSpec: DesignSpec | null;
  /** The newest version on the server, or null when the cache does not have the design. */
  version: number | null;
  saveStatus: SaveStatus;
  hasUnsavedChanges: boolean;
  waitingSaveCount: number;
  saveError: SaveError | null;
  /** Null unless the thumbnail shows `spec`. */
  thumbnailUrl: string | null;
  /** Includes the edits that the server has not confirmed. */
  quoteSettings: QuoteSettings;
  hasPendingQuoteEdit: boolean;
  markupPct: number;
  orderStatus: OrderStatus | null;
  updatedAt: string;
};

export type DesignSources = {
  draft: Draft | undefined;
  entries: QueueEntry[];
  cachedDesign: Design | undefined;
  /** The entries wait for a connection or for a retry. */
  isQueueBlocked: boolean;
  quoteDefaults: QuoteDefaults | undefined;
  settingsPatch: QuoteSettingsPatch | undefined;
};

export function buildLocalDesign(id: string, sources: DesignSources): LocalDesign | undefined {
  const { draft, entries, cachedDesign } = sources;
  const lastSave = entries.at(-1) ?? cachedDesign;
  const newest = draft ?? lastSave;
  if (!newest) {
    return undefined;
  }
  const { name, client } = cachedDesign ?? newest;
  const quoteSettings = buildQuoteSettings(sources);
  return {
    id,
    name,
    client,
    spec: newest.spec,
    savedSpec: lastSave?.spec ?? null,
    version: cachedDesign?.currentVersion ?? null,
    saveStatus: getSaveStatus(sources),
    hasUnsavedChanges: draft !== undefined,
    waitingSaveCount: entries.length,
    saveError: draft?.saveError ?? null,
    thumbnailUrl: newest === cachedDesign ? cachedDesign.thumbnailUrl : null,
    quoteSettings,
    hasPendingQuoteEdit: sources.settingsPatch !== undefined,
    markupPct: quoteSettings.markupPct,
    orderStatus: cachedDesign?.orderStatus ?? null,
    updatedAt: newest.updatedAt,
  };
}

function buildQuoteSettings({
  draft,
  entries,
  cachedDesign,
  quoteDefaults,
  settingsPatch,
}: DesignSources): QuoteSettings {
  const storedDesign = cachedDesign ?? draft ?? entries.at(-1);
  const storedSettings = storedDesign?.quoteSettings ?? { ...DEFAULT_QUOTE_SETTINGS, ...quoteDefaults };
  return settingsPatch ? applyQuoteSettingsPatch(storedSettings, settingsPatch) : storedSettings;
}

function getSaveStatus({ draft, entries, isQueueBlocked }: DesignSources): SaveStatus {
  if (draft) {
    return draft.saveError ? 'notSaved' : 'unsaved';
  }
  if (entries.length > 0) {
    return isQueueBlocked ? 'waiting' : 'saving';
  }
  return 'saved';
}
