import type { CommandPreview, DesignCommand } from '@patiowright/core';
import isEqual from 'fast-deep-equal';
import type { DragPreview, DragTarget } from '../../../scene/interaction/types';
import type { Haptics } from '../../../services/haptics';

/** `command` is the edit that releasing the finger at its current position would make. */
export type DragStep = { target: DragTarget; command: DesignCommand };

export type DragState = DragStep & DragPreview & CommandPreview;

export type DragDependencies = {
  haptics: Haptics;
  previewStep: (step: DragStep) => CommandPreview;
  commitStep: (step: DragStep) => void;
};

/**
 * The drag in progress, whether in the 3D view, in the elevation or from the catalog. It is outside React state and
 * the store, so a step re-renders only its subscribers, and the design changes once, on release.
 */
export class DragController {
  private state: DragState | null = null;
  private readonly listeners = new Set<() => void>();

  constructor(private readonly getDependencies: () => DragDependencies) {}

  readonly getState = (): DragState | null => this.state;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  updateDrag(step: DragStep): void {
    if (isEqual(step.command, this.state?.command)) {
      return;
    }
    const { haptics, previewStep } = this.getDependencies();
    const preview = previewStep(step);
    haptics.playSelection();
    this.setState({ ...step, ...preview, isBlocked: preview.error !== undefined });
  }

  /** Applies the last step when the finger is released, and drops it when the gesture is cancelled. */
  endDrag({ isReleased }: { isReleased: boolean }): void {
    if (this.state && isReleased) {
      this.getDependencies().commitStep(this.state);
    }
    this.setState(null);
  }

  private setState(state: DragState | null): void {
    this.state = state;
    this.listeners.forEach(listener => listener());
  }
}
