import type { Tone } from '../constants/colors';
import type { IconName } from './Icon';
import type { ToastTone } from './toast/ToastContext';

const TONE_ICONS: Partial<Record<Tone | ToastTone, IconName>> = {
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

export function getToneIcon(tone: Tone | ToastTone): IconName {
  return TONE_ICONS[tone] ?? 'information-outline';
}
