import '../../support/nativeMocks';
import { getColor } from '@patiowright/core';
import {
  isARSupportedOnDevice,
  ViroARScene,
  ViroARSceneNavigator,
  ViroGeometry,
  ViroMaterials,
  ViroNode,
  ViroTrackingStateConstants,
} from '@reactvision/react-viro';
import { render, screen } from '@testing-library/react-native';
import { STARTER_CATALOG } from '../../../dev/starterCatalog';
import type { ArViewProps } from '../../../src/services/ar';
import { ViroCameraView } from '../../../src/services/native/ar/ViroCameraView';
import { checkViroSupport } from '../../../src/services/native/ar/viroSupport';
import { SINK_SPEC } from '../../support/designerSpecs';

function renderCameraView(overrides: Partial<ArViewProps> = {}) {
  const handlers = { onFrame: jest.fn(), onTrackingChange: jest.fn() };
  render(<ViroCameraView spec={SINK_SPEC} catalog={STARTER_CATALOG} placement={null} {...handlers} {...overrides} />);
  return { ...handlers, sceneProps: screen.UNSAFE_getByType(ViroARScene).props };
}

function buildHitTest(type: string) {
  return {
    hitTestResults: [{ type, transform: { position: [0, -1.5, -3] } }],
    cameraOrientation: { position: [0, 0.1, 0], forward: [0, 0, -1] },
  };
}

describe('support', () => {
  test.each([true, false])('is %s when Viro says so', async isARSupported => {
    jest.mocked(isARSupportedOnDevice).mockResolvedValueOnce({ isARSupported });

    expect(await checkViroSupport()).toBe(isARSupported);
  });

  test('is false when Viro rejects, as it does on Android', async () => {
    jest.mocked(isARSupportedOnDevice).mockRejectedValueOnce(new Error('UNSUPPORTED'));

    expect(await checkViroSupport()).toBe(false);
  });
});

test('no hosted anchor service is used', () => {
  renderCameraView();

  expect(screen.UNSAFE_getByType(ViroARSceneNavigator).props.provider).toBe('none');
});

test('a hit on a detected plane is reported as the ground', () => {
  const { sceneProps, onFrame } = renderCameraView();

  sceneProps.onCameraARHitTest(buildHitTest('ExistingPlaneUsingExtent'));

  expect(onFrame).toHaveBeenCalledWith({
    cameraPosition: { x: 0, y: 0.1, z: 0 },
    cameraDirection: { x: 0, y: 0, z: -1 },
    groundPosition: { x: 0, y: -1.5, z: -3 },
  });
});

test('a hit on a feature point is not the ground', () => {
  const { sceneProps, onFrame } = renderCameraView();

  sceneProps.onCameraARHitTest(buildHitTest('FeaturePoint'));

  expect(onFrame).toHaveBeenCalledWith(expect.objectContaining({ groundPosition: null }));
});

test.each([
  ['TRACKING_NORMAL', true],
  ['TRACKING_LIMITED', false],
  ['TRACKING_UNAVAILABLE', false],
] as const)('%s reports isTracking as %s', (state, isTracking) => {
  const { sceneProps, onTrackingChange } = renderCameraView();

  sceneProps.onTrackingUpdated(ViroTrackingStateConstants[state]);

  expect(onTrackingChange).toHaveBeenCalledWith(isTracking);
});

test('the kitchen is hidden until it is placed', () => {
  renderCameraView();

  expect(screen.UNSAFE_getAllByType(ViroNode)[0].props.visible).toBe(false);
});

test('a placement moves and turns the kitchen without scaling it', () => {
  renderCameraView({ placement: { position: { x: 1, y: -1.5, z: -3 }, yawDeg: 30 } });

  const [{ props }] = screen.UNSAFE_getAllByType(ViroNode);
  expect(props).toMatchObject({ visible: true, position: [1, -1.5, -3], rotation: [0, 30, 0] });
  expect(props.scale).toBeUndefined();
});

test('each geometry is one submesh', () => {
  renderCameraView();

  const submeshCounts = screen.UNSAFE_getAllByType(ViroGeometry).map(({ props }) => props.triangleIndices.length);
  expect(new Set(submeshCounts)).toEqual(new Set([1]));
});

test('the materials are registered before a geometry refers to them', () => {
  renderCameraView();

  const [registrationOrder] = jest.mocked(ViroMaterials.createMaterials).mock.invocationCallOrder;
  expect(registrationOrder).toBeLessThan(jest.mocked(ViroGeometry).mock.invocationCallOrder[0]);
});

test('the siding has the color of the design', () => {
  renderCameraView({ spec: { ...SINK_SPEC, finishes: { ...SINK_SPEC.finishes, colorId: 'sage' } } });

  const [[materials]] = jest.mocked(ViroMaterials.createMaterials).mock.calls;
  expect(materials.siding.diffuseColor).toBe(getColor(STARTER_CATALOG, 'sage').hex);
});
