import { and, eq, gt, not, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { NotFoundError } from '../http/ApiError';
import { invitations, type InvitationRow } from './schema';

export function matchPendingInvitations({ clock }: ServerContext): SQL {
  return gt(invitations.expiresAt, clock.getCurrentTime());
}

/** `scope` matches the invitations that the caller may see. */
export async function getPendingInvitation(
  context: ServerContext,
  scope: SQL,
  invitationId: string,
): Promise<InvitationRow> {
  const [invitation] = await context.database
    .select()
    .from(invitations)
    .where(and(scope, eq(invitations.id, invitationId), matchPendingInvitations(context)));
  if (!invitation) {
    throw new NotFoundError(`Pending invitation not found: invitationId=${invitationId}`);
  }
  return invitation;
}

/** Returns the deleted row. Of two concurrent calls, such as an acceptance and a revocation, the second throws. */
export async function deleteInvitation({ database }: ServerContext, { id }: InvitationRow): Promise<InvitationRow> {
  const [invitation] = await database.delete(invitations).where(eq(invitations.id, id)).returning();
  if (!invitation) {
    throw new NotFoundError(`Invitation is already deleted: invitationId=${id}`);
  }
  return invitation;
}

export async function deleteExpiredInvitations(context: ServerContext): Promise<void> {
  await context.database.delete(invitations).where(not(matchPendingInvitations(context)));
}
