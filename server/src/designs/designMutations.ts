import {
  canCreateDesign,
  DEFAULT_QUOTE_SETTINGS,
  FIRST_VERSION,
  FREE_DESIGN_LIMIT,
  type CreateDesignRequest,
  type Design,
  type UpdateDesignRequest,
} from '@patiowright/core';
import { eq } from 'drizzle-orm';
import type { Caller } from '../auth/caller';
import { requireClient } from '../clients/clients';
import { clients } from '../clients/schema';
import type { ServerContext } from '../context';
import { runInTransaction } from '../db/transaction';
import { ApiError } from '../http/ApiError';
import { requireNoOrders } from '../orders/designOrders';
import { getTeamPlan } from '../subscriptions/subscriptions';
import { getTeamRow, lockTeamRow } from '../teams/teams';
import { countDesigns, getDesign, getDesignRowForUpdate, matchDesign } from './designQueries';
import { requireNoOtherEditor } from './editLock';
import { designs, designVersions } from './schema';
import { requireValidSpec } from './specValidation';

async function requireDesignQuota(transaction: ServerContext, teamId: string): Promise<void> {
  const { plan } = await getTeamPlan(transaction, teamId);
  if (!canCreateDesign(plan, await countDesigns(transaction, teamId))) {
    const message = `Plan ${plan} allows at most ${FREE_DESIGN_LIMIT} designs`;
    throw new ApiError({ code: 'planLimitExceeded', limit: FREE_DESIGN_LIMIT }, message);
  }
}

/** A design that was created offline can arrive after its client was deleted. It is then stored unlinked. */
async function resolveClientId(transaction: ServerContext, caller: Caller, clientId: string): Promise<string | null> {
  if ((await transaction.database.$count(clients, eq(clients.id, clientId))) === 0) {
    return null;
  }
  await requireClient(transaction, caller, clientId);
  return clientId;
}

async function insertDesign(transaction: ServerContext, caller: Caller, input: CreateDesignRequest): Promise<void> {
  const { id, name, clientId, spec } = input;
  const { quoteDefaults } = await getTeamRow(transaction, caller.teamId);
  const now = transaction.clock.getCurrentTime();
  await transaction.database.insert(designs).values({
    id,
    teamId: caller.teamId,
    clientId: clientId && (await resolveClientId(transaction, caller, clientId)),
    name,
    currentVersion: FIRST_VERSION,
    quoteSettings: { ...DEFAULT_QUOTE_SETTINGS, ...quoteDefaults },
    createdAt: now,
    updatedAt: now,
  });
  await transaction.database
    .insert(designVersions)
    .values({ designId: id, version: FIRST_VERSION, spec, authorId: caller.userId, createdAt: now });
}

export function createDesign(context: ServerContext, caller: Caller, input: CreateDesignRequest): Promise<Design> {
  return runInTransaction(context, async transaction => {
    await lockTeamRow(transaction, caller.teamId);
    const isRepeatedRequest = (await transaction.database.$count(designs, eq(designs.id, input.id))) > 0;
    if (!isRepeatedRequest) {
      await requireDesignQuota(transaction, caller.teamId);
      await requireValidSpec(transaction, input.spec);
      await insertDesign(transaction, caller, input);
    }
    return getDesign(transaction, caller, input.id);
  });
}

/** Renames the design or changes its client. Neither is part of a version, so neither needs the edit lock. */
export function updateDesign(
  context: ServerContext,
  caller: Caller,
  { designId, ...changes }: UpdateDesignRequest & { designId: string },
): Promise<Design> {
  return runInTransaction(context, async transaction => {
    if (changes.clientId) {
      await requireClient(transaction, caller, changes.clientId);
    }
    await transaction.database
      .update(designs)
      .set({ ...changes, updatedAt: transaction.clock.getCurrentTime() })
      .where(matchDesign(caller, designId));
    return getDesign(transaction, caller, designId);
  });
}

/** Also deletes the design's versions and quotes. */
export function deleteDesign(context: ServerContext, caller: Caller, designId: string): Promise<void> {
  return runInTransaction(context, async transaction => {
    const design = await getDesignRowForUpdate(transaction, caller, designId);
    await requireNoOrders(transaction, designId);
    await requireNoOtherEditor(transaction, caller, design);
    await transaction.database.delete(designs).where(matchDesign(caller, designId));
  });
}
