import { previewCommand, type DesignSpec } from '@patiowright/core';
import { useLayoutEffect, useRef, useState } from 'react';
import { useCatalog } from '../../../hooks/useCatalog';
import { useServices } from '../../../services/ServicesContext';
import { DragController, type DragDependencies, type DragStep } from './DragController';

export function useDragController(spec: DesignSpec, commitStep: (step: DragStep) => void): DragController {
  const catalog = useCatalog();
  const { haptics } = useServices();
  const dependencies: DragDependencies = {
    haptics,
    commitStep,
    previewStep: ({ command }) => previewCommand(spec, command, catalog),
  };
  const dependenciesRef = useRef(dependencies);
  useLayoutEffect(() => {
    dependenciesRef.current = dependencies;
  });

  const [controller] = useState(() => new DragController(() => dependenciesRef.current));
  return controller;
}
