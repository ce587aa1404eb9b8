import type { Client, CreateClientRequest, Page } from '@patiowright/core';
import { screen } from '@testing-library/react-native';
import { createClient, type ApiUser } from '../../dev/apiClient';
import { pressButton, pressControl } from './interactions';
import { renderApp } from './phone';
import { createUser } from './server';

/** Creates a contractor with these clients, launches the app and opens the Clients tab. */
export async function renderClients(clientOverrides: Partial<CreateClientRequest>[] = []) {
  const user = await createUser({ plan: 'pro' });
  const clients = await Promise.all(clientOverrides.map(overrides => createClient(user, overrides)));
  const phone = await renderApp(user);
  await pressControl('tab', 'Clients');
  return { user, clients, phone };
}

/** From the Clients tab. */
export async function openClient(name: string) {
  await pressButton(new RegExp(`^${name}, \\d+ design`));
  await screen.findByRole('heading', { name });
}

export async function renderClientDetail(overrides: Partial<CreateClientRequest> = {}) {
  const { clients, ...rendered } = await renderClients([overrides]);
  await openClient(clients[0].name);
  return { ...rendered, client: clients[0] };
}

export async function listClients(user: ApiUser): Promise<Client[]> {
  return (await user.requestJson<Page<Client>>('GET', '/v1/clients')).items;
}
