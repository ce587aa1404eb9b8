import { screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import { createClient, createDesign, signUpTeammate } from '../../../dev/apiClient';
import { uploadTemplateThumbnail } from '../../../dev/apiClient/templates';
import { fillField, pressButton, pressControl } from '../../support/interactions';
import { renderApp, setAirplaneMode } from '../../support/phone';
import { chooseDesignAction, findDesignCard, listDesigns, renderHome, acquireLock } from '../../support/saving';
import { createUser } from '../../support/server';

test('renames a design', async () => {
  const { user } = await renderHome(['Lakeview patio']);

  await chooseDesignAction('Lakeview patio', 'Rename');
  await fillField('Name', 'Poolside bar');
  await pressButton('Save name');

  await findDesignCard('Poolside bar');
  expect(await listDesigns(user)).toMatchObject([{ name: 'Poolside bar' }]);
});

test('changes a design’s client', async () => {
  const { user } = await renderHome(['Lakeview patio']);
  await createClient(user, { name: 'Lakeview residence' });

  await chooseDesignAction('Lakeview patio', 'Change client');
  await pressControl('radio', /^Lakeview residence/);

  expect(await findDesignCard('Lakeview patio, Lakeview residence')).toBeOnTheScreen();
});

test('links a design to a client that is created in the picker', async () => {
  const { user } = await renderHome(['Lakeview patio']);
  await chooseDesignAction('Lakeview patio', 'Change client');

  await pressButton('New client');
  await fillField('Name', 'Hillside residence');
  await pressButton('Save client');

  await findDesignCard('Lakeview patio, Hillside residence');
  expect(await listDesigns(user)).toMatchObject([{ client: { name: 'Hillside residence' } }]);
});

test('numbers the duplicate of a duplicate', async () => {
  await renderHome(['Lakeview patio']);
  await chooseDesignAction('Lakeview patio', 'Duplicate');

  await chooseDesignAction('Lakeview patio copy', 'Duplicate');

  expect(await findDesignCard('Lakeview patio copy 2', 'Version 1')).toBeOnTheScreen();
});

test('a duplicate shows the thumbnail of its original', async () => {
  const user = await createUser();
  const design = await createDesign(user, { name: 'Lakeview patio' });
  await uploadTemplateThumbnail(user, design.id, 'entertainer');
  await renderApp(user);

  await chooseDesignAction('Lakeview patio', 'Duplicate');

  const card = await findDesignCard('Lakeview patio copy', 'Version 1');
  expect(card.findByType(Image).props.source.uri).toContain('/v1/media/');
});

test('deletes a design after a confirmation', async () => {
  const { user } = await renderHome(['Lakeview patio']);

  await chooseDesignAction('Lakeview patio', 'Delete');
  await pressButton('Delete design');

  await screen.findByText(/^No designs yet/);
  expect(await listDesigns(user)).toEqual([]);
});

test('does not delete a design that a teammate is editing', async () => {
  const { user, designs } = await renderHome(['Lakeview patio']);
  await acquireLock(await signUpTeammate(user), designs[0].id);

  await chooseDesignAction('Lakeview patio', 'Delete');
  await pressButton('Delete design');

  expect(await screen.findByText('Test teammate is editing this design.')).toBeOnTheScreen();
});

test('needs a connection to delete a design that the server has', async () => {
  const { phone } = await renderHome(['Lakeview patio']);
  await setAirplaneMode(phone, true);

  await pressButton('Options for Lakeview patio');

  expect(await screen.findByRole('button', { name: 'Delete' })).toBeDisabled();
});

test('deletes a design that is only on the phone, with its waiting save, without a connection', async () => {
  const { phone } = await renderHome(['Lakeview patio']);
  await setAirplaneMode(phone, true);
  await chooseDesignAction('Lakeview patio', 'Duplicate');

  await chooseDesignAction('Lakeview patio copy', 'Delete');
  await pressButton('Delete design');

  expect(await screen.findByText('Offline. You can keep designing.')).toBeOnTheScreen();
  expect(screen.queryByText('Lakeview patio copy')).not.toBeOnTheScreen();
});
