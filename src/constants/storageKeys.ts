/** Prefixes of the keys in a user's and team's device storage. Changing one orphans stored data. */
export const STORAGE_KEY_PREFIXES = {
  cachedDesign: 'design/',
  cachedQuery: 'query/',
  draft: 'draft/',
  formerTeam: 'former-team/',
  pendingClient: 'client/',
  queueEntry: 'queue/',
  quoteSettingsEdit: 'quote-settings/',
} as const;

export const CLIENT_VIEW_STORAGE_KEY = 'client-view';
