import { previewCommand } from '@patiowright/core';
import { useState } from 'react';
import { useCatalog } from '../../../hooks/useCatalog';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { useServices } from '../../../services/ServicesContext';
import { selectWorkingSpec } from '../../../store/designs/designSelectors';
import { useAppStore } from '../../../store/hooks';
import { DragController, type DragDependencies, type DragStep } from './DragController';

export function useDragController(designId: string, commitStep: (step: DragStep) => void): DragController {
  const store = useAppStore();
  const catalog = useCatalog();
  const { haptics } = useServices();
  const getDependencies = useStableCallback((): DragDependencies => ({
    haptics,
    commitStep,
    previewStep: ({ command }) => previewCommand(selectWorkingSpec(store.getState(), designId), command, catalog),
  }));
  const [controller] = useState(() => new DragController(getDependencies));
  return controller;
}
