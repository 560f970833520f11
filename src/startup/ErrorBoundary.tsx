import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { HasCrashedContext } from '@/providers/has-crashed-context';

import { FailureScreen } from './FailureScreen';

interface State {
  status: 'running' | 'failed' | 'retried';
}

export class ErrorBoundary extends Component<PropsWithChildren, State> {
  state: State = { status: 'running' };

  static getDerivedStateFromError(): State {
    return { status: 'failed' };
  }

  render(): ReactNode {
    const { status } = this.state;
    if (status === 'failed') {
      return <FailureScreen failure="crash" onRetry={() => this.setState({ status: 'retried' })} />;
    }
    return (
      <HasCrashedContext value={status === 'retried'}>{this.props.children}</HasCrashedContext>
    );
  }
}
