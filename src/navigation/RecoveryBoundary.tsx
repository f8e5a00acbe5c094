import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';
import type { AppServices } from '../createAppServices';
import RecoveryScreen from '../screens/RecoveryScreen';

interface Props {
  services: AppServices;
  children: ReactNode;
}

interface State {
  error: Error | null;
}

/** Catches render errors, saves pending edits and offers to start again. */
export default class RecoveryBoundary extends Component<Props, State> {
  override state: State = { error: null };

  static getDerivedStateFromError(error: Error): State {
    return { error };
  }

  override async componentDidCatch(): Promise<void> {
    const { drafts, preferences } = this.props.services;
    await drafts.flushDrafts();
    // Reopening the editor could repeat the error on every launch.
    await preferences.setLastOpenedScriptId(null);
  }

  override render(): ReactNode {
    if (!this.state.error) {
      return this.props.children;
    }
    return (
      <RecoveryScreen
        icon={TriangleAlert}
        title="Something went wrong"
        message="Glidecue couldn’t show this screen. Your scripts are still on this phone."
        error={this.state.error}
        onRetry={() => this.setState({ error: null })}
      />
    );
  }
}
