import type { DesignChange } from '@patiowright/core';
import type { IconName } from '../Icon';

export const CHANGE_ICONS: Record<DesignChange['kind'], IconName> = {
  added: 'plus',
  removed: 'minus',
  moved: 'swap-horizontal',
  resized: 'arrow-expand-horizontal',
  changed: 'pencil-outline',
};
