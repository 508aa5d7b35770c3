import { Component, type ReactNode } from 'react';

type SceneErrorBoundaryProps = { onError(): void; children: ReactNode };

/** Renders nothing once its children have thrown, so a GL failure does not take the quiz down. */
export class SceneErrorBoundary extends Component<SceneErrorBoundaryProps, { hasFailed: boolean }> {
  state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  componentDidCatch(): void {
    this.props.onError();
  }

  render(): ReactNode {
    return this.state.hasFailed ? null : this.props.children;
  }
}
