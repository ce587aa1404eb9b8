import { eq } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { runInTransaction } from '../db/transaction';
import { NotFoundError } from '../http/ApiError';
import { createPersonalTeam } from '../teams/teams';
import { users } from './schema';

type UserRow = typeof users.$inferSelect;

export async function getUserRow({ database }: ServerContext, userId: string): Promise<UserRow> {
  const [user] = await database.select().from(users).where(eq(users.id, userId));
  if (!user) {
    throw new NotFoundError(`User not found: userId=${userId}`);
  }
  return user;
}

/** Serializes the transactions that change which teams the user is in. Call it before `lockTeamRow`. */
export async function getUserRowForUpdate(transaction: ServerContext, userId: string): Promise<UserRow> {
  await transaction.database.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('no key update');
  return getUserRow(transaction, userId);
}

export async function findUserByEmail({ database }: ServerContext, email: string): Promise<UserRow | undefined> {
  const [user] = await database.select().from(users).where(eq(users.email, email));
  return user;
}

/** Returns the user with a verified `email`. The first sign-in creates the user and a personal team. */
export function findOrCreateUser(context: ServerContext, email: string): Promise<UserRow> {
  return runInTransaction(context, async transaction => {
    const { database, clock } = transaction;
    const [newUser] = await database
      .insert(users)
      .values({ email, createdAt: clock.getCurrentTime() })
      .onConflictDoNothing()
      .returning();
    if (newUser) {
      await createPersonalTeam(transaction, newUser);
      return newUser;
    }
    const [existingUser] = await database.select().from(users).where(eq(users.email, email));
    return existingUser;
  });
}
