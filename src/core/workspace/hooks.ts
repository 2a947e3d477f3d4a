import {useContext} from 'react';

import {useCollection, type QueryResult} from '@core/data';
import type {WorkspaceData} from '@core/store';
import type {
  PaidFeature,
  PhoneNumber,
  Plan,
  Queue,
  User,
  Workspace,
  WorkspaceSettings,
} from '@domain';

import {WorkspaceDataContext} from './WorkspaceProvider';

function useWorkspaceData(): WorkspaceData {
  const data = useContext(WorkspaceDataContext);
  if (!data) {
    throw new Error('Workspace hooks require a WorkspaceProvider ancestor');
  }
  return data;
}

/** After a cold start, the presence fields read as offline until the server has answered. */
export function useCurrentUser(): User {
  return useWorkspaceData().user;
}

export function useWorkspace(): Workspace {
  return useWorkspaceData().workspace;
}

export function useWorkspaceSettings(): WorkspaceSettings {
  return useWorkspaceData().settings;
}

export function usePlan(): Plan {
  return useWorkspaceData().plan;
}

/** Decides only what to show. The server enforces the plan. */
export function useHasPaidFeature(feature: PaidFeature): boolean {
  return usePlan().features.includes(feature);
}

export function useUsers(): QueryResult<User[]> {
  return useCollection('users', {orderBy: [['name', 'asc']]});
}

export function useQueues(): QueryResult<Queue[]> {
  return useCollection('queues', {orderBy: [['name', 'asc']]});
}

export function usePhoneNumbers(): QueryResult<PhoneNumber[]> {
  return useCollection('numbers', {orderBy: [['createdAt', 'asc']]});
}
