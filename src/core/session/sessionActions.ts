import {isEqual} from 'es-toolkit';

import {eraseCache} from '@core/cache';
import {
  exitReasonChanged,
  resetWorkspaceState,
  sendCommand,
  workspaceAccessLost,
  workspaceOpened,
  type AppThunk,
} from '@core/store';
import type {Membership, WorkspaceClaims} from '@domain';

const EXIT_REASONS = {leaveWorkspace: 'left', deleteWorkspace: 'deleted'} as const;

function applyClaims(claims: WorkspaceClaims): AppThunk {
  return (dispatch, getState, {listenerRetries}) => {
    if (getState().session.claims?.workspaceId !== claims.workspaceId) {
      dispatch(resetWorkspaceState());
    }
    dispatch(workspaceOpened(claims));
    listenerRetries.emit();
  };
}

/** Opens the workspace, or renews the claims of the open one after a role change. */
export function openWorkspace(workspaceId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {backend}) => {
    const claims = await dispatch(sendCommand('selectWorkspace', {workspaceId}));
    await backend.auth.refreshIdToken();
    dispatch(applyClaims(claims));
  };
}

/** Saves two requests at sign-in if the ID token already names the account's only workspace. */
export function openOnlyWorkspace({workspaceId, role}: Membership): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {backend}) => {
    if (isEqual(await backend.auth.getClaims(), {workspaceId, role})) {
      dispatch(applyClaims({workspaceId, role}));
    } else {
      await dispatch(openWorkspace(workspaceId));
    }
  };
}

/** Records the reason first, since a listener can close the workspace before the command returns. */
export function exitWorkspace(commandName: keyof typeof EXIT_REASONS): AppThunk<Promise<void>> {
  return async dispatch => {
    dispatch(exitReasonChanged(EXIT_REASONS[commandName]));
    try {
      await dispatch(sendCommand(commandName, {}));
    } catch (error) {
      dispatch(exitReasonChanged('removed'));
      throw error;
    }
  };
}

/** Returns to the workspace picker. */
export function closeWorkspace(): AppThunk {
  return dispatch => {
    dispatch(workspaceAccessLost());
    dispatch(resetWorkspaceState());
  };
}

/** Removes customer data: the displayed notifications, and the cache of one or every workspace. */
export function eraseLocalData(workspaceId?: string): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, {services}) => {
    await Promise.all([
      eraseCache(services.cache, workspaceId),
      services.notifications.cancelAllNotifications(),
    ]);
  };
}
