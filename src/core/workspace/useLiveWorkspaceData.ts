import {useEffect, useMemo, useState} from 'react';

import {getDocumentPath, getWorkspacePath} from '@core/backend';
import {combineResults, useListener, type QueryResult} from '@core/data';
import {closeWorkspace} from '@core/session';
import {useAppDispatch, workspaceDataLoaded, type WorkspaceData} from '@core/store';
import {
  buildOfflinePresence,
  CURRENT_DOCUMENT_ID,
  type Plan,
  type User,
  type Workspace,
  type WorkspaceSettings,
} from '@domain';

function useDocumentAtPath<Data>(path: string) {
  return useListener<Data | null>({path, query: null});
}

/**
 * Firestore reports an existing document as missing if an update to it commits before its first
 * snapshot, as when a status is chosen right after a cold start. A member who was removed before
 * that snapshot gets permissionDenied instead, so null counts only after user has loaded.
 */
function useIsUserDeleted(user: User | null | undefined): boolean {
  const [hasLoaded, setHasLoaded] = useState(false);
  if (user && !hasLoaded) {
    setHasLoaded(true);
  }
  return hasLoaded && user === null;
}

/** Listens to the WorkspaceData, stores a copy, and closes the workspace if access is lost. */
export function useLiveWorkspaceData(
  workspaceId: string,
  userId: string,
): QueryResult<WorkspaceData> {
  const dispatch = useAppDispatch();
  const result = combineResults({
    user: useDocumentAtPath<User>(getDocumentPath(workspaceId, 'users', userId)),
    workspace: useDocumentAtPath<Workspace>(getWorkspacePath(workspaceId)),
    settings: useDocumentAtPath<WorkspaceSettings>(
      getDocumentPath(workspaceId, 'settings', CURRENT_DOCUMENT_ID),
    ),
    plan: useDocumentAtPath<Plan>(getDocumentPath(workspaceId, 'plan', CURRENT_DOCUMENT_ID)),
  });
  const {user, workspace, settings, plan} = result.data ?? {};
  const data = useMemo(
    () => (user && workspace && settings && plan ? {user, workspace, settings, plan} : undefined),
    [user, workspace, settings, plan],
  );
  const hasLostAccess = useIsUserDeleted(user) || result.error?.code === 'permissionDenied';

  useEffect(() => {
    if (hasLostAccess) {
      dispatch(closeWorkspace());
    }
  }, [dispatch, hasLostAccess]);

  useEffect(() => {
    if (data) {
      // Stored presence would be out of date at the next start and could reopen an ended call.
      dispatch(workspaceDataLoaded({...data, user: {...data.user, ...buildOfflinePresence(0)}}));
    }
  }, [data, dispatch]);

  return {...result, data};
}
