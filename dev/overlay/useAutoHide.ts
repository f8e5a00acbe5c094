import { useEffect, useState } from 'react';

const HIDE_DELAY_MS = 2000;

/** Returns whether the controls are hidden, and a function that shows them again. */
export function useAutoHide(isEnabled: boolean): [boolean, () => void] {
  const [isHidden, setIsHidden] = useState(false);
  if (isHidden && !isEnabled) {
    setIsHidden(false);
  }
  useEffect(() => {
    if (!isEnabled || isHidden) {
      return;
    }
    const timer = setTimeout(() => setIsHidden(true), HIDE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isEnabled, isHidden]);
  return [isHidden, () => setIsHidden(false)];
}
