import { z } from 'zod';
import { MAX_NAME_LENGTH } from '../api/limits';
import { createNameSchema, createOptionalSchema, createTextSchema } from '../api/text';
import type { PlaceableProduct } from '../catalog';
import { formatInches, parseLength, quantityTextSchema } from '../units';
import { listDimensionErrors } from './dimensionErrors';
import { unitPriceTextSchema } from './priceChange';
import { findProductKind, type ProductKind } from './productKinds';

const MAX_SKU_LENGTH = 40;
const SKU_PATTERN = /^[A-Z0-9]+(-[A-Z0-9]+)*$/;
const MIN_DIMENSION_IN = 1;
const MAX_DIMENSION_IN = 96;
const MAX_BTU_PER_HOUR = 500_000;
const DIMENSION_RANGE_MESSAGE = `Enter a size from ${formatInches(MIN_DIMENSION_IN)} to ${formatInches(MAX_DIMENSION_IN)}.`;
const GAS_LOAD_MESSAGE = 'Enter the gas load, like 60,000.';

const dimensionTextSchema = z
  .string()
  .transform(text => parseLength(text))
  .pipe(
    z
      .number('Enter inches, like 30 5/8.')
      .min(MIN_DIMENSION_IN, DIMENSION_RANGE_MESSAGE)
      .max(MAX_DIMENSION_IN, DIMENSION_RANGE_MESSAGE),
  );

const gasLoadTextSchema = quantityTextSchema.pipe(
  z.int(GAS_LOAD_MESSAGE).positive(GAS_LOAD_MESSAGE).max(MAX_BTU_PER_HOUR, GAS_LOAD_MESSAGE),
);

const optionalTextSchema = createOptionalSchema(createTextSchema(MAX_NAME_LENGTH));
const cutoutTextSchema = optionalTextSchema.pipe(dimensionTextSchema.nullable());

/** A browser omits a checkbox that is not checked. */
const checkboxSchema = z.stringbool().default(false);

export const addOnFieldsSchema = z.object({
  name: createNameSchema('Enter a name.'),
  sku: createTextSchema(MAX_SKU_LENGTH)
    .toUpperCase()
    .regex(SKU_PATTERN, 'Use letters, digits and hyphens, like GRL-BLAZE-32.'),
  price: unitPriceTextSchema,
});

const productFieldsSchema = addOnFieldsSchema.extend({
  kind: z.string().transform(findProductKind).pipe(z.custom<ProductKind>(Boolean, 'Choose a type.')),
  brand: createNameSchema('Enter the brand.'),
  modelNumber: optionalTextSchema,
  widthIn: dimensionTextSchema,
  depthIn: dimensionTextSchema,
  heightIn: dimensionTextSchema,
  cutoutWIn: cutoutTextSchema,
  cutoutDIn: cutoutTextSchema,
  cutoutHIn: cutoutTextSchema,
  needsPower: checkboxSchema,
  needsGas: checkboxSchema,
  btuPerHour: optionalTextSchema.pipe(gasLoadTextSchema.nullable()),
});

function buildProduct({ kind, price, ...fields }: z.infer<typeof productFieldsSchema>): PlaceableProduct {
  const { category, modelType, mountType } = kind;
  const requiresPlunge = category === 'grill';
  return { ...fields, category, modelType, mountType, requiresPlunge, priceCents: price, active: true };
}

/** Parses the typed fields of a new product. A product that it accepts can be placed and drawn. */
export const newProductSchema = productFieldsSchema
  .transform(buildProduct)
  .refine(({ needsGas, btuPerHour }) => needsGas || !btuPerHour, {
    path: ['btuPerHour'],
    error: 'Check “Needs gas”, or leave this blank.',
  })
  .superRefine((product, context) => {
    for (const { path, message } of listDimensionErrors(product)) {
      context.addIssue({ code: 'custom', path: [path], message });
    }
  });
