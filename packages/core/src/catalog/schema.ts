import { z } from 'zod';

export const PLACEABLE_CATEGORIES = [
  'grill',
  'griddle',
  'smoker',
  'pizzaOven',
  'sideBurner',
  'sink',
  'fridge',
  'accessDoor',
  'cabinet',
  'outlet',
  'shutoff',
  'vent',
] as const;

export const PART_CATEGORIES = ['structure', 'countertop', 'siding', 'trim', 'addOn'] as const;

const MOUNT_TYPES = ['slideIn', 'inset', 'countertop', 'underCounter', 'face', 'fixture'] as const;

const MODEL_TYPES = [
  'hoodedGrill',
  'griddle',
  'pelletSmoker',
  'kamado',
  'boxOven',
  'domeOven',
  'sideBurner',
  'dropInSink',
  'apronSink',
  'fridge',
  'singleDoor',
  'doubleDoor',
  'drawerStack',
  'doorDrawerCombo',
  'pullOut',
  'outlet',
  'gasShutoff',
  'electricShutoff',
  'vent',
] as const;

const productBaseSchema = z.object({
  sku: z.string().min(1),
  brand: z.string().min(1),
  name: z.string().min(1),
  priceCents: z.int().nonnegative(),
  /** False for a discontinued product, which saved designs keep but new quotes reject. */
  active: z.boolean(),
});

/** An appliance, door or fixture that the user places on a section. */
const placeableProductSchema = productBaseSchema.extend({
  category: z.enum(PLACEABLE_CATEGORIES),
  modelNumber: z.string().nullable(),
  mountType: z.enum(MOUNT_TYPES),
  modelType: z.enum(MODEL_TYPES),
  widthIn: z.number().positive(),
  depthIn: z.number().positive(),
  heightIn: z.number().positive(),
  cutoutWIn: z.number().positive().nullable(),
  cutoutDIn: z.number().positive().nullable(),
  cutoutHIn: z.number().positive().nullable(),
  requiresPlunge: z.boolean(),
  needsPower: z.boolean(),
  needsGas: z.boolean(),
  btuPerHour: z.int().positive().nullable(),
});

/** One of the manufacturer's own parts or services: structure, a finish or an add-on. */
const partSchema = productBaseSchema.extend({
  category: z.enum(PART_CATEGORIES),
  pricePerFtCents: z.int().nonnegative().optional(),
});

const productSchema = z.discriminatedUnion('category', [placeableProductSchema, partSchema]);

const colorSchema = z.object({ id: z.string(), name: z.string(), hex: z.string().regex(/^#[0-9A-F]{6}$/i) });

export const catalogSchema = z.object({ products: z.array(productSchema), colors: z.array(colorSchema) });

export type PlaceableCategory = (typeof PLACEABLE_CATEGORIES)[number];
export type PartCategory = (typeof PART_CATEGORIES)[number];
export type MountType = (typeof MOUNT_TYPES)[number];
export type ModelType = (typeof MODEL_TYPES)[number];
export type PlaceableProduct = z.infer<typeof placeableProductSchema>;
export type Part = z.infer<typeof partSchema>;
export type Product = z.infer<typeof productSchema>;
export type Color = z.infer<typeof colorSchema>;
export type Catalog = z.infer<typeof catalogSchema>;
