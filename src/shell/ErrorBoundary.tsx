import { Component, type ReactNode } from 'react';

import { FailureScreen } from './FailureScreen';

/** Retry mounts `children` again. The stored data is not involved. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  override render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <FailureScreen reason="renderError" onRetry={() => this.setState({ hasFailed: false })} />
    );
  }
}
