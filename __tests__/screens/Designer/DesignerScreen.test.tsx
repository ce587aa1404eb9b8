import { screen, userEvent } from '@testing-library/react-native';
import { createDesign, signUpTeammate } from '../../../dev/apiClient';
import { findAdjustable, openDesigner, renderDesigner } from '../../support/designer';
import { SINK, SINK_SPEC } from '../../support/designerSpecs';
import { dragPart } from '../../support/drags';
import { pressButton } from '../../support/interactions';
import { renderApp } from '../../support/phone';
import { createUser } from '../../support/server';

test('a design that was deleted elsewhere says so', async () => {
  const user = await createUser();
  const design = await createDesign(user);
  await renderApp(user);
  const card = await screen.findByText(design.name);
  await user.requestJson('DELETE', `/v1/designs/${design.id}`);

  await userEvent.press(card);

  expect(await screen.findByRole('heading', { name: 'This design was deleted' })).toBeOnTheScreen();
});

test('enlarging the 3D view hides the elevation', async () => {
  await renderDesigner({ spec: SINK_SPEC });
  await pressButton('Views');

  await pressButton('Enlarge the 3D view');

  expect(await screen.findByRole('button', { name: 'Quote' })).toBeOnTheScreen();
  expect(screen.queryByRole('adjustable', { name: SINK.name })).not.toBeOnTheScreen();
});

test.each([
  { plan: 'free', expectedLocks: ['Ask', 'Visualize', 'Plans'] },
  { plan: 'pro', expectedLocks: ['Ask', 'Visualize'] },
  { plan: 'proPlus', expectedLocks: [] },
] as const)('on the $plan plan the action bar locks $expectedLocks', async ({ plan, expectedLocks }) => {
  await renderDesigner({}, { plan });

  const lockedButtons = screen.queryAllByHintText('Needs an upgrade');

  expect(lockedButtons.map(button => button.props.accessibilityLabel)).toEqual(expectedLocks);
});

describe('while a teammate holds the edit lock', () => {
  async function renderLockedDesigner() {
    const user = await createUser({ plan: 'pro' });
    const teammate = await signUpTeammate(user);
    const design = await createDesign(user, { spec: SINK_SPEC });
    await teammate.requestJson('PUT', `/v1/designs/${design.id}/lock`);
    await renderApp(user);
    await openDesigner(design.name);
    await screen.findByText('Being edited by Test teammate');
  }

  test('an item cannot be dragged', async () => {
    await renderLockedDesigner();

    await dragPart(SINK, 30);

    expect(await findAdjustable(SINK.name)).toHaveAccessibilityValue({ now: 10 });
  });

  test('only the controls that change nothing are enabled', async () => {
    await renderLockedDesigner();

    const enabledButtons = screen.getAllByRole('button', { disabled: false });

    expect(enabledButtons.map(button => button.props.accessibilityLabel)).toEqual([
      'Back',
      'Versions',
      'Duplicate',
      '1 to check',
      'Show the back',
      'Visualize',
      'Plans',
      'Quote',
    ]);
  });

  test('Duplicate opens a copy that can be edited', async () => {
    await renderLockedDesigner();

    await pressButton('Duplicate');

    expect(await screen.findByRole('button', { name: 'Size and shape' })).toBeOnTheScreen();
  });
});
