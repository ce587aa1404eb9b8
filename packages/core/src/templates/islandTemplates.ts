import { defineDesignSpec, type DesignTemplate } from './template';

export const SOCIAL_ISLAND_TEMPLATE: DesignTemplate = {
  id: 'social-island',
  name: 'The social island',
  description: 'Grill and refrigerator with a raised bar for four',
  spec: defineDesignSpec({
    layout: 'island',
    fuelType: 'naturalGas',
    finishes: { countertopId: 'TOP-QUARTZITE-WHITE', sidingId: 'SID-PLANK', colorId: 'walnut', trimId: 'TRM-BLACK' },
    sections: [
      {
        widthIn: 96,
        stepUp: { heightIn: 6, depthIn: 6 },
        overhangIn: 12,
        plunge: { startIn: 44, widthIn: 33, dropIn: 9 },
        items: [
          { productSku: 'FRG-COYOTE-24', offsetIn: 4 },
          { productSku: 'OUT-LEVITON-GFCI-20', offsetIn: 34 },
          { productSku: 'GRL-BLAZE-LTE-32', offsetIn: 44 },
          { productSku: 'DOR-BLAZE-DOUBLE-32', offsetIn: 45 },
          { productSku: 'SHT-RCS-GAS-TIMER', offsetIn: 82 },
          { productSku: 'VNT-BLAZE-14', offsetIn: 12, sideHint: 'back' },
          { productSku: 'VNT-BLAZE-14', offsetIn: 79, sideHint: 'back' },
        ],
      },
    ],
  }),
};

export const GRIDDLE_COUNTER_TEMPLATE: DesignTemplate = {
  id: 'griddle-counter',
  name: 'The griddle counter',
  description: 'Griddle and sink with counter seating for four',
  spec: defineDesignSpec({
    layout: 'island',
    fuelType: 'propane',
    finishes: { countertopId: 'TOP-GRANITE-BLACK', sidingId: 'SID-STUCCO', colorId: 'sand', trimId: 'TRM-BRONZE' },
    sections: [
      {
        widthIn: 108,
        depthIn: 36,
        overhangIn: 15,
        items: [
          { productSku: 'SNK-SUMMERSET-15', offsetIn: 9 },
          { productSku: 'DOR-BLAZE-SINGLE-18', offsetIn: 8 },
          { productSku: 'CAB-COYOTE-PROPANE', offsetIn: 32 },
          { productSku: 'OUT-LEVITON-GFCI-20', offsetIn: 38 },
          { productSku: 'GRD-COYOTE-30', offsetIn: 56 },
          { productSku: 'CAB-BLAZE-COMBO-32', offsetIn: 54 },
          { productSku: 'SHT-RCS-GAS-TIMER', offsetIn: 94 },
          { productSku: 'VNT-BLAZE-14', offsetIn: 91 },
          { productSku: 'VNT-BLAZE-14', offsetIn: 33, sideHint: 'back' },
        ],
      },
    ],
  }),
};
