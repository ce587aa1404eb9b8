import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { selectUnsyncedClients } from '../../src/store/clients/localClient';
import { createAppStore } from '../../src/store/createAppStore';
import { createStoreDependencies } from '../../src/store/dependencies';
import { selectLocalDesigns } from '../../src/store/designs/designSelectors';
import type { LocalDesign } from '../../src/store/designs/localDesign';
import { SessionManager } from '../../src/store/session/SessionManager';
import { SERVER_URL } from '../support/server';
// Phones hold records in these forms. Never edit the files: add one for each new schemaVersion.
import RECORDS_V1 from './fixtures/deviceStorage.v1.json';
import PENDING_CLIENTS_V1 from './fixtures/pendingClients.v1.json';

const [CACHED_DESIGN, DRAFT, REJECTED_DRAFT, , SAVE_VERSION_ENTRY] = RECORDS_V1;

/** Loads the fixtures' records, after replacing the stored text of the keys in `overrides`. */
function loadRecords(overrides: Record<string, string> = {}) {
  const phone = createFakeServices(SERVER_URL);
  const dependencies = createStoreDependencies(phone, new SessionManager(phone));
  const { storage } = dependencies;
  [...RECORDS_V1, ...PENDING_CLIENTS_V1].forEach(({ key, value }) => storage.set(key, JSON.stringify(value)));
  Object.entries(overrides).forEach(([key, text]) => storage.set(key, text));
  const state = createAppStore(dependencies).getState();
  return { designs: selectLocalDesigns(state), clients: selectUnsyncedClients(state), storage };
}

function loadDesign(name: string): LocalDesign | undefined {
  return loadRecords().designs.find(design => design.name === name);
}

test('opens a version 1 draft over its cached design', () => {
  expect(loadDesign('Lakeview patio')).toMatchObject({
    saveStatus: 'unsaved',
    version: 3,
    spec: DRAFT.value.spec,
    savedSpec: CACHED_DESIGN.value.spec,
  });
});

test('opens a version 1 draft with the reason why it was not saved', () => {
  expect(loadDesign('Poolside bar')).toMatchObject({
    saveStatus: 'notSaved',
    saveError: REJECTED_DRAFT.value.saveError,
  });
});

test('opens version 1 queue entries of both types', () => {
  expect(loadDesign('Side yard')).toMatchObject({ waitingSaveCount: 2, spec: SAVE_VERSION_ENTRY.value.spec });
});

test('opens a version 1 pending client', () => {
  const { id, fields } = PENDING_CLIENTS_V1[0].value;

  expect(loadRecords().clients).toMatchObject([{ id, ...fields }]);
});

test.each(['', '{"schemaVersion":1,"designId":', 'null', '{"schemaVersion":1,"spec":{}}'])(
  'loads all other records beside the corrupt record %j',
  corruptText => {
    const { designs } = loadRecords({
      'design/corrupt': corruptText,
      'draft/corrupt': corruptText,
      'queue/corrupt': corruptText,
    });

    expect(designs).toEqual(loadRecords().designs);
  },
);

test('leaves the record of a later release on the device', () => {
  const laterDraftText = JSON.stringify({ ...DRAFT.value, schemaVersion: 2 });

  const { storage } = loadRecords({ [DRAFT.key]: laterDraftText });

  expect(storage.getString(DRAFT.key)).toBe(laterDraftText);
});
