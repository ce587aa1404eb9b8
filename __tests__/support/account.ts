import { screen } from '@testing-library/react-native';
import type { ApiUser } from '../../dev/apiClient';
import type { FakeServices } from '../../dev/fakes/createFakeServices';
import { pressButton, pressControl } from './interactions';
import { renderApp } from './phone';

export function openAccountTab(): Promise<void> {
  return pressControl('tab', 'Account');
}

export async function renderAccount(user: ApiUser): Promise<FakeServices> {
  const phone = await renderApp(user);
  await openAccountTab();
  return phone;
}

export async function openTeam(): Promise<void> {
  await pressButton('Team');
  await screen.findByRole('heading', { name: 'Admins' });
}

export async function switchTeam(teamName: string): Promise<void> {
  await openAccountTab();
  await pressButton('Switch team');
  await pressControl('radio', teamName);
}
