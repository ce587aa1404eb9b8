import { Component, type ReactNode } from 'react';

type CanvasErrorBoundaryProps = { onError: (error: Error) => void; children: ReactNode };

/** Keeps a GL failure from reaching the screen around the canvas. */
export class CanvasErrorBoundary extends Component<CanvasErrorBoundaryProps> {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  componentDidCatch(error: Error): void {
    this.props.onError(error);
  }

  render(): ReactNode {
    return this.state.hasFailed ? null : this.props.children;
  }
}
