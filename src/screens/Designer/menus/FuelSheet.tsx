import { FUEL_TYPE_LABELS, type FuelType } from '@patiowright/core';
import type { Option } from '../../../components/option';
import { OptionSheet } from '../../../components/OptionSheet';
import type { WorkspaceProps } from '../useWorkspace';

const FUEL_OPTIONS: Option<FuelType>[] = [
  {
    value: 'naturalGas',
    label: FUEL_TYPE_LABELS.naturalGas,
    icon: 'pipe-valve',
    description: 'Piped from the house. Vents sit high.',
  },
  {
    value: 'propane',
    label: FUEL_TYPE_LABELS.propane,
    icon: 'propane-tank-outline',
    description: 'From a tank. Vents sit low.',
  },
];

export function FuelSheet({ workspace: { editor, closeSheet } }: WorkspaceProps) {
  return (
    <OptionSheet
      isOpen
      title="Fuel"
      options={FUEL_OPTIONS}
      value={editor.spec.fuelType}
      onChange={fuelType => editor.applyEdit([{ type: 'setFuelType', fuelType }])}
      onClose={closeSheet}
    />
  );
}
