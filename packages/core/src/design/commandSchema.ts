import { z } from 'zod';
import { fuelTypeSchema, identifierSchema, layoutSchema, type Finishes, type SectionSide } from './schema';

const sectionId = identifierSchema;
const itemId = identifierSchema;
const productSku = identifierSchema;

// Lengths have no range here: applyCommand rounds and clamps them, and reports the limit.
const lengthSchema = z.number();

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

type ItemPosition = { sectionId: string; offsetIn?: number; sideHint?: SectionSide };

export type DesignCommand =
  | z.infer<(typeof REQUIRED_FIELD_COMMAND_SCHEMAS)[number]>
  | { type: 'resizeSection'; sectionId: string; widthIn?: number; heightIn?: number; depthIn?: number }
  | ({ type: 'addItem'; itemId: string; productSku: string } & ItemPosition)
  | ({ type: 'moveItem'; itemId: string } & ItemPosition)
  | ({ type: 'setFinishes' } & Partial<Finishes>);

export type CommandOfType<Type extends DesignCommand['type']> = Extract<DesignCommand, { type: Type }>;

export function getCommandItemId(command: DesignCommand): string | undefined {
  return 'itemId' in command ? command.itemId : undefined;
}
