import { screen } from '@testing-library/react-native';
import { createDesign, saveVersion, signUpTeammate } from '../../../dev/apiClient';
import { ALL_FIELDS_SPEC } from '../../../dev/sampleDesigns';
import { openDesigner, renderDesigner, setSectionWidth } from '../../support/designer';
import { buildStraightSpec, SINK_SPEC } from '../../support/designerSpecs';
import { pressButton } from '../../support/interactions';
import { transformNextCatalog } from '../../support/network';
import { createPhone, launchApp, renderApp, restartApp, setAirplaneMode } from '../../support/phone';
import {
  chooseDesignAction,
  findDesignCard,
  leaveDesigner,
  listDesigns,
  listVersionSpecs,
  listVersionWidths,
  openVersion,
  restoreVersion,
  acquireLock,
} from '../../support/saving';
import { createUser } from '../../support/server';

/** Opens a design whose version 2, by a teammate, widened it from 96 in to 108 in. */
async function openDesignWithTwoVersions({ isLocked = false } = {}) {
  const user = await createUser();
  const teammate = await signUpTeammate(user);
  const design = await createDesign(user);
  await saveVersion(teammate, design.id, { spec: buildStraightSpec({ widthIn: 108 }) });
  if (isLocked) {
    await acquireLock(teammate, design.id);
  }
  const phone = await renderApp(user);
  await openDesigner(design.name);
  return { user, design, phone };
}

async function saveWidthsOffline(widthTexts: string[]) {
  const designer = await renderDesigner();
  await setAirplaneMode(designer.phone, true);
  for (const widthText of widthTexts) {
    await setSectionWidth(widthText);
    await pressButton('Save');
  }
  return designer;
}

test('lists a version with its price, author and changes', async () => {
  await openDesignWithTwoVersions();

  await pressButton('Versions');

  expect(await screen.findByRole('button', { name: /^Version 2/ })).toHaveTextContent(
    /\$[\d,]+(Today|Yesterday), .*Test teammate.*Width 96 → 108 in/,
  );
});

test('lists an earlier version whose product is newer than the phone’s catalog', async () => {
  const user = await createUser();
  const design = await createDesign(user, { spec: SINK_SPEC });
  await saveVersion(user, design.id, { spec: buildStraightSpec({}) });
  const phone = await createPhone(user);
  transformNextCatalog(phone, products => products.filter(product => product.category !== 'sink'));
  await launchApp(phone);

  await chooseDesignAction(design.name, 'Versions');

  expect(await screen.findByRole('button', { name: /^Version 1/ })).toBeOnTheScreen();
});

test('says that the list needs a connection', async () => {
  const { phone } = await openDesignWithTwoVersions();
  await setAirplaneMode(phone, true);

  await pressButton('Versions');

  expect(await screen.findByRole('heading', { name: 'You’re offline' })).toBeOnTheScreen();
});

test('lists a save that has not synced, with its changes', async () => {
  await saveWidthsOffline(['108']);

  await pressButton('Versions');

  expect(await screen.findByRole('button', { name: /^Version 2/ })).toHaveTextContent(/Not synced.*Width 96 → 108 in/);
});

test('restores a save that has not synced', async () => {
  const { user, design, phone } = await saveWidthsOffline(['108', '120']);

  await restoreVersion(2);
  await setAirplaneMode(phone, false);

  await screen.findByText('Version 4 · Saved');
  expect(await listVersionWidths(user, design.id)).toEqual([96, 108, 120, 108]);
});

test('keeps unsaved changes as a version before the restored one', async () => {
  const { user, design } = await openDesignWithTwoVersions();
  await setSectionWidth('144');

  await restoreVersion(1);

  await screen.findByText('Version 4 · Saved');
  expect(await listVersionWidths(user, design.id)).toEqual([96, 108, 144, 96]);
});

test('does not offer to restore while a teammate holds the lock', async () => {
  await openDesignWithTwoVersions({ isLocked: true });

  await openVersion(1);

  expect(await screen.findByText(/once Test teammate finishes editing\.$/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Restore this version' })).not.toBeOnTheScreen();
});

test('refuses a restore from Home while a teammate holds the lock', async () => {
  const { design } = await openDesignWithTwoVersions({ isLocked: true });
  await leaveDesigner();
  await chooseDesignAction(design.name, 'Versions');
  await pressButton(/^Version 1\b/);

  await pressButton('Restore this version');
  await pressButton('Restore');

  expect(await screen.findByText(/once Test teammate finishes editing\.$/)).toBeOnTheScreen();
});

test('a design that uses every field comes back identical after save, reopen, restore and duplicate', async () => {
  const { user, design, phone } = await renderDesigner({ spec: ALL_FIELDS_SPEC });
  await setSectionWidth('240');
  await pressButton('Save');
  await pressButton('Undo last change');

  await restartApp(phone);
  await openDesigner(design.name);
  await pressButton('Save');
  await screen.findByText('Version 3 · Saved');
  await restoreVersion(1);
  await screen.findByText('Version 4 · Saved');
  await leaveDesigner();
  await chooseDesignAction(design.name, 'Duplicate');
  await findDesignCard(`${design.name} copy`, 'Version 1');

  const [, , savedSpec, restoredSpec] = await listVersionSpecs(user, design.id);
  const [copy] = await listDesigns(user);
  expect([savedSpec, restoredSpec, copy.spec]).toEqual([ALL_FIELDS_SPEC, ALL_FIELDS_SPEC, ALL_FIELDS_SPEC]);
});
