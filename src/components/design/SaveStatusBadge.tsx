import type { Tone } from '../../constants/colors';
import type { LocalDesign, SaveStatus } from '../../store/designs/localDesign';
import type { IconName } from '../Icon';
import { StatusBadge } from '../StatusBadge';
import { formatSaveStatus } from './saveStatus';

const BADGE_APPEARANCES: Record<Exclude<SaveStatus, 'saved'>, { tone: Tone; icon: IconName }> = {
  unsaved: { tone: 'primary', icon: 'pencil-outline' },
  saving: { tone: 'success', icon: 'cloud-upload-outline' },
  waiting: { tone: 'warning', icon: 'cloud-clock-outline' },
  notSaved: { tone: 'error', icon: 'alert-circle-outline' },
};

/** Marks a design whose latest work is on this phone only. */
export function SaveStatusBadge({ design }: { design: LocalDesign }) {
  if (design.saveStatus === 'saved') {
    return null;
  }
  return <StatusBadge {...BADGE_APPEARANCES[design.saveStatus]} label={formatSaveStatus(design)} />;
}
