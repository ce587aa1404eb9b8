import { getColor, getPart, getPlaceableProduct, listItems, type Catalog, type DesignSpec } from '@patiowright/core';

const INSTRUCTIONS = [
  'The image is a photo of a yard with a 3D model of an outdoor kitchen drawn over it.',
  'Make the kitchen look built and photographed there: match the light, shadows and grain of the photo.',
  'Keep its position, size, angle, shape, colors and appliances exactly as drawn.',
  'Leave the rest of the photo and its framing unchanged. Add no people, furniture or text.',
];

/** Uses only catalog text, so nothing that a user typed reaches the provider. */
export function buildRenderPrompt(spec: DesignSpec, catalog: Catalog): string {
  const { countertopId, sidingId, colorId } = spec.finishes;
  const productNames = listItems(spec).map(item => getPlaceableProduct(catalog, item.productSku).name);
  return [
    ...INSTRUCTIONS,
    `Countertop: ${getPart(catalog, countertopId).name}.`,
    `Siding: ${getPart(catalog, sidingId).name}, ${getColor(catalog, colorId).name}.`,
    `Built-in products: ${productNames.join('; ') || 'none'}.`,
  ].join('\n');
}
