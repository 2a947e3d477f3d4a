import {retry} from 'es-toolkit';

import type {SqlStatement} from '@core/cache';
import {convertToAppError, type AppError} from '@core/errors';
import {sendCommand, type AppThunk} from '@core/store';
import {getSendBackoffMs, SECOND_MS} from '@domain';

import {messagesSlice, selectMessagesState, type OutboxEntry} from '../messagesSlice';

const MAX_RETRY_DELAY_MS = 30 * SECOND_MS;
const TRANSIENT_ERROR_CODES: AppError['code'][] = ['offline', 'timeout', 'serverUnavailable'];

const CREATE_TABLE_SQL = `CREATE TABLE IF NOT EXISTS messageOutbox (
  sequenceNumber INTEGER PRIMARY KEY,
  messageId TEXT NOT NULL UNIQUE,
  workspaceId TEXT NOT NULL,
  phone TEXT NOT NULL,
  numberId TEXT,
  body TEXT NOT NULL,
  createdAt INTEGER NOT NULL,
  errorJson TEXT
)`;

type OutboxRow = Omit<OutboxEntry, 'error'> & {errorJson: string | null};

/** Commits statements, then copies the table into the store. */
export function syncOutbox(...statements: SqlStatement[]): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {services: {cache}}) => {
    await cache.executeTransaction([{sql: CREATE_TABLE_SQL}, ...statements]);
    const rows = await cache.queryRows<OutboxRow>(
      'SELECT * FROM messageOutbox ORDER BY sequenceNumber',
    );
    const entries = rows.map(({errorJson, ...row}) => ({
      ...row,
      error: errorJson === null ? null : (JSON.parse(errorJson) as AppError),
    }));
    dispatch(messagesSlice.actions.outboxLoaded(entries));
  };
}

/** Reads the table, since the store holds the outbox only while a workspace is open. */
export function loadUnsentMessageCount(): AppThunk<Promise<number>> {
  return async (dispatch, getState) => {
    await dispatch(syncOutbox());
    return selectMessagesState(getState()).outbox.length;
  };
}

export function addOutboxEntry(entry: Omit<OutboxEntry, 'error'>) {
  const {messageId, workspaceId, phone, numberId, body, createdAt} = entry;
  return syncOutbox({
    sql: `INSERT INTO messageOutbox (messageId, workspaceId, phone, numberId, body, createdAt)
      VALUES (?, ?, ?, ?, ?, ?)`,
    params: [messageId, workspaceId, phone, numberId, body, createdAt],
  });
}

export function removeOutboxEntry(messageId: string) {
  return syncOutbox({sql: 'DELETE FROM messageOutbox WHERE messageId = ?', params: [messageId]});
}

/** A null error queues the entry again. */
export function setOutboxError(messageId: string, error: AppError | null) {
  return syncOutbox({
    sql: 'UPDATE messageOutbox SET errorJson = ? WHERE messageId = ?',
    params: [error && JSON.stringify(error), messageId],
  });
}

function isTransientError(error: unknown): boolean {
  return TRANSIENT_ERROR_CODES.includes(convertToAppError(error).code);
}

/** Repeats the idempotent command until the server accepts or refuses it, or signal aborts. */
export function deliverOutboxEntry(
  messageId: string,
  signal: AbortSignal,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const entry = selectMessagesState(getState()).outbox.find(item => item.messageId === messageId);
    if (!entry) {
      return;
    }
    const {phone, numberId, body} = entry;
    try {
      await retry(() => dispatch(sendCommand('sendMessage', {messageId, phone, numberId, body})), {
        signal,
        shouldRetry: isTransientError,
        delay: attemptIndex => Math.min(getSendBackoffMs(attemptIndex + 1), MAX_RETRY_DELAY_MS),
      });
    } catch (error) {
      if (!isTransientError(error)) {
        await dispatch(setOutboxError(messageId, convertToAppError(error)));
      }
      return;
    }
    await dispatch(removeOutboxEntry(messageId));
  };
}
