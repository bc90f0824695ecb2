import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { ErrorState } from '../common/QueryView';

interface State {
  error: unknown;
}

/** Shows a retry instead of ending the app when a screen fails to render. */
export class ErrorBoundary extends Component<PropsWithChildren, State> {
  state: State = { error: null };

  static getDerivedStateFromError(error: unknown): State {
    return { error };
  }

  render(): ReactNode {
    const { error } = this.state;
    return error ? (
      <ErrorState error={error} onRetry={() => this.setState({ error: null })} />
    ) : (
      this.props.children
    );
  }
}
