import type { Client } from '@patiowright/core';
import type { LocalClient, UnsyncedClient } from '../../store/clients/localClient';

/** Inserts each unsynced client by name, and keeps the server's order of the listed ones. */
export function mergeClients(listedClients: Client[], unsyncedClients: UnsyncedClient[]): LocalClient[] {
  // After a lost reply, the server lists a client that is still pending.
  const clients: LocalClient[] = listedClients.filter(client => !unsyncedClients.some(({ id }) => id === client.id));
  for (const unsyncedClient of unsyncedClients) {
    const nextIndex = clients.findIndex(client => client.name.localeCompare(unsyncedClient.name) > 0);
    clients.splice(nextIndex === -1 ? clients.length : nextIndex, 0, unsyncedClient);
  }
  return clients;
}
