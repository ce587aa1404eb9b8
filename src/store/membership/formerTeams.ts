import { z } from 'zod';
import { STORAGE_KEY_PREFIXES } from '../../constants/storageKeys';
import type { KeyValueStorage } from '../../services/storage';
import type { AppThunk } from '../createAppStore';
import { createRecordStorage, type RecordStorage } from '../storage/recordStorage';

const formerTeamSchema = z.object({ id: z.string(), name: z.string(), hasUnsyncedWork: z.boolean() });

/** A team that the user is no longer in. It is stored with the next team until the user has seen the explanation. */
export type FormerTeam = z.infer<typeof formerTeamSchema>;

export function createFormerTeamStorage(storage: KeyValueStorage): RecordStorage<FormerTeam> {
  return createRecordStorage(storage, STORAGE_KEY_PREFIXES.formerTeam, formerTeamSchema);
}

export function readFormerTeam(): AppThunk<FormerTeam | undefined> {
  return (_dispatch, _getState, { storage }) => createFormerTeamStorage(storage).readRecords().at(0);
}

export function removeFormerTeam(teamId: string): AppThunk {
  return (_dispatch, _getState, { storage }) => createFormerTeamStorage(storage).removeRecord(teamId);
}
