import { Component, type ReactNode } from 'react';
import { CrashScreen } from '../screens/CrashScreen';

/** Confines a failure to one screen. A layout's `ErrorBoundary` export would unmount its whole navigator. */
export class ScreenErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  render(): ReactNode {
    return this.state.hasError ? <CrashScreen /> : this.props.children;
  }
}
