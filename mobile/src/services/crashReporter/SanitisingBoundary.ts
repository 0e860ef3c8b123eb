import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { sanitiseError } from './sanitiseError';

interface State {
  error: Error | null;
}

/**
 * Rethrows a render error that no other boundary caught, sanitised. React Native turns
 * such an error into a native crash without calling the global handler.
 */
export class SanitisingBoundary extends Component<PropsWithChildren, State> {
  state: State = { error: null };

  static getDerivedStateFromError(error: unknown): State {
    return { error: sanitiseError(error) };
  }

  render(): ReactNode {
    if (this.state.error) throw this.state.error;
    return this.props.children;
  }
}
