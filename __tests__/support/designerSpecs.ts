import { DEFAULT_FINISHES, defineDesignSpec, type DesignDefinition } from '@patiowright/core';
import type { ElevationPart } from './drags';

type SectionDefinition = DesignDefinition['sections'][number];

export const SINK: ElevationPart = { id: 'sink', name: 'Drop-in sink', widthIn: 15 };
export const SINK_PRODUCT_NAME = '15 in drop-in sink with faucet';
export const SINK_ITEM = { id: SINK.id, productSku: 'SNK-SUMMERSET-15', offsetIn: 10 };

/** Each section is 96 in wide unless it says otherwise. */
export function buildStraightSpec(...sections: SectionDefinition[]) {
  return defineDesignSpec({ layout: 'straight', fuelType: 'naturalGas', finishes: DEFAULT_FINISHES, sections });
}

export const SINK_SPEC = buildStraightSpec({ items: [SINK_ITEM] });
