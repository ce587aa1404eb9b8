import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createAppStore } from '../../src/store/createAppStore';
import { createStoreDependencies } from '../../src/store/dependencies';
import { selectLocalDesigns } from '../../src/store/designs/designSelectors';
import type { LocalDesign } from '../../src/store/designs/localDesign';
import { SessionManager } from '../../src/store/session/SessionManager';
import { SERVER_URL } from '../support/server';
// Phones hold records in this form. Never edit the file: add one for each new schemaVersion.
import RECORDS_V1 from './fixtures/deviceStorage.v1.json';

const [CACHED_DESIGN, DRAFT, REJECTED_DRAFT, , SAVE_VERSION_ENTRY] = RECORDS_V1;

/** Loads the fixture's records, after replacing the stored text of the keys in `overrides`. */
function loadDesigns(overrides: Record<string, string> = {}) {
  const phone = createFakeServices(SERVER_URL);
  const dependencies = createStoreDependencies(phone, new SessionManager(phone));
  RECORDS_V1.forEach(({ key, value }) => dependencies.storage.set(key, JSON.stringify(value)));
  Object.entries(overrides).forEach(([key, text]) => dependencies.storage.set(key, text));
  return { designs: selectLocalDesigns(createAppStore(dependencies).getState()), storage: dependencies.storage };
}

function loadDesign(name: string): LocalDesign | undefined {
  return loadDesigns().designs.find(design => design.name === name);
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

test.each(['', '{"schemaVersion":1,"designId":', 'null', '{"schemaVersion":1,"spec":{}}'])(
  'loads all other records beside the corrupt record %j',
  corruptText => {
    const { designs } = loadDesigns({
      'design/corrupt': corruptText,
      'draft/corrupt': corruptText,
      'queue/corrupt': corruptText,
    });

    expect(designs).toEqual(loadDesigns().designs);
  },
);

test('leaves the record of a later release on the device', () => {
  const laterDraftText = JSON.stringify({ ...DRAFT.value, schemaVersion: 2 });

  const { storage } = loadDesigns({ [DRAFT.key]: laterDraftText });

  expect(storage.getString(DRAFT.key)).toBe(laterDraftText);
});
