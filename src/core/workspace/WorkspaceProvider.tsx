import {createContext, useMemo, type PropsWithChildren, type ReactNode} from 'react';

import type {QueryResult} from '@core/data';
import {SessionContext} from '@core/session';
import {useAppSelector, type WorkspaceData} from '@core/store';
import type {User, WorkspaceClaims} from '@domain';

import {useEffectiveRole} from './useEffectiveRole';
import {useLiveWorkspaceData} from './useLiveWorkspaceData';

/** The user changes with every call and status, so it has a context of its own. */
export const CurrentUserContext = createContext<User | null>(null);
export const WorkspaceContext = createContext<Omit<WorkspaceData, 'user'> | null>(null);

function WorkspaceDataProvider({data, children}: PropsWithChildren<{data: WorkspaceData}>) {
  const {user, workspace, settings, plan} = data;
  const value = useMemo(() => ({workspace, settings, plan}), [workspace, settings, plan]);
  return (
    <WorkspaceContext value={value}>
      <CurrentUserContext value={user}>{children}</CurrentUserContext>
    </WorkspaceContext>
  );
}

interface WorkspaceProviderProps extends PropsWithChildren {
  userId: string;
  claims: WorkspaceClaims;
  /** Rendered until the server or the stored copy has supplied the WorkspaceData. */
  renderFallback: (result: QueryResult<unknown>) => ReactNode;
}

export function WorkspaceProvider({
  userId,
  claims,
  renderFallback,
  children,
}: WorkspaceProviderProps) {
  const {workspaceId} = claims;
  const liveResult = useLiveWorkspaceData(workspaceId, userId);
  const data = useAppSelector(state => liveResult.data ?? state.session.workspaceData);
  const role = useEffectiveRole(claims, data?.user.role);
  const session = useMemo(() => ({userId, workspaceId, role}), [userId, workspaceId, role]);

  if (!data) {
    return renderFallback(liveResult);
  }
  return (
    <SessionContext value={session}>
      <WorkspaceDataProvider data={data}>{children}</WorkspaceDataProvider>
    </SessionContext>
  );
}
