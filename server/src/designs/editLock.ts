import { DESIGN_LOCK_TIMEOUT_MINUTES, type DesignLock } from '@patiowright/core';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq } from 'drizzle-orm';
import type { Caller } from '../auth/caller';
import type { ServerContext } from '../context';
import { runInTransaction } from '../db/transaction';
import { ApiError } from '../http/ApiError';
import type { MembershipKey } from '../teams/memberships';
import { memberships } from '../teams/schema';
import { users } from '../users/schema';
import { getDesignRow, getDesignRowForUpdate, matchDesign } from './designQueries';
import { designs, type DesignRow } from './schema';

/** Throws `designLocked` while another member holds an unexpired edit lock. A removed member's lock is void. */
export async function requireNoOtherEditor(context: ServerContext, caller: Caller, design: DesignRow): Promise<void> {
  const { lockHolderId, lockExpiresAt } = design;
  const isExpired = !lockExpiresAt || lockExpiresAt <= context.clock.getCurrentTime();
  if (!lockHolderId || lockHolderId === caller.userId || isExpired) {
    return;
  }
  const [holder] = await context.database
    .select({ name: users.displayName })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(and(eq(memberships.teamId, design.teamId), eq(memberships.userId, lockHolderId)));
  if (holder) {
    const message = `Design is locked by another member: designId=${design.id}`;
    throw new ApiError({ code: 'designLocked', holderName: holder.name }, message);
  }
}

/** Takes the edit lock, or renews the caller's own. */
export function acquireEditLock(context: ServerContext, caller: Caller, designId: string): Promise<DesignLock> {
  return runInTransaction(context, async transaction => {
    const design = await getDesignRowForUpdate(transaction, caller, designId);
    await requireNoOtherEditor(transaction, caller, design);
    const lockExpiresAt = addMinutes(transaction.clock.getCurrentTime(), DESIGN_LOCK_TIMEOUT_MINUTES);
    await transaction.database
      .update(designs)
      .set({ lockHolderId: caller.userId, lockExpiresAt })
      .where(matchDesign(caller, designId));
    return { currentVersion: design.currentVersion, expiresAt: lockExpiresAt.toISOString() };
  });
}

/** Has no effect on a lock that another member holds. */
export async function releaseEditLock(context: ServerContext, caller: Caller, designId: string): Promise<void> {
  const design = await getDesignRow(context, caller, designId);
  await context.database
    .update(designs)
    .set({ lockHolderId: null, lockExpiresAt: null })
    .where(and(eq(designs.id, design.id), eq(designs.lockHolderId, caller.userId)));
}

export async function releaseMemberLocks(
  { database }: ServerContext,
  { teamId, userId }: MembershipKey,
): Promise<void> {
  await database
    .update(designs)
    .set({ lockHolderId: null, lockExpiresAt: null })
    .where(and(eq(designs.teamId, teamId), eq(designs.lockHolderId, userId)));
}
