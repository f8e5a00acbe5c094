import {
  createContext,
  type ReactNode,
  useContext,
  useEffect,
  useId,
  useState,
} from 'react';
import { useStore } from '../../hooks/useStore';
import { Store } from '../../utils/Store';

interface Props {
  children: ReactNode;
}

class ToastHostStack extends Store<string[]> {
  /** Returns the function that removes `hostId`. */
  pushHost(hostId: string): () => void {
    this.setState([...this.getState(), hostId]);
    return () => this.setState(this.getState().filter(id => id !== hostId));
  }
}

const ToastHostContext = createContext<ToastHostStack | null>(null);

/** Returns true for the most recently mounted caller, which is the topmost screen or sheet. */
export function useIsTopToastHost(): boolean {
  const stack = useContext(ToastHostContext);
  if (!stack) {
    throw new Error('useIsTopToastHost requires a ToastHostProvider ancestor');
  }
  const hostId = useId();
  useEffect(() => stack.pushHost(hostId), [stack, hostId]);
  return useStore(stack).at(-1) === hostId;
}

export default function ToastHostProvider({ children }: Props) {
  const [stack] = useState(() => new ToastHostStack([]));
  return <ToastHostContext value={stack}>{children}</ToastHostContext>;
}
