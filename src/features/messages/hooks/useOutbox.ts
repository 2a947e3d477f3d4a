import {useEffect, useMemo} from 'react';

import {useIsOnline} from '@core/data';
import {useSession} from '@core/session';
import {useAppDispatch, useAppSelector} from '@core/store';
import {useToast} from '@shared/components';

import {selectMessagesState, type OutboxEntry} from '../messagesSlice';
import {deliverOutboxEntry, syncOutbox} from '../services/outbox';

/** The open workspace's unsent messages, oldest first. */
export function useOutbox(): OutboxEntry[] {
  const {workspaceId} = useSession();
  const outbox = useAppSelector(state => selectMessagesState(state).outbox);
  return useMemo(
    () => outbox.filter(entry => entry.workspaceId === workspaceId),
    [outbox, workspaceId],
  );
}

/** Loads the outbox and, while the device is online, sends its entries one at a time. */
export function useOutboxDelivery(): void {
  const dispatch = useAppDispatch();
  const {showError} = useToast();
  const isOnline = useIsOnline();
  const nextMessageId = useOutbox().find(({error}) => !error)?.messageId;

  useEffect(() => {
    // A sign-out unmounts this hook and drops the table, which fails a load that is in progress.
    let isMounted = true;
    dispatch(syncOutbox()).catch(error => isMounted && showError(error));
    return () => {
      isMounted = false;
    };
  }, [dispatch, showError]);

  useEffect(() => {
    if (nextMessageId && isOnline) {
      const controller = new AbortController();
      dispatch(deliverOutboxEntry(nextMessageId, controller.signal)).catch(showError);
      return () => controller.abort();
    }
  }, [dispatch, isOnline, nextMessageId, showError]);
}

/** Counts the unsent messages of every workspace. */
export function useUnsentMessageCount(): number {
  return useAppSelector(state => selectMessagesState(state).outbox.length);
}
