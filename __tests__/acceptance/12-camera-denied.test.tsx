import { screen } from '@testing-library/react-native';
import { pressButton } from '../support/interactions';
import { createVisualizeFixture, launchVisualize } from '../support/visualize';

describe('Camera denied', () => {
  test('with camera permission denied, opening AR shows the explanation and a settings link', async () => {
    const fixture = await createVisualizeFixture();
    const { permissions } = fixture.phone;
    permissions.statuses.camera.setValue('denied');

    await launchVisualize(fixture);
    await pressButton('Open Settings');

    expect(screen.getByText(/uses the camera to find the ground/)).toBeOnTheScreen();
    expect(permissions.settingsOpenCount.getValue()).toBe(1);
  });
});
