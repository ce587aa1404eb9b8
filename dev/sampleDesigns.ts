import { DEFAULT_FINISHES, DEFAULT_STEP_UP, defineDesignSpec, type DesignDefinition } from '@patiowright/core';

/** A typical kitchen without warnings. Each item's id is its kind, such as `sink`. */
export const FURNISHED_L_SPEC = defineDesignSpec({
  layout: 'L',
  fuelType: 'naturalGas',
  finishes: { ...DEFAULT_FINISHES, trimId: 'TRM-BRONZE' },
  sections: [
    {
      stepUp: DEFAULT_STEP_UP,
      overhangIn: 12,
      items: [
        { id: 'fridge', productSku: 'FRG-COYOTE-24', offsetIn: 4 },
        { id: 'sink', productSku: 'SNK-SUMMERSET-15', offsetIn: 47 },
        { id: 'sink-door', productSku: 'DOR-BLAZE-SINGLE-18', offsetIn: 46 },
        { id: 'outlet', productSku: 'OUT-LEVITON-GFCI-20', offsetIn: 80 },
      ],
    },
    {
      widthIn: 84,
      backsplashIn: 4,
      plunge: { startIn: 14, widthIn: 33, dropIn: 9 },
      items: [
        { id: 'grill', productSku: 'GRL-BLAZE-LTE-32', offsetIn: 14 },
        { id: 'grill-door', productSku: 'DOR-BLAZE-DOUBLE-32', offsetIn: 15 },
        { id: 'gas-shutoff', productSku: 'SHT-RCS-GAS-TIMER', offsetIn: 50 },
        { id: 'burner', productSku: 'BRN-BLAZE-DOUBLE', offsetIn: 63 },
        { id: 'drawers', productSku: 'CAB-BLAZE-DRAWERS-2', offsetIn: 61 },
        { id: 'left-vent', productSku: 'VNT-BLAZE-14', offsetIn: 6, sideHint: 'back' },
        { id: 'right-vent', productSku: 'VNT-BLAZE-14', offsetIn: 62, sideHint: 'back' },
      ],
    },
  ],
});

const TWENTY_ITEM_SECTION: DesignDefinition['sections'][number] = {
  widthIn: 240,
  plunge: { startIn: 102, widthIn: 33, dropIn: 9 },
  items: [
    { productSku: 'FRG-COYOTE-24', offsetIn: 4 },
    { productSku: 'OUT-LEVITON-GFCI-20', offsetIn: 32 },
    { productSku: 'SNK-SUMMERSET-15', offsetIn: 47 },
    { productSku: 'DOR-BLAZE-SINGLE-18', offsetIn: 46 },
    { productSku: 'CAB-COYOTE-TRASH', offsetIn: 74 },
    { productSku: 'SHT-RCS-GAS-TIMER', offsetIn: 92 },
    { productSku: 'GRL-BLAZE-LTE-32', offsetIn: 102 },
    { productSku: 'DOR-BLAZE-DOUBLE-32', offsetIn: 103 },
    { productSku: 'BRN-BLAZE-DOUBLE', offsetIn: 148 },
    { productSku: 'CAB-BLAZE-DRAWERS-2', offsetIn: 146 },
    { productSku: 'GRD-COYOTE-30', offsetIn: 171 },
    { productSku: 'CAB-BLAZE-COMBO-32', offsetIn: 170 },
    { productSku: 'OVN-OONI-KODA-16', offsetIn: 212 },
    { productSku: 'DOR-BLAZE-DOUBLE-25', offsetIn: 211 },
    { productSku: 'OUT-LEVITON-GFCI-15', offsetIn: 221 },
    { productSku: 'SHT-EATON-DISCONNECT-60', offsetIn: 8, sideHint: 'back' },
    { productSku: 'VNT-BLAZE-14', offsetIn: 24, sideHint: 'back' },
    { productSku: 'VNT-BLAZE-14', offsetIn: 84, sideHint: 'back' },
    { productSku: 'VNT-BLAZE-14', offsetIn: 144, sideHint: 'back' },
    { productSku: 'VNT-BLAZE-14', offsetIn: 204, sideHint: 'back' },
  ],
};

/** Three 20 ft sections with 60 items in all. The sinks are `item-3`, `item-23` and `item-43`. */
export const LARGE_U_SPEC = defineDesignSpec({
  layout: 'U',
  fuelType: 'naturalGas',
  finishes: DEFAULT_FINISHES,
  sections: [
    { ...TWENTY_ITEM_SECTION, stepUp: DEFAULT_STEP_UP, overhangIn: 12 },
    { ...TWENTY_ITEM_SECTION, backsplashIn: 4 },
    { ...TWENTY_ITEM_SECTION, overhangIn: 15 },
  ],
});

/** Sets every field of a design to a value other than its default. */
export const ALL_FIELDS_SPEC = defineDesignSpec({
  layout: 'L',
  fuelType: 'propane',
  finishes: { countertopId: 'TOP-BLUESTONE', sidingId: 'SID-BRICK', colorId: 'clay', trimId: 'TRM-BLACK' },
  sections: [
    {
      widthIn: 77,
      heightIn: 38,
      depthIn: 28,
      stepUp: { heightIn: 5, depthIn: 8 },
      overhangIn: 13,
      items: [
        { productSku: 'FRG-BLAZE-24', offsetIn: 5, isCustomerSupplied: true },
        { productSku: 'SNK-COYOTE-16', offsetIn: 45 },
        { productSku: 'OUT-LEVITON-GFCI-15', offsetIn: 36, sideHint: 'back' },
      ],
    },
    {
      widthIn: 113,
      heightIn: 35,
      depthIn: 33,
      backsplashIn: 7,
      plunge: { startIn: 21, widthIn: 38, dropIn: 11 },
      items: [
        { productSku: 'GRL-COYOTE-C-36', offsetIn: 22 },
        { productSku: 'CAB-BLAZE-COMBO-32', offsetIn: 23 },
        { productSku: 'OVN-OONI-KODA-16', offsetIn: 85 },
        { productSku: 'VNT-SUMMERSET-14', offsetIn: 70, sideHint: 'back' },
      ],
    },
  ],
});
