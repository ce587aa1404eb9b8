import { useState } from 'react';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { selectLoadedDesign } from '../../store/designs/designSelectors';
import { useAppSelector } from '../../store/hooks';

/** Until the user chooses, the panel is collapsed only where a save error's banner leaves the 3D view no room. */
export function usePanelCollapse(designId: string): [boolean, (isCollapsed: boolean) => void] {
  const isShortWindow = useIsShortWindow();
  const hasSaveError = useAppSelector(state => selectLoadedDesign(state, designId).saveStatus === 'notSaved');
  const [userChoice, setUserChoice] = useState<boolean>();
  return [userChoice ?? (isShortWindow && hasSaveError), setUserChoice];
}
