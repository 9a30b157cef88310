import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { RecoveryScreen } from '../screens/RecoveryScreen';

type RecoveryBoundaryProps = PropsWithChildren<{ onSignOut?: () => void }>;

/** Shows the recovery screen when a descendant throws. Retrying mounts the descendants again and deletes nothing. */
export class RecoveryBoundary extends Component<RecoveryBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <RecoveryScreen onRetry={() => this.setState({ hasError: false })} onSignOut={this.props.onSignOut} />;
  }
}
