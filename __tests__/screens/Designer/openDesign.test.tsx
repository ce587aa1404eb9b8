import { screen } from '@testing-library/react-native';
import { saveVersion, signUpTeammate } from '../../../dev/apiClient';
import { addProduct, openDesigner, renderDesigner, setSectionWidth } from '../../support/designer';
import { buildStraightSpec } from '../../support/designerSpecs';
import { pressButton } from '../../support/interactions';
import { changeAppState, restartApp, setAirplaneMode } from '../../support/phone';
import {
  deleteDesignOnServer,
  findDesignCard,
  leaveDesigner,
  readStoredDrafts,
  releaseLock,
  renderDesignerWithLock,
  renderHome,
} from '../../support/saving';

/** Reopens a design whose draft is 10 ft wide, and whose newer version by a teammate is 12 ft wide. */
async function reopenWithNewerVersion() {
  const { user, design, phone } = await renderDesignerWithLock();
  await setSectionWidth('120');
  await releaseLock(user, design.id);
  await saveVersion(await signUpTeammate(user), design.id, { spec: buildStraightSpec({ widthIn: 144 }) });
  await restartApp(phone);
  await pressButton(new RegExp(`^${design.name},`));
}

test('has a sink in the draft when the Designer is left right after adding it', async () => {
  const { user, phone } = await renderDesigner();

  await addProduct('15 in drop-in sink with faucet');
  await leaveDesigner();

  expect(readStoredDrafts(phone, user)).toMatchObject([
    { spec: { sections: [{ items: [{ productSku: 'SNK-SUMMERSET-15' }] }] } },
  ]);
});

test('resumes the draft after a restart', async () => {
  const { design, phone } = await renderDesigner();
  await setSectionWidth('120');

  await restartApp(phone);
  await openDesigner(design.name);

  expect(screen.getByText('Version 1 · Unsaved changes')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Main section, 10′' })).toBeOnTheScreen();
});

test('opens the draft when the user prefers it to a teammate’s newer version', async () => {
  await reopenWithNewerVersion();

  await pressButton('Keep my draft');

  expect(await screen.findByRole('tab', { name: 'Main section, 10′' })).toBeOnTheScreen();
});

test('opens a teammate’s newer version when the user prefers it to the draft', async () => {
  await reopenWithNewerVersion();

  await pressButton('Open version 2');

  expect(await screen.findByRole('tab', { name: 'Main section, 12′' })).toBeOnTheScreen();
});

test('opens the latest version of a listed design after a cold start without a connection', async () => {
  const { user, designs, phone } = await renderHome(['Lakeview patio']);
  await saveVersion(user, designs[0].id, { spec: buildStraightSpec({ widthIn: 120 }) });
  await restartApp(phone);
  await findDesignCard('Lakeview patio', 'Version 2');
  await setAirplaneMode(phone, true);

  await restartApp(phone);
  await openDesigner('Lakeview patio');

  expect(screen.getByRole('tab', { name: 'Main section, 10′' })).toBeOnTheScreen();
});

test.each(['Add', 'Size and shape', 'Finishes'])('says that the design under %s was deleted', async buttonName => {
  const { user, design } = await renderDesigner();
  await pressButton(buttonName);
  await deleteDesignOnServer(user, design.id);

  await changeAppState('active');

  expect(await screen.findByText('This design was deleted')).toBeOnTheScreen();
});
