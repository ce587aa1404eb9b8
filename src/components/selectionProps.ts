import type { AccessibilityProps } from 'react-native';

export type SelectableRole = 'button' | 'tab' | 'radio' | 'checkbox' | 'switch';

/** Returns `role` with the state attribute that ARIA defines for it. */
export function getSelectionProps(role: SelectableRole, isSelected: boolean): AccessibilityProps {
  if (role === 'button') {
    return { role };
  }
  return role === 'tab' ? { role, 'aria-selected': isSelected } : { role, 'aria-checked': isSelected };
}
