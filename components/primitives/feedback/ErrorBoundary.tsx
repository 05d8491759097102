import { Component, type ReactNode } from 'react';

export interface Failure {
  error: unknown;
  /** Remounts the children. */
  reset: () => void;
}

interface ErrorBoundaryProps {
  renderFallback: (failure: Failure) => ReactNode;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
  error?: unknown;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
    return { hasError: true, error };
  }

  render(): ReactNode {
    const { hasError, error } = this.state;
    if (!hasError) return this.props.children;
    return this.props.renderFallback({ error, reset: () => this.setState({ hasError: false }) });
  }
}
