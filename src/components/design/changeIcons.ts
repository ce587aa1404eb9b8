import type { DesignChange } from '@patiowright/core';
import type { Tone } from '../../constants/colors';
import type { IconName } from '../Icon';

export const CHANGE_ICONS: Record<DesignChange['kind'], IconName> = {
  added: 'plus',
  removed: 'minus',
  moved: 'swap-horizontal',
  resized: 'arrow-expand-horizontal',
  changed: 'pencil-outline',
};

export const CHANGE_TONES: Record<DesignChange['kind'], Tone> = {
  added: 'success',
  removed: 'error',
  moved: 'dimension',
  resized: 'dimension',
  changed: 'primary',
};
