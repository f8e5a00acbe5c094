import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import type { ScriptDraft } from '../services/ScriptDraft';
import { useServices } from './useServices';

interface LeaveGuard {
  /** True while a failed save holds back a navigation. */
  isBlocked: boolean;
  retryLeave: () => void;
  discardAndLeave: () => void;
  cancelLeave: () => void;
}

/** Closes `draft` before any navigation removes the screen, Android Back included. */
export function useLeaveGuard(draft: ScriptDraft): LeaveGuard {
  const { drafts, toasts } = useServices();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  // Keeps a double tap from going back twice.
  const isLeaving = useRef(false);

  async function closeAndLeave(action: NavigationAction): Promise<void> {
    if (isLeaving.current) {
      return;
    }
    isLeaving.current = true;
    Keyboard.dismiss();
    if (await drafts.closeDraft(draft)) {
      navigation.dispatch(action);
      return;
    }
    isLeaving.current = false;
    if (blockedAction) {
      toasts.showToast('Still can’t save. Copy your text to keep it.');
    } else {
      // The sheet states the failure, so the toast would only repeat it.
      toasts.dismissToast();
    }
    setBlockedAction(action);
  }

  usePreventRemove(true, ({ data }) => closeAndLeave(data.action));

  return {
    isBlocked: blockedAction !== null,
    retryLeave: () => {
      if (blockedAction) {
        closeAndLeave(blockedAction);
      }
    },
    discardAndLeave: () => {
      if (blockedAction && !isLeaving.current) {
        isLeaving.current = true;
        drafts.discardDraft(draft);
        navigation.dispatch(blockedAction);
      }
    },
    cancelLeave: () => setBlockedAction(null),
  };
}
