import { getColor, getPart, type Catalog } from '../../catalog';
import { FUEL_TYPE_LABELS } from '../labels';
import type { DesignSpec, Finishes } from '../schema';
import type { ChangeStep } from './changeStep';

const FINISH_FIELDS: { key: keyof Finishes; title: string }[] = [
  { key: 'countertopId', title: 'Countertop' },
  { key: 'sidingId', title: 'Siding' },
  { key: 'colorId', title: 'Siding color' },
  { key: 'trimId', title: 'Corner trim' },
];

export function listFinishSteps(before: DesignSpec, after: DesignSpec, catalog: Catalog): ChangeStep[] {
  return FINISH_FIELDS.filter(({ key }) => before.finishes[key] !== after.finishes[key]).map(({ key, title }) => {
    const getFinish = key === 'colorId' ? getColor : getPart;
    return {
      kind: 'changed',
      title,
      detail: `${getFinish(catalog, before.finishes[key]).name} → ${getFinish(catalog, after.finishes[key]).name}`,
      applyChange: spec => ({ ...spec, finishes: { ...spec.finishes, [key]: after.finishes[key] } }),
    };
  });
}

export function listFuelSteps(before: DesignSpec, { fuelType }: DesignSpec): ChangeStep[] {
  if (before.fuelType === fuelType) {
    return [];
  }
  const detail = `${FUEL_TYPE_LABELS[before.fuelType]} → ${FUEL_TYPE_LABELS[fuelType]}`;
  return [{ kind: 'changed', title: 'Fuel', detail, applyChange: spec => ({ ...spec, fuelType }) }];
}
