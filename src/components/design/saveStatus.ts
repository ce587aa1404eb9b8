import type { LocalDesign, SaveStatus } from '../../store/designs/localDesign';

export const STATUS_LABELS: Record<SaveStatus, string> = {
  saved: 'Saved',
  unsaved: 'Unsaved changes',
  saving: 'Saving…',
  waiting: 'Waiting to sync',
  notSaved: 'Not saved',
};

export const SHORT_STATUS_LABELS: Record<SaveStatus, string> = {
  ...STATUS_LABELS,
  unsaved: 'Unsaved',
  waiting: 'Not synced',
};

export function formatSaveStatus({ saveStatus, version }: Pick<LocalDesign, 'saveStatus' | 'version'>): string {
  return saveStatus === 'saved' ? `Version ${version}` : STATUS_LABELS[saveStatus];
}
