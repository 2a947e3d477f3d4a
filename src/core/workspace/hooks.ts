import {useContext, type Context} from 'react';

import {useCollection, type QueryResult} from '@core/data';
import type {
  PaidFeature,
  PhoneNumber,
  Plan,
  Queue,
  User,
  Workspace,
  WorkspaceSettings,
} from '@domain';

import {CurrentUserContext, WorkspaceContext} from './WorkspaceProvider';

function useProvidedValue<Value>(context: Context<Value | null>): Value {
  const value = useContext(context);
  if (!value) {
    throw new Error('Workspace hooks require a WorkspaceProvider ancestor');
  }
  return value;
}

/** After a cold start, the presence fields read as offline until the server has answered. */
export function useCurrentUser(): User {
  return useProvidedValue(CurrentUserContext);
}

export function useWorkspace(): Workspace {
  return useProvidedValue(WorkspaceContext).workspace;
}

export function useWorkspaceSettings(): WorkspaceSettings {
  return useProvidedValue(WorkspaceContext).settings;
}

export function usePlan(): Plan {
  return useProvidedValue(WorkspaceContext).plan;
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
