import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { renderAsk } from '../../support/ask';
import { findAdjustable, renderDesigner, setSectionWidth } from '../../support/designer';
import { buildStraightSpec, SINK, SINK_SPEC } from '../../support/designerSpecs';
import { fillField, pressButton, pressControl } from '../../support/interactions';

const PORTRAIT_WINDOW = Dimensions.get('window');
const LANDSCAPE_WINDOW = { ...PORTRAIT_WINDOW, width: 1180, height: 820 };

beforeEach(() => Dimensions.set({ window: LANDSCAPE_WINDOW }));

test('the side panel lists a product of the section with its price', async () => {
  await renderDesigner({ spec: SINK_SPEC });

  expect(screen.getByRole('radio', { name: `${SINK.name}, $290` })).toBeOnTheScreen();
});

test('choosing a listed product on the back shows it in the elevation', async () => {
  const items = [{ productSku: 'DOR-BLAZE-DOUBLE-25', offsetIn: 10, sideHint: 'back' as const }];
  await renderDesigner({ spec: buildStraightSpec({ items }) });

  await pressControl('radio', /^Double door/);

  expect(await findAdjustable('Double door')).toBeOnTheScreen();
});

test('a sheet replaces the side panel', async () => {
  await renderDesigner();

  await pressButton('Add');

  expect(await screen.findByRole('heading', { name: 'Add to main section' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Quote' })).not.toBeOnTheScreen();
});

test('the side panel returns with the edit of a closed sheet', async () => {
  await renderDesigner();

  await setSectionWidth('120');

  expect(await screen.findByRole('tab', { name: 'Main section, 10′' })).toBeOnTheScreen();
});

test('rotating the tablet keeps the text typed in Ask', async () => {
  await renderAsk();
  await fillField('Your request', 'A long island with');

  await act(async () => Dimensions.set({ window: PORTRAIT_WINDOW }));

  expect(await screen.findByDisplayValue('A long island with')).toBeOnTheScreen();
});
