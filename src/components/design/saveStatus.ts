import type { LocalDesign, SaveStatus } from '../../store/designs/localDesign';

const UNSYNCED_STATUS_LABELS: Record<Exclude<SaveStatus, 'saved'>, string> = {
  unsaved: 'Unsaved changes',
  saving: 'Saving…',
  waiting: 'Waiting to sync',
  notSaved: 'Not saved',
};

export function formatSaveStatus({ saveStatus, version }: Pick<LocalDesign, 'saveStatus' | 'version'>): string {
  return saveStatus === 'saved' ? `Version ${version}` : UNSYNCED_STATUS_LABELS[saveStatus];
}
