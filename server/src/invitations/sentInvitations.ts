import {
  getUserName,
  INVITATION_LIFETIME_DAYS,
  type CreateInvitationRequest,
  type SentInvitation,
} from '@patiowright/core';
import { addDays } from 'date-fns/addDays';
import { secondsInDay } from 'date-fns/constants';
import { and, eq } from 'drizzle-orm';
import type { Caller } from '../auth/caller';
import type { ServerContext } from '../context';
import { runInTransaction } from '../db/transaction';
import { enqueueEmail } from '../email/enqueueEmail';
import { ApiError } from '../http/ApiError';
import { consumeRateLimit, type RateLimit } from '../rateLimits/rateLimits';
import { listMembersForUpdate } from '../teams/members';
import { getTeamRow } from '../teams/teams';
import { getUserRow } from '../users/users';
import { buildInvitationEmail } from './invitationEmail';
import { deleteInvitation, getPendingInvitation, matchPendingInvitations } from './invitations';
import { invitations, type InvitationRow } from './schema';

const EMAILS_PER_INVITER: RateLimit = { name: 'invitationsPerInviter', maxCount: 50, windowSeconds: secondsInDay };
const EMAILS_PER_RECIPIENT: RateLimit = { name: 'invitationsPerRecipient', maxCount: 5, windowSeconds: secondsInDay };

function serializeInvitation({ id, email, role, expiresAt }: InvitationRow): SentInvitation {
  return { id, email, role, expiresAt: expiresAt.toISOString() };
}

async function enqueueInvitationEmail(transaction: ServerContext, caller: Caller, email: string): Promise<void> {
  const team = await getTeamRow(transaction, caller.teamId);
  const inviter = await getUserRow(transaction, caller.userId);
  const content = buildInvitationEmail({
    email,
    teamName: team.name,
    inviterName: getUserName(inviter),
    inviterEmail: inviter.email,
    appStoreUrl: transaction.integrations.appStore.listingUrl,
    googlePlayUrl: transaction.integrations.googlePlay.listingUrl,
  });
  await enqueueEmail(transaction, email, content);
}

async function upsertInvitation(
  { database, clock }: ServerContext,
  { teamId, userId }: Caller,
  { email, role }: CreateInvitationRequest,
): Promise<InvitationRow> {
  const now = clock.getCurrentTime();
  const renewedFields = { role, inviterId: userId, expiresAt: addDays(now, INVITATION_LIFETIME_DAYS) };
  const [invitation] = await database
    .insert(invitations)
    .values({ teamId, email, createdAt: now, ...renewedFields })
    .onConflictDoUpdate({ target: [invitations.teamId, invitations.email], set: renewedFields })
    .returning();
  return invitation;
}

export async function listSentInvitations(context: ServerContext, teamId: string): Promise<SentInvitation[]> {
  const rows = await context.database
    .select()
    .from(invitations)
    .where(and(eq(invitations.teamId, teamId), matchPendingInvitations(context)))
    .orderBy(invitations.createdAt);
  return rows.map(serializeInvitation);
}

/** Emails an invitation. Inviting the same address again renews its invitation. */
export async function sendInvitation(
  context: ServerContext,
  caller: Caller,
  request: CreateInvitationRequest,
): Promise<SentInvitation> {
  await consumeRateLimit(context, EMAILS_PER_INVITER, caller.userId);
  // Counted per team, so that one team cannot block another team's invitation to the same address.
  await consumeRateLimit(context, EMAILS_PER_RECIPIENT, `${caller.teamId}/${request.email}`);

  return runInTransaction(context, async transaction => {
    const members = await listMembersForUpdate(transaction, caller.teamId);
    if (members.some(member => member.email === request.email)) {
      throw new ApiError({ code: 'alreadyMember' }, `email belongs to a member: teamId=${caller.teamId}`);
    }
    await enqueueInvitationEmail(transaction, caller, request.email);
    return serializeInvitation(await upsertInvitation(transaction, caller, request));
  });
}

export async function resendInvitation(
  context: ServerContext,
  caller: Caller,
  invitationId: string,
): Promise<SentInvitation> {
  const invitation = await getPendingInvitation(context, eq(invitations.teamId, caller.teamId), invitationId);
  return sendInvitation(context, caller, invitation);
}

export async function revokeInvitation(context: ServerContext, caller: Caller, invitationId: string): Promise<void> {
  const invitation = await getPendingInvitation(context, eq(invitations.teamId, caller.teamId), invitationId);
  await deleteInvitation(context, invitation);
}
