import { z } from 'zod';
import { REQUIRED_FIELD_COMMAND_SCHEMAS } from '../commandSchema';
import { identifierSchema, sectionSideSchema } from '../schema';

const positionSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('area'), area: z.enum(['left', 'center', 'right']) }),
  z.object({
    kind: z.literal('relative'),
    relation: z.enum(['alignedWith', 'leftOf', 'rightOf']),
    anchorItemId: identifierSchema,
  }),
  z.object({ kind: z.literal('offset'), offsetIn: z.number() }),
]);

const placementFields = {
  itemId: identifierSchema,
  sectionId: identifierSchema,
  position: positionSchema.nullable(),
  sideHint: sectionSideSchema.nullable(),
};

const nullableLength = z.number().nullable();
const nullableId = identifierSchema.nullable();

/**
 * A `DesignCommand` as a language model states it: with a position in place of an offset, and with null in place of
 * an omitted field, because structured output has no optional fields.
 */
export const designIntentSchema = z.discriminatedUnion('type', [
  ...REQUIRED_FIELD_COMMAND_SCHEMAS,
  z.object({ type: z.literal('addItem'), productSku: identifierSchema, ...placementFields }),
  z.object({ type: z.literal('moveItem'), ...placementFields }),
  z.object({
    type: z.literal('resizeSection'),
    sectionId: identifierSchema,
    widthIn: nullableLength,
    heightIn: nullableLength,
    depthIn: nullableLength,
  }),
  z.object({
    type: z.literal('setFinishes'),
    countertopId: nullableId,
    sidingId: nullableId,
    colorId: nullableId,
    trimId: nullableId,
  }),
  z.object({ type: z.literal('fixWarnings') }),
]);

export type DesignIntent = z.infer<typeof designIntentSchema>;
export type PlacementIntent = Extract<DesignIntent, { type: 'addItem' | 'moveItem' }>;
export type IntentPosition = z.infer<typeof positionSchema>;
export type SectionArea = Extract<IntentPosition, { kind: 'area' }>['area'];
