import type { Tone } from '../../constants/colors';
import type { SaveStatus } from '../../store/designs/localDesign';
import { formatSaveStatus } from '../design/saveStatus';
import type { IconName } from '../Icon';
import { StatusBadge } from '../StatusBadge';

const BADGE_APPEARANCES: Record<Exclude<SaveStatus, 'saved'>, { tone: Tone; icon: IconName }> = {
  unsaved: { tone: 'primary', icon: 'pencil-outline' },
  saving: { tone: 'success', icon: 'cloud-upload-outline' },
  waiting: { tone: 'warning', icon: 'cloud-clock-outline' },
  notSaved: { tone: 'error', icon: 'alert-circle-outline' },
};

/** Marks a design or a client whose latest work is on this phone only. */
export function SyncBadge({ saveStatus }: { saveStatus: SaveStatus }) {
  if (saveStatus === 'saved') {
    return null;
  }
  return <StatusBadge {...BADGE_APPEARANCES[saveStatus]} label={formatSaveStatus({ saveStatus, version: null })} />;
}
