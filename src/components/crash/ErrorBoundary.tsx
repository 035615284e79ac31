import { Component, type ReactNode } from 'react';
import { CrashScreen } from './CrashScreen';

interface ErrorBoundaryProps {
  onError: (error: unknown) => void;
  children: ReactNode;
}

/** Replaces `children` after a render error, and mounts them again on request. */
export class ErrorBoundary extends Component<ErrorBoundaryProps> {
  state = { hasError: false, hasRestarted: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error: unknown) {
    this.props.onError(error);
  }

  render() {
    return this.state.hasError ? (
      <CrashScreen
        isRepeated={this.state.hasRestarted}
        onRestart={() => this.setState({ hasError: false, hasRestarted: true })}
      />
    ) : (
      this.props.children
    );
  }
}
