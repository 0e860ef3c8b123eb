import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { CrashView } from './CrashView';

interface Props extends PropsWithChildren {
  onError: (error: unknown) => void;
}

interface State {
  hasError: boolean;
}

/** Catches render errors. The store lives outside it, so a walk in progress continues. */
export class CrashGuard extends Component<Props, State> {
  state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <CrashView onRetry={() => this.setState({ hasError: false })} />;
  }
}
