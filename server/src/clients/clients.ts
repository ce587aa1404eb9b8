import {
  clientFieldsSchema,
  type Client,
  type CreateClientRequest,
  type Page,
  type SearchQuery,
  type UpdateClientRequest,
} from '@patiowright/core';
import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import type { Caller } from '../auth/caller';
import type { ServerContext } from '../context';
import { buildSearchCondition } from '../db/search';
import { designs } from '../designs/schema';
import { NotFoundError } from '../http/ApiError';
import { buildPage, decodeCursor } from '../http/pagination';
import { clients } from './schema';

const cursorSchema = z.object({ name: clientFieldsSchema.shape.name, id: z.uuid() });

type ClientRow = typeof clients.$inferSelect & { designCount: number };

function selectClients({ database }: ServerContext) {
  const designCount = database.$count(designs, eq(designs.clientId, clients.id));
  return database.select({ ...getTableColumns(clients), designCount }).from(clients);
}

function matchClient({ teamId }: Caller, clientId: string): SQL | undefined {
  return and(eq(clients.teamId, teamId), eq(clients.id, clientId));
}

function createClientNotFoundError(clientId: string): NotFoundError {
  return new NotFoundError(`Client not found: clientId=${clientId}`);
}

function serializeClient(row: ClientRow): Client {
  const { id, name, phone, email, siteAddress, notes, designCount } = row;
  const timestamps = { createdAt: row.createdAt.toISOString(), updatedAt: row.updatedAt.toISOString() };
  return { id, name, phone, email, siteAddress, notes, designCount, ...timestamps };
}

/** Sorted by name. */
export async function listClients(context: ServerContext, caller: Caller, query: SearchQuery): Promise<Page<Client>> {
  const cursor = decodeCursor(cursorSchema, query.cursor);
  const rows = await selectClients(context)
    .where(
      and(
        eq(clients.teamId, caller.teamId),
        buildSearchCondition([clients.searchName, clients.searchContact], query.search),
        cursor && sql`(${clients.searchName}, ${clients.id}) > (lower(${cursor.name}), ${cursor.id})`,
      ),
    )
    .orderBy(clients.searchName, clients.id)
    .limit(query.limit + 1);
  return buildPage(rows, {
    limit: query.limit,
    getSortKey: ({ name, id }) => ({ name, id }),
    serializeRow: serializeClient,
  });
}

export async function getClient(context: ServerContext, caller: Caller, clientId: string): Promise<Client> {
  const [row] = await selectClients(context).where(matchClient(caller, clientId));
  if (!row) {
    throw createClientNotFoundError(clientId);
  }
  return serializeClient(row);
}

/** Checks that the client is the team's, and prevents its deletion until the transaction ends. */
export async function requireClient(transaction: ServerContext, caller: Caller, clientId: string): Promise<void> {
  const rows = await transaction.database.select().from(clients).where(matchClient(caller, clientId)).for('key share');
  if (rows.length === 0) {
    throw createClientNotFoundError(clientId);
  }
}

export async function createClient(
  context: ServerContext,
  caller: Caller,
  input: CreateClientRequest,
): Promise<Client> {
  const { id = randomUUID(), ...fields } = input;
  const now = context.clock.getCurrentTime();
  await context.database
    .insert(clients)
    .values({ ...fields, id, teamId: caller.teamId, createdAt: now, updatedAt: now })
    .onConflictDoNothing();
  return getClient(context, caller, id);
}

export async function updateClient(
  context: ServerContext,
  caller: Caller,
  { clientId, ...changes }: UpdateClientRequest & { clientId: string },
): Promise<Client> {
  await context.database
    .update(clients)
    .set({ ...changes, updatedAt: context.clock.getCurrentTime() })
    .where(matchClient(caller, clientId));
  return getClient(context, caller, clientId);
}

/** The client's designs remain, unlinked. */
export async function deleteClient({ database }: ServerContext, caller: Caller, clientId: string): Promise<void> {
  const { rowCount } = await database.delete(clients).where(matchClient(caller, clientId));
  if (rowCount === 0) {
    throw createClientNotFoundError(clientId);
  }
}
