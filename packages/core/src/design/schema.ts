import { z } from 'zod';
import {
  BACKSPLASH_LIMITS,
  MAX_ITEMS_PER_SECTION,
  MAX_SECTION_COUNT,
  OVERHANG_LIMITS,
  PLUNGE_DROP_LIMITS,
  PLUNGE_WIDTH_LIMITS,
  SECTION_DEPTH_LIMITS,
  SECTION_HEIGHT_LIMITS,
  SECTION_WIDTH_LIMITS,
  STEP_UP_DEPTH_LIMITS,
  STEP_UP_HEIGHT_LIMITS,
  type LengthLimits,
} from './limits';

export const LAYOUTS = ['straight', 'L', 'U', 'island'] as const;
export const FUEL_TYPES = ['naturalGas', 'propane'] as const;
export const SECTION_SIDES = ['front', 'back'] as const;

const MAX_IDENTIFIER_LENGTH = 64;

export const identifierSchema = z
  .string()
  .max(MAX_IDENTIFIER_LENGTH)
  .regex(/^[\x20-\x7E]+$/, 'Identifier must consist of printable ASCII characters');
export const layoutSchema = z.enum(LAYOUTS);
export const fuelTypeSchema = z.enum(FUEL_TYPES);
export const sectionSideSchema = z.enum(SECTION_SIDES);

function createLengthSchema({ minIn, maxIn }: LengthLimits): z.ZodInt {
  return z.int().min(minIn).max(maxIn);
}

const placedItemSchema = z.object({
  id: identifierSchema,
  productSku: identifierSchema,
  /** From the section's left end as seen from the front, also for an item on the back. */
  offsetIn: z.int(),
  sideHint: sectionSideSchema,
  isCustomerSupplied: z.boolean().optional(),
});

/** A raised bar. `heightIn` is measured from the top of the counter. */
const stepUpSchema = z.object({
  heightIn: createLengthSchema(STEP_UP_HEIGHT_LIMITS),
  depthIn: createLengthSchema(STEP_UP_DEPTH_LIMITS),
});

const plungeSchema = z.object({
  startIn: z.int(),
  widthIn: createLengthSchema(PLUNGE_WIDTH_LIMITS),
  dropIn: createLengthSchema(PLUNGE_DROP_LIMITS),
});

const sectionSchema = z.object({
  id: identifierSchema,
  index: z.int().nonnegative(),
  /** The turn from the previous section. */
  angleDeg: z.literal([0, 90]),
  widthIn: createLengthSchema(SECTION_WIDTH_LIMITS),
  heightIn: createLengthSchema(SECTION_HEIGHT_LIMITS),
  depthIn: createLengthSchema(SECTION_DEPTH_LIMITS),
  stepUp: stepUpSchema.optional(),
  overhangIn: createLengthSchema(OVERHANG_LIMITS),
  backsplashIn: createLengthSchema(BACKSPLASH_LIMITS),
  plunge: plungeSchema.optional(),
  items: z.array(placedItemSchema).max(MAX_ITEMS_PER_SECTION),
});

const finishesSchema = z.object({
  countertopId: identifierSchema,
  sidingId: identifierSchema,
  colorId: identifierSchema,
  trimId: identifierSchema,
});

/** Checks shape and ranges. `validateDesignSpec` also checks the layout, the catalog and the placement. */
export const designSpecSchema = z.object({
  schemaVersion: z.literal(1),
  layout: layoutSchema,
  fuelType: fuelTypeSchema,
  /** Left to right, as the cook sees them. */
  sections: z.array(sectionSchema).min(1).max(MAX_SECTION_COUNT),
  finishes: finishesSchema,
});

export type Layout = z.infer<typeof layoutSchema>;
export type FuelType = z.infer<typeof fuelTypeSchema>;
export type SectionSide = z.infer<typeof sectionSideSchema>;
export type PlacedItem = z.infer<typeof placedItemSchema>;
export type StepUp = z.infer<typeof stepUpSchema>;
export type Plunge = z.infer<typeof plungeSchema>;
export type Section = z.infer<typeof sectionSchema>;
export type Finishes = z.infer<typeof finishesSchema>;
export type DesignSpec = z.infer<typeof designSpecSchema>;
