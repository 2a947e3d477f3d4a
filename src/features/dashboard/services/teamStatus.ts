import {sortBy} from 'es-toolkit';

import type {AgentStatus, Alert, User} from '@domain';
import {i18n} from '@shared/i18n';

export const ONLINE_STATUS_GROUPS = ['available', 'busy', 'wrapUp', 'away'] as const;

/** In the order of the member lists. */
export const STATUS_GROUPS = ['busy', 'wrapUp', 'available', 'away', 'offline'] as const;
export type StatusGroup = (typeof STATUS_GROUPS)[number];

export function getStatusGroup({status, activity}: User): StatusGroup {
  return activity === 'wrapUp' ? 'wrapUp' : status;
}

export function formatStatusGroup(group: StatusGroup): string {
  return i18n.t(group === 'wrapUp' ? 'presence.activities.wrapUp' : `presence.statuses.${group}`);
}

/** Sorts by STATUS_GROUPS, then by the longest time in status. Offline members keep their order. */
export function sortByStatus(users: User[]): User[] {
  return sortBy(users, [
    user => STATUS_GROUPS.indexOf(getStatusGroup(user)),
    ({status, statusSince}) => (status === 'offline' ? 0 : statusSince),
  ]);
}

export function formatMemberActivity({status, statusReason, activity}: User): string {
  if (activity !== null) {
    return i18n.t(`presence.activities.${activity}`);
  }
  return statusReason === 'ringTimeout'
    ? i18n.t('dashboard.team.missedCall')
    : i18n.t(`presence.statuses.${status}`);
}

/** The value of a status control. During a call, that is the status which follows its wrap-up. */
export function getSelectedStatus({activeCallId, status, requestedStatus}: User): AgentStatus {
  return activeCallId === null ? status : requestedStatus;
}

/** Counts the alerts of the call that the user is in. */
export function countLiveAlerts({id, activity, activeCallId}: User, openAlerts: Alert[]): number {
  return openAlerts.filter(
    ({callId, agentId}) => activity === 'onCall' && callId === activeCallId && agentId === id,
  ).length;
}
