import {useRef, useState} from 'react';

import {useBackend} from '@core/backend';
import {MINUTE_MS, RECENT_SIGN_IN_WINDOW_MS} from '@domain';
import {useGetNow} from '@shared/hooks';

/** Leaves the user two minutes of the server's window to complete the action. */
const MAX_SIGN_IN_AGE_MS = RECENT_SIGN_IN_WINDOW_MS - 2 * MINUTE_MS;

export type RunAfterConfirmation = (action: () => unknown) => Promise<void>;

export interface ConfirmationSheetProps {
  isOpen: boolean;
  onConfirmed: () => void;
  onCancel: () => void;
  onClosed: () => void;
}

/** Runs an action at once after a recent sign-in, and otherwise after ConfirmIdentitySheet. */
export function useIdentityConfirmation() {
  const {auth} = useBackend();
  const getNow = useGetNow();
  const [isOpen, setIsOpen] = useState(false);
  const pendingAction = useRef<(() => unknown) | null>(null);

  const runAfterConfirmation: RunAfterConfirmation = async action => {
    // This rejects only for an expired ID token, whose sign-in is not recent either.
    const signInTime = await auth.getSignInTime().catch(() => 0);
    if (getNow() - signInTime <= MAX_SIGN_IN_AGE_MS) {
      action();
    } else {
      pendingAction.current = action;
      setIsOpen(true);
    }
  };

  const sheetProps: ConfirmationSheetProps = {
    isOpen,
    onConfirmed: () => setIsOpen(false),
    onCancel() {
      pendingAction.current = null;
      setIsOpen(false);
    },
    onClosed() {
      // An open sheet also leaves the screen while an incoming call covers it.
      if (!isOpen) {
        pendingAction.current?.();
        pendingAction.current = null;
      }
    },
  };

  return {runAfterConfirmation, sheetProps};
}
