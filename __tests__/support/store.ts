import type { DesignCommand } from '@patiowright/core';
import { createDesign, type SignUpOptions } from '../../dev/apiClient';
import type { Services } from '../../src/services/types';
import { catalogApi } from '../../src/store/api/catalogApi';
import { createAppStore, type AppStore } from '../../src/store/createAppStore';
import { createStoreDependencies } from '../../src/store/dependencies';
import { designsReceived } from '../../src/store/designs/designCacheSlice';
import type { RootState } from '../../src/store/rootReducer';
import { selectQueueEntries } from '../../src/store/saveQueue/saveQueueSlice';
import { saveDesign } from '../../src/store/saveQueue/saveThunks';
import { SessionManager } from '../../src/store/session/SessionManager';
import { startBackgroundTasks } from '../../src/store/startBackgroundTasks';
import { waitUntil } from '../../src/store/waitUntil';
import { applyDesignCommands } from '../../src/store/workingDesign/editThunks';
import { buildStraightSpec } from './designerSpecs';
import { createPhone } from './phone';
import { createUser } from './server';

export const NEW_DESIGN = { name: 'Side yard', client: null, spec: buildStraightSpec({ widthIn: 96 }) };

const stopFunctions = new Map<AppStore, () => void>();

afterEach(() => [...stopFunctions.keys()].forEach(stopStore));

/** Starts the store and its background tasks as a launch does, without the screens. */
export async function startStore(phone: Services): Promise<AppStore> {
  const sessionManager = new SessionManager(phone);
  await sessionManager.restoreSession();
  const dependencies = createStoreDependencies(phone, sessionManager);
  const store = createAppStore(dependencies);
  stopFunctions.set(store, startBackgroundTasks(store, dependencies));
  await store.dispatch(catalogApi.endpoints.getCatalog.initiate());
  return store;
}

export function stopStore(store: AppStore): void {
  stopFunctions.get(store)?.();
  stopFunctions.delete(store);
}

/** Starts the store of a new user, with one straight design at version 1. */
export async function startStoreWithDesign(userOptions?: SignUpOptions) {
  const user = await createUser(userOptions);
  const design = await createDesign(user);
  const phone = await createPhone(user);
  const store = await startStore(phone);
  store.dispatch(designsReceived([design]));
  return { user, phone, store, designId: design.id };
}

export function waitForState(store: AppStore, predicate: (state: RootState) => unknown): Promise<void> {
  return waitUntil(store, state => Boolean(predicate(state)));
}

export function waitForEmptyQueue(store: AppStore): Promise<void> {
  return waitForState(store, state => selectQueueEntries(state).length === 0);
}

export function buildResizeCommand(widthIn: number): DesignCommand {
  return { type: 'resizeSection', sectionId: 'section-1', widthIn };
}

export function editWidth(store: AppStore, designId: string, widthIn: number): void {
  store.dispatch(applyDesignCommands({ designId, commands: [buildResizeCommand(widthIn)] }));
}

export function saveWidth(store: AppStore, designId: string, widthIn: number): void {
  editWidth(store, designId, widthIn);
  store.dispatch(saveDesign(designId));
}
