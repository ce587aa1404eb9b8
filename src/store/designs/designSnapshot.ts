import { designSpecSchema, quoteSettingsSchema } from '@patiowright/core';
import { z } from 'zod';

/** The `baseVersion` of a design that the server has not stored yet. */
export const UNCREATED_VERSION = 0;

export const designClientSchema = z.object({ id: z.string(), name: z.string() });

/** The stored fields that a draft and a queue entry share. Either one is enough to list and open its design. */
export const designSnapshotSchema = z.object({
  schemaVersion: z.literal(1),
  designId: z.string(),
  name: z.string(),
  client: designClientSchema.nullable(),
  spec: designSpecSchema,
  /** Read only when the design cache lacks the design, as it does after a teammate has deleted it. */
  quoteSettings: quoteSettingsSchema.optional(),
  /** The server's version from which `spec` descends. */
  baseVersion: z.int().nonnegative(),
  updatedAt: z.iso.datetime(),
});

export type DesignSnapshot = z.infer<typeof designSnapshotSchema>;
export type DesignClient = z.infer<typeof designClientSchema>;

/** The fields of a design that are not part of a version. */
export type DesignDetails = Pick<DesignSnapshot, 'name' | 'client'>;

export function createSnapshot(fields: Omit<DesignSnapshot, 'schemaVersion' | 'updatedAt'>): DesignSnapshot {
  const { designId, name, client, spec, quoteSettings, baseVersion } = fields;
  return {
    schemaVersion: 1,
    designId,
    name,
    client,
    spec,
    quoteSettings,
    baseVersion,
    updatedAt: new Date().toISOString(),
  };
}
