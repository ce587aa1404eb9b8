import { screen, waitFor } from '@testing-library/react-native';
import { saveVersion, signUpTeammate } from '../../../dev/apiClient';
import { LOCK_RENEWAL_INTERVAL_MS } from '../../../src/constants/saving';
import { openDesigner, setSectionWidth } from '../../support/designer';
import { buildStraightSpec } from '../../support/designerSpecs';
import { pressButton } from '../../support/interactions';
import { returnFromBackground, setAirplaneMode } from '../../support/phone';
import {
  findDesignCard,
  leaveDesigner,
  releaseLock,
  renderDesignerWithLock,
  renderHome,
  acquireLock,
} from '../../support/saving';

async function openLockedDesign() {
  const { user, designs, phone } = await renderHome(['Lakeview patio']);
  const teammate = await signUpTeammate(user);
  await acquireLock(teammate, designs[0].id);
  await openDesigner('Lakeview patio');
  await screen.findByText('Being edited by Test teammate');
  return { teammate, designId: designs[0].id, phone };
}

test('releases the lock on leaving', async () => {
  const { lockMethods } = await renderDesignerWithLock();

  await leaveDesigner();

  await waitFor(() => expect(lockMethods).toEqual(['PUT', 'DELETE']));
});

test('releases the lock only after the design’s waiting save is stored', async () => {
  const { phone, design } = await renderDesignerWithLock();
  await setAirplaneMode(phone, true);
  await setSectionWidth('120');
  await pressButton('Save');
  await leaveDesigner();
  const writeMethods: string[] = [];
  phone.network.interceptor.setValue(async (request, forwardRequest) => {
    const response = await forwardRequest();
    writeMethods.push(...['POST', 'DELETE'].filter(method => method === request.method));
    return response;
  });

  await setAirplaneMode(phone, false);

  await findDesignCard(design.name, 'Version 2');
  await waitFor(() => expect(writeMethods).toEqual(['POST', 'DELETE']));
});

test('renews the lock on edits, at most once a minute', async () => {
  const { lockMethods } = await renderDesignerWithLock();
  await setSectionWidth('100');
  const getRealTimeMs = Date.now;
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => getRealTimeMs() + LOCK_RENEWAL_INTERVAL_MS);

  await setSectionWidth('110');
  await setSectionWidth('120');

  clock.mockRestore();
  await leaveDesigner();
  await waitFor(() => expect(lockMethods).toEqual(['PUT', 'PUT', 'DELETE']));
});

test('becomes editable, with the teammate’s version, once the lock is free', async () => {
  const { teammate, designId } = await openLockedDesign();
  await saveVersion(teammate, designId, { spec: buildStraightSpec({ widthIn: 120 }) });
  await releaseLock(teammate, designId);

  await returnFromBackground();

  expect(await screen.findByText('Version 2 · Saved')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Main section, 10′' })).toBeOnTheScreen();
});

test('is editable without a lock while offline', async () => {
  const { phone } = await openLockedDesign();

  await setAirplaneMode(phone, true);

  expect(await screen.findByRole('button', { name: 'Add', disabled: false })).toBeOnTheScreen();
});

test('keeps the work of a member who loses the lock', async () => {
  const { user, design } = await renderDesignerWithLock();
  await setSectionWidth('120');
  await releaseLock(user, design.id);
  await acquireLock(await signUpTeammate(user), design.id);

  await returnFromBackground();

  await screen.findByText('Being edited by Test teammate');
  expect(screen.getByRole('tab', { name: 'Main section, 10′' })).toBeOnTheScreen();
});
