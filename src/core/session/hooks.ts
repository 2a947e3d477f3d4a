import {createContext, useContext} from 'react';

import type {Account} from '@core/backend';
import {useAppSelector} from '@core/store';
import {hasRole, type Role} from '@domain';

export interface Session {
  userId: string;
  workspaceId: string;
  role: Role;
}

export const SessionContext = createContext<Session | null>(null);

/** Returns null while signed out. Unlike useSession, it needs no open workspace. */
export function useAccount(): Account | null {
  return useAppSelector(state => state.session.account);
}

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (!session) {
    throw new Error('useSession requires a WorkspaceProvider ancestor');
  }
  return session;
}

export function useHasRole(minimumRole: Role): boolean {
  return hasRole(useSession().role, minimumRole);
}

/** Returns the query filters without which the rules refuse an agent's calls or voicemail. */
export function useParticipantFilters(): ['participantIds', 'array-contains', string][] {
  const {userId} = useSession();
  return useHasRole('supervisor') ? [] : [['participantIds', 'array-contains', userId]];
}
