import { z } from 'zod';
import { finishesSchema, fuelTypeSchema, identifierSchema, layoutSchema, sectionSideSchema } from './schema';

const sectionId = identifierSchema;
const itemId = identifierSchema;
const productSku = identifierSchema;

// Lengths have no range here: applyCommand rounds and clamps them, and reports the limit.
const lengthSchema = z.number();
const itemPosition = { offsetIn: lengthSchema.optional(), sideHint: sectionSideSchema.optional() };

/** The commands that have no optional field, which `designIntentSchema` shares. */
export const REQUIRED_FIELD_COMMAND_SCHEMAS = [
  z.object({
    type: z.literal('setStepUp'),
    sectionId,
    stepUp: z.object({ heightIn: lengthSchema, depthIn: lengthSchema }).nullable(),
  }),
  z.object({
    type: z.literal('setPlunge'),
    sectionId,
    plunge: z.object({ startIn: lengthSchema, widthIn: lengthSchema, dropIn: lengthSchema }).nullable(),
  }),
  z.object({ type: z.literal('setOverhang'), sectionId, overhangIn: lengthSchema }),
  z.object({ type: z.literal('setBacksplash'), sectionId, backsplashIn: lengthSchema }),
  z.object({ type: z.literal('replaceItem'), itemId, productSku }),
  z.object({ type: z.literal('removeItem'), itemId }),
  z.object({ type: z.literal('setCustomerSupplied'), itemId, isCustomerSupplied: z.boolean() }),
  z.object({ type: z.literal('addSection') }),
  z.object({ type: z.literal('removeSection'), sectionId }),
  z.object({ type: z.literal('setLayout'), layout: layoutSchema }),
  z.object({ type: z.literal('setFuelType'), fuelType: fuelTypeSchema }),
  z.object({ type: z.literal('mirrorDesign') }),
] as const;

export const designCommandSchema = z.discriminatedUnion('type', [
  ...REQUIRED_FIELD_COMMAND_SCHEMAS,
  z.object({
    type: z.literal('resizeSection'),
    sectionId,
    widthIn: lengthSchema.optional(),
    heightIn: lengthSchema.optional(),
    depthIn: lengthSchema.optional(),
  }),
  z.object({ type: z.literal('addItem'), sectionId, itemId, productSku, ...itemPosition }),
  z.object({ type: z.literal('moveItem'), itemId, sectionId, ...itemPosition }),
  z.object({ type: z.literal('setFinishes'), ...finishesSchema.partial().shape }),
]);

export type DesignCommand = z.infer<typeof designCommandSchema>;
export type CommandOfType<Type extends DesignCommand['type']> = Extract<DesignCommand, { type: Type }>;

export function getCommandItemId(command: DesignCommand): string | undefined {
  return 'itemId' in command ? command.itemId : undefined;
}
