import { ElevationScroller } from '../../../src/screens/Designer/elevation/ElevationScroller';

const VIEWPORT_WIDTH = 400;
const MAX_SCROLL_X = 600;
const TOUCH_START_X = 380;

function createScroller() {
  const scroller = new ElevationScroller();
  scroller.setWidths(VIEWPORT_WIDTH, VIEWPORT_WIDTH + MAX_SCROLL_X);
  scroller.recordTouchStart(TOUCH_START_X);
  return scroller;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a part that is held at the edge moves on as the elevation scrolls to its end', () => {
  const onShift = jest.fn();

  createScroller().startPan(TOUCH_START_X + 20, onShift);
  jest.runAllTimers();

  expect(onShift).toHaveBeenLastCalledWith(20 + MAX_SCROLL_X);
});

test('a part that is dragged away from the edge does not scroll the elevation', () => {
  const scroller = createScroller();

  scroller.startPan(TOUCH_START_X - 5, jest.fn());
  jest.runAllTimers();

  expect(scroller.getScrollX()).toBe(0);
});

test('scrolling stops when the pan ends', () => {
  const scroller = createScroller();
  scroller.startPan(TOUCH_START_X + 20, jest.fn());

  scroller.endPan();
  jest.runAllTimers();

  expect(scroller.getScrollX()).toBe(0);
});

test('a selected part beyond the viewport is scrolled into it', () => {
  const scroller = createScroller();

  scroller.revealSpan({ minX: 700, maxX: 760 });

  expect(scroller.getScrollX() + VIEWPORT_WIDTH).toBeGreaterThan(760);
});
