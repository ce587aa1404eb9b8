import {
  applyCommand,
  createDesignSpec,
  LAYOUT_LABELS,
  type DesignSpec,
  type DesignTemplate,
  type FuelType,
  type Layout,
} from '@patiowright/core';
import { useState } from 'react';
import { useCatalog } from '../../hooks/useCatalog';

const DEFAULT_LAYOUT: Layout = 'L';

type StartingSpec = {
  spec: DesignSpec;
  template: DesignTemplate | null;
  defaultName: string;
  selectLayout: (layout: Layout) => void;
  selectTemplate: (template: DesignTemplate | null) => void;
  selectFuelType: (fuelType: FuelType) => void;
};

/** Builds the first spec of a new design. It has its template's fuel until the user selects one. */
export function useStartingSpec(): StartingSpec {
  const catalog = useCatalog();
  const [layout, setLayout] = useState(DEFAULT_LAYOUT);
  const [lastTemplate, setLastTemplate] = useState<DesignTemplate | null>(null);
  const [fuelType, setFuelType] = useState<FuelType | null>(null);

  const template = lastTemplate?.spec.layout === layout ? lastTemplate : null;
  const baseSpec = template?.spec ?? createDesignSpec(layout);
  const fuelResult = fuelType && applyCommand(baseSpec, { type: 'setFuelType', fuelType }, catalog);

  return {
    spec: fuelResult?.ok ? fuelResult.spec : baseSpec,
    template,
    defaultName: template?.name ?? `${LAYOUT_LABELS[layout]} kitchen`,
    selectLayout: setLayout,
    selectTemplate: setLastTemplate,
    selectFuelType: setFuelType,
  };
}
