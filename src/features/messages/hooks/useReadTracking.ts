import {noop} from 'es-toolkit';
import {useEffect, useSyncExternalStore} from 'react';
import {AppState} from 'react-native';

import {useIsOnline, useSendCommand} from '@core/data';
import {useAppDispatch} from '@core/store';
import type {MessageThread} from '@domain';
import {useIsScreenFocused} from '@shared/hooks';

import {messagesSlice} from '../messagesSlice';

function subscribeToAppState(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

function isAppInBackground(): boolean {
  return AppState.currentState === 'background';
}

/** While the thread is on screen, marks it as read and suppresses its notifications. */
export function useReadTracking(threadId: string, thread: MessageThread | null): void {
  const dispatch = useAppDispatch();
  const sendCommand = useSendCommand();
  const isOnline = useIsOnline();
  const isInBackground = useSyncExternalStore(subscribeToAppState, isAppInBackground);
  const isVisible = useIsScreenFocused() && !isInBackground;
  const unreadMessageId = thread?.isUnread ? thread.lastMessage.id : null;

  useEffect(() => {
    if (isVisible) {
      dispatch(messagesSlice.actions.visibleThreadChanged(threadId));
      return () => {
        dispatch(messagesSlice.actions.visibleThreadChanged(null));
      };
    }
  }, [dispatch, isVisible, threadId]);

  useEffect(() => {
    if (isVisible && isOnline && unreadMessageId) {
      // After a failure the thread stays unread, and sendCommand has logged the cause.
      sendCommand('markThreadRead', {threadId, lastMessageId: unreadMessageId}).catch(noop);
    }
  }, [isOnline, isVisible, sendCommand, threadId, unreadMessageId]);
}
