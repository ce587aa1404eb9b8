import { clamp, type Span } from '@patiowright/core';
import { createRef } from 'react';
import type { ScrollView } from 'react-native';

/** `touchX` is the finger's position in the visible part of the elevation. */
type Pan = { touchX: number; startScrollX: number; onShift: (shiftX: number) => void };

const EDGE_WIDTH = 56;
const MAX_POINTS_PER_FRAME = 6;

/** Scrolls a long section's elevation after the dragged or selected part. */
export class ElevationScroller {
  readonly scrollViewRef = createRef<ScrollView>();
  private scrollX = 0;
  private viewportWidth = 0;
  private maxScrollX = 0;
  private touchStartX = 0;
  private pan: Pan | null = null;
  private frameId: number | null = null;

  getScrollX(): number {
    return this.scrollX;
  }

  isPanning(): boolean {
    return this.pan !== null;
  }

  setWidths(viewportWidth: number, contentWidth: number): void {
    this.viewportWidth = viewportWidth;
    this.maxScrollX = contentWidth - viewportWidth;
    this.scrollTo(this.scrollX);
  }

  /** Ignored during a pan, when a scroll event only repeats an earlier `scrollTo`. */
  recordScroll(scrollX: number): void {
    if (!this.pan) {
      this.scrollX = scrollX;
    }
  }

  /** Does nothing during a pan, since scrolling would move the part from under the finger. */
  revealSpan({ minX, maxX }: Span): void {
    if (!this.pan) {
      this.scrollTo(clamp(this.scrollX, maxX + EDGE_WIDTH - this.viewportWidth, minX - EDGE_WIDTH), { animated: true });
    }
  }

  /** A gesture's own translation omits the movement before it activates, which would leave the part behind. */
  recordTouchStart(touchX: number): void {
    this.touchStartX = touchX;
  }

  /** `onShift` receives the distance that the finger has covered over the content, scrolling included. */
  startPan(touchX: number, onShift: Pan['onShift']): void {
    this.pan = { touchX, startScrollX: this.scrollX, onShift };
    this.updatePan(touchX);
  }

  updatePan(touchX: number): void {
    if (this.pan) {
      this.pan.touchX = touchX;
      this.pan.onShift(touchX - this.touchStartX + this.scrollX - this.pan.startScrollX);
      this.frameId ??= requestAnimationFrame(() => this.scrollAtEdge());
    }
  }

  endPan(): void {
    this.pan = null;
  }

  private scrollAtEdge(): void {
    const { pan, scrollX } = this;
    this.frameId = null;
    if (pan) {
      this.scrollTo(scrollX + this.getEdgeOverlap(pan.touchX) * MAX_POINTS_PER_FRAME);
      if (this.scrollX !== scrollX) {
        this.updatePan(pan.touchX);
      }
    }
  }

  /** From -1 at the left edge to 1 at the right one. A part that is picked up near an edge does not start a scroll. */
  private getEdgeOverlap(touchX: number): number {
    const overlap = touchX - clamp(touchX, EDGE_WIDTH, this.viewportWidth - EDGE_WIDTH);
    return Math.sign(overlap) === Math.sign(touchX - this.touchStartX) ? clamp(overlap / EDGE_WIDTH, -1, 1) : 0;
  }

  private scrollTo(requestedX: number, { animated } = { animated: false }): void {
    const scrollX = clamp(requestedX, 0, this.maxScrollX);
    if (scrollX !== this.scrollX) {
      this.scrollX = scrollX;
      this.scrollViewRef.current?.scrollTo({ x: scrollX, animated });
    }
  }
}
