import { screen } from '@testing-library/react-native';
import { createDesign, saveVersion } from '../../dev/apiClient';
import { openDesigner, setSectionWidth } from '../support/designer';
import { buildStraightSpec } from '../support/designerSpecs';
import { pressButton } from '../support/interactions';
import { renderApp } from '../support/phone';
import { listVersionWidths, openVersion } from '../support/saving';
import { createUser } from '../support/server';

describe('Versions', () => {
  test('a design at v3 that is edited and saved becomes v4, and v3 can still be opened unchanged', async () => {
    const user = await createUser();
    const design = await createDesign(user);
    await saveVersion(user, design.id, { spec: buildStraightSpec({ widthIn: 108 }) });
    await saveVersion(user, design.id, { spec: buildStraightSpec({ widthIn: 120 }) });
    await renderApp(user);
    await openDesigner(design.name);

    await setSectionWidth('144');
    await pressButton('Save');
    await screen.findByText('Version 4 · Saved');
    await openVersion(3);

    expect(screen.getByText('10′ × 2′6″')).toBeOnTheScreen();
    expect(await listVersionWidths(user, design.id)).toEqual([96, 108, 120, 144]);
  });
});
