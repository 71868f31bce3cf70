import { Component } from 'react';

import { ErrorView } from './QueryView';
import { StandalonePage } from './StandalonePage';

/** Replaces a subtree that failed to render with a retry message. */
export class ErrorBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  render() {
    const { error } = this.state;
    if (!error) return this.props.children;
    return (
      <StandalonePage>
        <ErrorView error={error} onRetry={() => this.setState({ error: null })} />
      </StandalonePage>
    );
  }
}
