import { z } from 'zod';
import { TEAM_ROLES, type TeamRole } from './me';
import { createNameSchema, emailSchema } from './text';

export const INVITATION_LIFETIME_DAYS = 14;

const teamRoleSchema = z.enum(TEAM_ROLES, 'Choose admin or member.');

export const updateTeamRequestSchema = z.object({ name: createNameSchema('Enter a name for the team.') });
export const updateMemberRequestSchema = z.object({ role: teamRoleSchema });
export const createInvitationRequestSchema = z.object({ email: emailSchema, role: teamRoleSchema });

export type UpdateTeamRequest = z.infer<typeof updateTeamRequestSchema>;
export type UpdateMemberRequest = z.infer<typeof updateMemberRequestSchema>;
export type CreateInvitationRequest = z.infer<typeof createInvitationRequestSchema>;

export type TeamMember = { userId: string; displayName: string | null; email: string; role: TeamRole };

/** A pending invitation, as the inviting team sees it. */
export type SentInvitation = { id: string; email: string; role: TeamRole; expiresAt: string };

/** A pending invitation, as its recipient sees it. */
export type ReceivedInvitation = {
  id: string;
  teamId: string;
  teamName: string;
  /** Null once the inviter's account is deleted. */
  inviterName: string | null;
  role: TeamRole;
};

/** Both lists are oldest first. */
export type TeamDetails = { name: string; members: TeamMember[]; invitations: SentInvitation[] };

export function getUserName({ displayName, email }: Pick<TeamMember, 'displayName' | 'email'>): string {
  return displayName ?? email;
}

export function isLastAdmin(members: TeamMember[], userId: string): boolean {
  const admins = members.filter(member => member.role === 'admin');
  return admins.length === 1 && admins[0].userId === userId;
}
