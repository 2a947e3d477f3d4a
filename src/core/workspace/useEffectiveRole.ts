import {noop, retry} from 'es-toolkit';
import {useEffect} from 'react';

import {useIsOnline} from '@core/data';
import {openWorkspace} from '@core/session';
import {useAppDispatch} from '@core/store';
import {hasRole, SECOND_MS, type Role, type WorkspaceClaims} from '@domain';

const CLAIMS_RETRY_DELAY_MS = 10 * SECOND_MS;

/**
 * Returns the lower of the claimed role and memberRole, which is what the server grants, and renews
 * the claims while the two differ.
 */
export function useEffectiveRole(claims: WorkspaceClaims, memberRole = claims.role): Role {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (isOnline && memberRole !== claims.role) {
      const controller = new AbortController();
      retry(() => dispatch(openWorkspace(claims.workspaceId)), {
        delay: CLAIMS_RETRY_DELAY_MS,
        signal: controller.signal,
      }).catch(noop);
      return () => controller.abort();
    }
  }, [claims.role, claims.workspaceId, dispatch, isOnline, memberRole]);

  return hasRole(memberRole, claims.role) ? claims.role : memberRole;
}
