import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { RenderErrorScreen } from './RenderErrorScreen';

interface RenderErrorState {
  hasError: boolean;
}

/** Catches a render error of one screen, so that navigation and pending writes outlive it. */
export class RenderErrorBoundary extends Component<PropsWithChildren<{ isTab?: boolean }>, RenderErrorState> {
  state = { hasError: false };

  static getDerivedStateFromError(): RenderErrorState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <RenderErrorScreen isTab={this.props.isTab} onRetry={() => this.setState({ hasError: false })} />;
  }
}
