const LONG_PRESS_MS = 300;
const PRODUCT_CARD_SELECTOR = '[style*="touch-action: none"] > [aria-label^="Add "]';

/**
 * On a phone, a drag that starts with a long press takes the touch from its scroll view. A browser would scroll and
 * cancel the drag, unless the first move is prevented.
 */
export function preventScrollAfterLongPress(): void {
  let touchStartMs = 0;
  document.addEventListener('touchstart', event => {
    touchStartMs = event.timeStamp;
  });
  document.addEventListener(
    'touchmove',
    event => {
      const isDraggable = event.target instanceof Element && event.target.closest(PRODUCT_CARD_SELECTOR);
      if (isDraggable && event.cancelable && event.timeStamp - touchStartMs >= LONG_PRESS_MS) {
        event.preventDefault();
      }
    },
    { passive: false },
  );
}
