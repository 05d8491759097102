import { Component, type ReactNode } from 'react';

interface Failure {
  /** Remounts the children. */
  reset: () => void;
}

interface ErrorBoundaryProps {
  renderFallback: (failure: Failure) => ReactNode;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return this.props.renderFallback({ reset: () => this.setState({ hasError: false }) });
  }
}
