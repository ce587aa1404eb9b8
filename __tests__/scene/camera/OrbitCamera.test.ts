import { getViewport } from '../../../src/scene/camera/framing';
import { OrbitCamera, type CameraSettings } from '../../../src/scene/camera/OrbitCamera';
import { getScreenDistance, projectPoint } from '../../../src/scene/camera/projection';
import { FRONT_ANGLES, TOP_ANGLES } from '../../../src/scene/camera/viewAngles';
import { VIEW_SIZE } from '../../support/scene';

const ISLAND_BOX = { minX: 0, maxX: 96, minY: 0, maxY: 36, minZ: -30, maxZ: 0 };
const DETAIL_POINT = { x: 80, y: 18, z: -5 };
const LEFTWARD_FLING = { x: -500, y: 0 };
const LONGER_THAN_ANY_MOTION_MS = 5000;

function buildSettings(overrides: Partial<CameraSettings> = {}): CameraSettings {
  const defaultAngles = { azimuthDeg: 30, elevationDeg: 25 };
  return { boxes: [ISLAND_BOX], viewport: getViewport(VIEW_SIZE), defaultAngles, isAnimated: true, ...overrides };
}

describe('orbit', () => {
  test('never goes below the ground', () => {
    const camera = new OrbitCamera(buildSettings());

    camera.orbitBy({ x: 0, y: -1000 });

    expect(camera.getPose().elevationDeg).toBe(FRONT_ANGLES.elevationDeg);
  });

  test('continues after a fling', () => {
    const camera = new OrbitCamera(buildSettings());

    camera.startInertia(LEFTWARD_FLING);
    camera.advanceMotion(100);

    expect(camera.getPose().azimuthDeg).toBeGreaterThan(30);
  });

  test('has no inertia with reduced motion', () => {
    const camera = new OrbitCamera(buildSettings({ isAnimated: false }));

    camera.startInertia(LEFTWARD_FLING);

    expect(camera.getFinalPose().azimuthDeg).toBe(30);
  });

  test('loses its inertia on a touch', () => {
    const camera = new OrbitCamera(buildSettings());
    camera.startInertia(LEFTWARD_FLING);

    camera.stopInertia();

    expect(camera.getFinalPose()).toBe(camera.getPose());
  });

  test('turns a close-up about the detail in its center', () => {
    const settings = buildSettings();
    const { center } = settings.viewport;
    const camera = new OrbitCamera(settings);
    const detail = projectPoint(camera.getPose(), DETAIL_POINT);
    camera.panBy({ x: center.x - detail.x, y: center.y - detail.y });
    camera.zoomBy(3, center);

    camera.orbitBy({ x: 100, y: 20 });

    expect(getScreenDistance(projectPoint(camera.getPose(), DETAIL_POINT), center)).toBeCloseTo(0);
  });
});

describe('zoom and pan', () => {
  test('a pinch keeps the point between the fingers fixed', () => {
    const camera = new OrbitCamera(buildSettings());
    const focalPoint = projectPoint(camera.getPose(), DETAIL_POINT);

    camera.zoomBy(2, focalPoint);

    expect(getScreenDistance(projectPoint(camera.getPose(), DETAIL_POINT), focalPoint)).toBeCloseTo(0);
  });

  test('a pinch stops at six times the framed size', () => {
    const camera = new OrbitCamera(buildSettings());
    const { focalLength, principalPoint } = camera.getPose();

    camera.zoomBy(100, principalPoint);

    expect(camera.getPose().focalLength).toBeCloseTo(focalLength * 6);
  });

  test('a pan cannot move the kitchen out of view', () => {
    const camera = new OrbitCamera(buildSettings());

    camera.panBy({ x: 5000, y: 0 });

    expect(camera.getPose().principalPoint.x).toBeLessThanOrEqual(VIEW_SIZE.width);
  });
});

describe('reframing', () => {
  test('moves the kitchen gradually above a sheet that opens', () => {
    const camera = new OrbitCamera(buildSettings());
    const initialY = camera.getPose().principalPoint.y;

    camera.updateSettings(buildSettings({ viewport: getViewport(VIEW_SIZE, { bottom: 200 }) }));
    camera.advanceMotion(100);

    expect(camera.getPose().principalPoint.y).toBeLessThan(initialY);
    expect(camera.getPose().principalPoint.y).toBeGreaterThan(camera.getFinalPose().principalPoint.y);
  });

  test('is immediate with reduced motion', () => {
    const camera = new OrbitCamera(buildSettings({ isAnimated: false }));

    camera.frameKitchen(TOP_ANGLES);

    expect(camera.getPose()).toMatchObject(TOP_ANGLES);
  });

  test("follows a kitchen that grows, from the user's angles", () => {
    const camera = new OrbitCamera(buildSettings());
    camera.orbitBy({ x: -100, y: 0 });

    camera.updateSettings(buildSettings({ boxes: [{ ...ISLAND_BOX, maxX: 200 }] }));

    expect(camera.getFinalPose()).toMatchObject({ azimuthDeg: 70, target: { x: 100 } });
  });

  test("keeps the user's zoom after an edit that does not change the overall size", () => {
    const camera = new OrbitCamera(buildSettings());
    camera.zoomBy(2, { x: 100, y: 100 });
    const zoomedPose = camera.getPose();

    camera.updateSettings(buildSettings({ boxes: [ISLAND_BOX, { ...ISLAND_BOX, maxX: 20 }] }));

    expect(camera.getFinalPose()).toBe(zoomedPose);
  });

  test('takes the shorter way around', () => {
    const camera = new OrbitCamera(buildSettings({ defaultAngles: { azimuthDeg: 350, elevationDeg: 25 } }));

    camera.frameKitchen(FRONT_ANGLES);

    expect(camera.getFinalPose().azimuthDeg).toBe(360);
  });

  test('requests no frame once it has ended', () => {
    const camera = new OrbitCamera(buildSettings());
    const requestFrame = jest.fn();
    camera.frameKitchen(TOP_ANGLES);
    camera.advanceMotion(LONGER_THAN_ANY_MOTION_MS);
    camera.subscribe(requestFrame);

    camera.advanceMotion(16);

    expect(requestFrame).not.toHaveBeenCalled();
  });
});
