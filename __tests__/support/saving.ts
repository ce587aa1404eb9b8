import { MAX_PAGE_SIZE, type Design, type DesignSpec, type DesignVersion, type Page } from '@patiowright/core';
import { screen, waitFor } from '@testing-library/react-native';
import { createDesign, type ApiUser, type SignUpOptions } from '../../dev/apiClient';
import type { FakeServices } from '../../dev/fakes/createFakeServices';
import { buildSession } from '../../dev/fakes/session';
import type { KeyValueStorage } from '../../src/services/storage';
import { createDraftStorage, type Draft } from '../../src/store/drafts/draft';
import { createPrefixedStorage, getScopeKey } from '../../src/store/storage/scopedStorage';
import { openDesigner, setSectionWidth } from './designer';
import { pressButton } from './interactions';
import { observeAnsweredRequests } from './network';
import { renderApp } from './phone';
import { createUser } from './server';

export function getScopedStorage(phone: FakeServices, user: ApiUser): KeyValueStorage {
  return createPrefixedStorage(phone.storage, getScopeKey(buildSession(user)));
}

export function readStoredDrafts(phone: FakeServices, user: ApiUser): Draft[] {
  return createDraftStorage(getScopedStorage(phone, user)).readRecords();
}

export async function listDesigns(user: ApiUser): Promise<Design[]> {
  return (await user.requestJson<Page<Design>>('GET', '/v1/designs')).items;
}

/** Returns the spec of each of the design's versions on the server, oldest first. */
export async function listVersionSpecs(user: ApiUser, designId: string, cursor?: string): Promise<DesignSpec[]> {
  const path = `/v1/designs/${designId}/versions?limit=${MAX_PAGE_SIZE}${cursor ? `&cursor=${cursor}` : ''}`;
  const { items, nextCursor } = await user.requestJson<Page<DesignVersion>>('GET', path);
  const olderSpecs = nextCursor ? await listVersionSpecs(user, designId, nextCursor) : [];
  return [...olderSpecs, ...items.map(version => version.spec).reverse()];
}

/** Returns the width of the first section in each version, oldest first. */
export async function listVersionWidths(user: ApiUser, designId: string): Promise<number[]> {
  return (await listVersionSpecs(user, designId)).map(spec => spec.sections[0].widthIn);
}

/** Requests the edit lock, and resolves to whether `user` got it. */
export async function acquireLock(user: ApiUser, designId: string): Promise<boolean> {
  return (await user.request('PUT', `/v1/designs/${designId}/lock`)).status === 200;
}

export async function releaseLock(user: ApiUser, designId: string): Promise<void> {
  await user.request('DELETE', `/v1/designs/${designId}/lock`);
}

export async function deleteDesignOnServer(user: ApiUser, designId: string): Promise<void> {
  await user.requestJson('DELETE', `/v1/designs/${designId}`);
}

export function findDesignCard(designName: string, status = '.*') {
  return screen.findByRole('button', { name: new RegExp(`^${designName}, .*${status}$`) });
}

/** From Home: presses an action in the menu of the design's card. */
export async function chooseDesignAction(designName: string, actionLabel: string) {
  await pressButton(`Options for ${designName}`);
  await pressButton(actionLabel);
}

export async function leaveDesigner() {
  await pressButton('Back');
  await screen.findByRole('heading', { name: 'Designs' });
}

/** From Home: opens the design, saves it with a new width, and returns to Home. */
export async function saveWidthFromHome(designName: string, widthText: string) {
  await openDesigner(designName);
  await setSectionWidth(widthText);
  await pressButton('Save');
  await leaveDesigner();
}

/** From the Designer: opens the read-only view of a version. */
export async function openVersion(version: number) {
  await pressButton('Versions');
  await pressButton(new RegExp(`^Version ${version}\\b`));
  await screen.findByText(`Version ${version} · View only`);
}

export async function restoreVersion(version: number) {
  await openVersion(version);
  await pressButton('Restore this version');
  await pressButton('Restore');
}

/** Opens a new design in the Designer and waits for its lock. `lockMethods` records each answered lock request. */
export async function renderDesignerWithLock(userOptions?: SignUpOptions) {
  const user = await createUser(userOptions);
  const design = await createDesign(user);
  const phone = await renderApp(user);
  const lockMethods: string[] = [];
  observeAnsweredRequests(phone, request => {
    if (request.url.endsWith('/lock')) {
      lockMethods.push(request.method);
    }
  });
  await openDesigner(design.name);
  await waitFor(() => expect(lockMethods).toEqual(['PUT']));
  return { user, design, phone, lockMethods };
}

/** Creates a user with one design for each name, and launches the app on Home. */
export async function renderHome(designNames: string[], userOptions?: SignUpOptions) {
  const user = await createUser(userOptions);
  const designs = await Promise.all(designNames.map(name => createDesign(user, { name })));
  const phone = await renderApp(user);
  await screen.findAllByRole('button', { name: /^Options for / });
  return { user, designs, phone };
}
