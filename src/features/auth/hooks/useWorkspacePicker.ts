import {useEffect, useState} from 'react';

import {useAsyncAction, useCommandQuery} from '@core/data';
import {eraseLocalData, openOnlyWorkspace, openWorkspace} from '@core/session';
import {useAppDispatch, useAppSelector} from '@core/store';
import type {Membership} from '@domain';

/** Erases local data if the user is no longer a member of the lost workspace, and returns its name. */
function useFormerWorkspaceName(memberships: Membership[] | undefined): string | null {
  const dispatch = useAppDispatch();
  const lostWorkspace = useAppSelector(state => state.session.lostWorkspace);
  const isRemoved = memberships?.every(({workspaceId}) => workspaceId !== lostWorkspace?.id);
  const formerWorkspace = isRemoved ? lostWorkspace : null;

  useEffect(() => {
    if (formerWorkspace) {
      void dispatch(eraseLocalData(formerWorkspace.id));
    }
  }, [dispatch, formerWorkspace]);

  return formerWorkspace?.name ?? null;
}

export function useWorkspacePicker() {
  const dispatch = useAppDispatch();
  const {claims, lostWorkspace, exitReason} = useAppSelector(state => state.session);
  const memberships = useCommandQuery('listMemberships', {});
  const invitations = useCommandQuery('listInvitations', {});
  const formerWorkspaceName = useFormerWorkspaceName(memberships.data);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  // After losing a workspace the user must see why, even if exactly one remains.
  const isFirstChoice = !claims && !lostWorkspace;
  const onlyMembership = isFirstChoice && memberships.data?.length === 1 && memberships.data[0];

  const {execute, isPending, error} = useAsyncAction(
    (membership: Membership) => {
      setSelectedId(membership.workspaceId);
      return dispatch(
        onlyMembership ? openOnlyWorkspace(membership) : openWorkspace(membership.workspaceId),
      );
    },
    {errorDisplay: 'inline'},
  );

  useEffect(() => {
    if (onlyMembership) {
      void execute(onlyMembership);
    }
  }, [execute, onlyMembership]);

  function refreshLists() {
    memberships.retry();
    invitations.retry();
  }

  const isLoading = !memberships.data || (memberships.data.length === 0 && invitations.isLoading);
  return {
    memberships,
    invitations: invitations.data ?? [],
    formerWorkspaceName,
    exitReason,
    currentId: claims?.workspaceId ?? null,
    openingId: isPending ? selectedId : null,
    /** True until it is known that the user has to choose. */
    isResolving: !claims && !error && (isLoading || Boolean(onlyMembership)),
    isRefreshing: memberships.isRefreshing || invitations.isRefreshing,
    error: error ?? invitations.error,
    openMembership: execute,
    refreshLists,
  };
}

export type WorkspacePicker = ReturnType<typeof useWorkspacePicker>;
