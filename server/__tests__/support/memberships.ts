import { and, eq } from 'drizzle-orm';
import type { ApiUser } from '../../../dev/apiClient';
import { memberships } from '../../src/teams/schema';
import type { TestServer } from './testServer';

export async function deleteMembership({ context }: TestServer, { user, team }: ApiUser): Promise<void> {
  await context.database
    .delete(memberships)
    .where(and(eq(memberships.userId, user.id), eq(memberships.teamId, team.id)));
}
