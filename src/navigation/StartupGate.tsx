import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import Database from 'lucide-react-native/icons/database';
import type { ReactNode } from 'react';
import { useServices } from '../hooks/useServices';
import { useStore } from '../hooks/useStore';
import RecoveryScreen from '../screens/RecoveryScreen';
import { NewerSchemaError } from '../services/migrations';

interface Props {
  children: ReactNode;
}

const NEWER_SCHEMA = {
  icon: CircleArrowUp,
  title: 'Update Glidecue',
  message:
    'Your scripts were saved by a newer version. Install the latest one to open them. Nothing has been changed.',
};

const OPEN_FAILURE = {
  icon: Database,
  title: 'Couldn’t open your scripts',
  message:
    'Nothing has been deleted. Free up some space or restart your phone, then try again.',
};

/** Renders `children` once storage is open. Until then the window's background shows. */
export default function StartupGate({ children }: Props) {
  const { startup } = useServices();
  const state = useStore(startup);

  if (state.status === 'failed') {
    const explanation =
      state.error instanceof NewerSchemaError ? NEWER_SCHEMA : OPEN_FAILURE;
    return (
      <RecoveryScreen
        {...explanation}
        error={state.error}
        onRetry={() => startup.openStorage()}
      />
    );
  }
  return state.status === 'ready' ? children : null;
}
