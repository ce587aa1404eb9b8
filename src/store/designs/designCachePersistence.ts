import { designSpecSchema, ORDER_STATUSES, quoteSettingsSchema, type Design } from '@patiowright/core';
import { z } from 'zod';
import { OFFLINE_DESIGN_COUNT } from '../../constants/saving';
import { STORAGE_KEY_PREFIXES } from '../../constants/storageKeys';
import type { KeyValueStorage } from '../../services/storage';
import type { AppStore } from '../createAppStore';
import type { StoreDependencies } from '../dependencies';
import { observeState } from '../observeState';
import { createRecordStorage, type RecordStorage } from '../storage/recordStorage';
import { tryWriteRecord } from '../storage/tryWriteRecord';
import { selectDesignCache, type DesignCacheState } from './designCacheSlice';
import { selectLocalDesigns } from './designSelectors';
import { designClientSchema } from './designSnapshot';

const cachedDesignSchema: z.ZodType<Design> = z.object({
  id: z.string(),
  name: z.string(),
  client: designClientSchema.nullable(),
  currentVersion: z.int(),
  spec: designSpecSchema,
  quoteSettings: quoteSettingsSchema,
  thumbnailUrl: z.string().nullable(),
  orderStatus: z.enum(ORDER_STATUSES).nullable().default(null),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});

function createDesignStorage(storage: KeyValueStorage): RecordStorage<Design> {
  return createRecordStorage(storage, STORAGE_KEY_PREFIXES.cachedDesign, cachedDesignSchema);
}

function indexDesigns(designs: Design[]): DesignCacheState {
  return Object.fromEntries(designs.map(design => [design.id, design]));
}

export function loadDesignCacheState(storage: KeyValueStorage): DesignCacheState {
  return indexDesigns(createDesignStorage(storage).readRecords());
}

/** Keeps the server's copy of the most recently changed designs on the device. */
export function startDesignCachePersistence(store: AppStore, { storage }: StoreDependencies): () => void {
  const designStorage = createDesignStorage(storage);
  let persistedDesigns = selectDesignCache(store.getState());

  return observeState(store, selectDesignCache, cache => {
    const localDesigns = selectLocalDesigns(store.getState()).slice(0, OFFLINE_DESIGN_COUNT);
    const recentDesigns = indexDesigns(localDesigns.flatMap(({ id }) => cache[id] ?? []));
    const removedIds = Object.keys(persistedDesigns).filter(designId => !recentDesigns[designId]);
    const changedDesigns = Object.values(recentDesigns).filter(design => design !== persistedDesigns[design.id]);

    removedIds.forEach(designStorage.removeRecord);
    // The server holds these designs, so a rejected write costs only the offline copy.
    changedDesigns.forEach(design => tryWriteRecord(designStorage, design.id, design));
    persistedDesigns = recentDesigns;
  });
}
