import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

interface Props {
  children: (isFocused: boolean) => ReactNode;
}

/** Turns a route's focus into a plain prop for its screen. */
export default function FocusObserver({ children }: Props) {
  return children(useIsFocused());
}
