import type { Client, CreateClientRequest } from '@patiowright/core';
import type { ApiUser } from './users';

export function createClient(user: ApiUser, overrides: Partial<CreateClientRequest> = {}): Promise<Client> {
  return user.requestJson('POST', '/v1/clients', { name: 'Lakeview residence', ...overrides });
}
