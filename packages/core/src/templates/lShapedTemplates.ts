import { defineDesignSpec, type DesignTemplate } from './template';

export const ENTERTAINER_TEMPLATE: DesignTemplate = {
  id: 'entertainer',
  name: 'The entertainer',
  description: 'Grill, pizza oven, sink and a bar for five',
  spec: defineDesignSpec({
    layout: 'L',
    fuelType: 'naturalGas',
    finishes: {
      countertopId: 'TOP-GRANITE-BLACK',
      sidingId: 'SID-LEDGESTONE',
      colorId: 'natural',
      trimId: 'TRM-BRONZE',
    },
    sections: [
      {
        widthIn: 96,
        stepUp: { heightIn: 6, depthIn: 6 },
        overhangIn: 12,
        items: [
          { productSku: 'FRG-COYOTE-24', offsetIn: 4 },
          { productSku: 'SNK-SUMMERSET-15', offsetIn: 47 },
          { productSku: 'DOR-BLAZE-SINGLE-18', offsetIn: 46 },
          { productSku: 'OUT-LEVITON-GFCI-20', offsetIn: 80 },
        ],
      },
      {
        widthIn: 120,
        depthIn: 36,
        backsplashIn: 4,
        plunge: { startIn: 45, widthIn: 33, dropIn: 9 },
        items: [
          { productSku: 'OVN-FONTANA-MARGHERITA', offsetIn: 2 },
          { productSku: 'GRL-BLAZE-LTE-32', offsetIn: 45 },
          { productSku: 'DOR-BLAZE-DOUBLE-32', offsetIn: 46 },
          { productSku: 'SHT-RCS-GAS-TIMER', offsetIn: 85 },
          { productSku: 'BRN-BLAZE-DOUBLE', offsetIn: 102 },
          { productSku: 'CAB-BLAZE-DRAWERS-2', offsetIn: 99 },
          { productSku: 'VNT-BLAZE-14', offsetIn: 20, sideHint: 'back' },
          { productSku: 'VNT-BLAZE-14', offsetIn: 84, sideHint: 'back' },
        ],
      },
    ],
  }),
};

export const CORNER_NOOK_TEMPLATE: DesignTemplate = {
  id: 'corner-nook',
  name: 'The corner nook',
  description: 'Grill, refrigerator and drawers for a small patio',
  spec: defineDesignSpec({
    layout: 'L',
    fuelType: 'naturalGas',
    finishes: { countertopId: 'TOP-TRAVERTINE', sidingId: 'SID-PLANK', colorId: 'sage', trimId: 'TRM-MATCHING' },
    sections: [
      {
        widthIn: 60,
        items: [
          { productSku: 'FRG-BLAZE-20', offsetIn: 4 },
          { productSku: 'CAB-BLAZE-DRAWERS-2', offsetIn: 31 },
          { productSku: 'OUT-LEVITON-GFCI-20', offsetIn: 38 },
        ],
      },
      {
        widthIn: 84,
        plunge: { startIn: 24, widthIn: 33, dropIn: 9 },
        items: [
          { productSku: 'GRL-NAPOLEON-500', offsetIn: 24 },
          { productSku: 'DOR-BLAZE-DOUBLE-32', offsetIn: 25 },
          { productSku: 'SHT-RCS-GAS-TIMER', offsetIn: 66 },
          { productSku: 'VNT-BLAZE-14', offsetIn: 5, sideHint: 'back' },
          { productSku: 'VNT-BLAZE-14', offsetIn: 64, sideHint: 'back' },
        ],
      },
    ],
  }),
};
