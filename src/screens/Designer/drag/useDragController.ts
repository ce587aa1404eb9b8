import { previewCommand, type DesignSpec } from '@patiowright/core';
import { useState } from 'react';
import { useCatalog } from '../../../hooks/useCatalog';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { useServices } from '../../../services/ServicesContext';
import { DragController, type DragDependencies, type DragStep } from './DragController';

export function useDragController(spec: DesignSpec, commitStep: (step: DragStep) => void): DragController {
  const catalog = useCatalog();
  const { haptics } = useServices();
  const getDependencies = useStableCallback((): DragDependencies => ({
    haptics,
    commitStep,
    previewStep: ({ command }) => previewCommand(spec, command, catalog),
  }));
  const [controller] = useState(() => new DragController(getDependencies));
  return controller;
}
