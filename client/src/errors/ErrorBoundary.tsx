import { Component, type ReactNode } from 'react';
import type { CrashReporter } from '../interfaces/CrashReporter';
import { ErrorScreen } from './ErrorScreen';

interface ErrorBoundaryProps {
  crashReporter: CrashReporter;
  /** Needs an enclosing navigator. */
  hasBackButton?: boolean;
  children: ReactNode;
}

/** Reports an error that its children throw, and shows a screen whose Retry mounts them again. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.crashReporter.reportError('render', error);
  }

  override render(): ReactNode {
    const { hasBackButton, children } = this.props;
    if (!this.state.hasError) return children;
    return <ErrorScreen hasBackButton={hasBackButton} onRetry={() => this.setState({ hasError: false })} />;
  }
}
