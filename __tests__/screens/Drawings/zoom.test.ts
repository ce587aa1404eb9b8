import { applyPan, applyPinch, getViewBox, NO_ZOOM } from '../../../src/screens/Drawings/zoom';

const FRAME = { width: 300, height: 100 };
const BOUNDS = { minX: 0, maxX: 600, minY: 0, maxY: 200 };
const TOP_LEFT = { x: 0, y: 0 };

test('shows the whole of a drawing that is wider than its frame', () => {
  expect(getViewBox(BOUNDS, NO_ZOOM, FRAME)).toBe('0 0 600 200');
});

test('a pinch keeps the point between the fingers in position', () => {
  const zoom = applyPinch(NO_ZOOM, { scaleChange: 2, focus: TOP_LEFT }, FRAME);

  expect(getViewBox(BOUNDS, zoom, FRAME)).toBe('0 0 300 100');
});

test('a pinch cannot make the drawing smaller than its frame', () => {
  expect(applyPinch(NO_ZOOM, { scaleChange: 0.5, focus: TOP_LEFT }, FRAME).scale).toBe(1);
});

test("a pan stops at the drawing's edges", () => {
  const zoom = applyPan({ ...NO_ZOOM, scale: 2 }, { x: -1000, y: -1000 }, FRAME);

  expect(getViewBox(BOUNDS, zoom, FRAME)).toBe('300 100 300 100');
});

test('a frame that has grown with the drawing shows its whole height', () => {
  const zoom = applyPan({ ...NO_ZOOM, scale: 2, heightScale: 2 }, { x: -1000, y: -1000 }, FRAME);

  expect(getViewBox(BOUNDS, zoom, FRAME)).toBe('300 0 300 200');
});
