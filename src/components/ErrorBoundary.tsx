import { Component, type PropsWithChildren, type ReactNode } from 'react';

type ErrorBoundaryProps = PropsWithChildren<{
  onError: (error: Error) => void;
  /** `remountChildren` renders the children again, with fresh state. */
  renderFallback?: (remountChildren: () => void) => ReactNode;
}>;

type ErrorBoundaryState = { hasError: boolean };

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(error: Error): void {
    this.props.onError(error);
  }

  render(): ReactNode {
    const { children, renderFallback } = this.props;
    return this.state.hasError ? renderFallback?.(() => this.setState({ hasError: false })) : children;
  }
}
