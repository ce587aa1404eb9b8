import { screen } from '@testing-library/react-native';
import { createDesign, setPlan } from '../../../dev/apiClient';
import { openDesigner, saveAndGetSpec, setSectionWidth } from '../../support/designer';
import { pressButton } from '../../support/interactions';
import { createUserWithOrder, launchOrder } from '../../support/orders';
import { renderApp } from '../../support/phone';
import { createUser } from '../../support/server';

test('after a downgrade, a design beyond the Free limit still opens and saves', async () => {
  const user = await createUser({ plan: 'pro' });
  await Promise.all(['First patio', 'Second patio', 'Third patio'].map(name => createDesign(user, { name })));
  const design = await createDesign(user, { name: 'Fourth patio' });
  await setPlan(user, 'free');
  await renderApp(user);
  await openDesigner(design.name);
  await setSectionWidth('120');

  const spec = await saveAndGetSpec({ user, design });

  expect(spec.sections[0].widthIn).toBe(120);
});

test('after a downgrade, an order can still be tracked and paid', async () => {
  const { user, order } = await createUserWithOrder();
  await setPlan(user, 'free');
  await launchOrder(user, order);

  await pressButton('Pay deposit');
  await pressButton('Pay by card');

  expect(await screen.findByRole('heading', { name: 'Deposit paid' })).toBeOnTheScreen();
});
