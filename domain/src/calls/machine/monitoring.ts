import {addAppLeg, closeMonitorSpan, endAppLeg} from './appLegs';
import type {CallEventOf} from './callEvent';
import {appendLogEntry, type Draft} from './transition';
import {CommandError} from '../../api/CommandError';
import {getCallActivities} from '../../presence/callActivity';
import {getUserLeg} from '../callSelectors';

type MonitorRequest = CallEventOf<'monitoringStarted' | 'monitorModeChanged'>;

function openMonitorSpan(draft: Draft, request: MonitorRequest): void {
  const {userId: supervisorId, userName: supervisorName, mode} = request;
  const span = {startedAt: draft.now, endedAt: null};
  draft.call.monitorLog.push({supervisorId, supervisorName, mode, ...span});
  appendLogEntry(draft, {type: 'monitored', supervisorName, mode});
}

export function changeMonitorMode(draft: Draft, request: MonitorRequest): void {
  const {userId, mode} = request;
  const leg = getUserLeg(draft.call, userId);
  if (!leg?.monitorMode) {
    throw new CommandError(
      'callNotActive',
      `User ${userId} does not monitor call ${draft.call.id}`,
    );
  }
  if (leg.monitorMode !== mode) {
    leg.monitorMode = mode;
    closeMonitorSpan(draft, userId);
    openMonitorSpan(draft, request);
  }
}

export function startMonitoring(draft: Draft, request: MonitorRequest): void {
  const {call} = draft;
  const {userId, mode} = request;
  const activity = getCallActivities(call).get(userId);
  if (activity === 'monitoring') {
    return changeMonitorMode(draft, request);
  }
  if (activity) {
    throw new CommandError('alreadyInCall', `User ${userId} is ${activity} in call ${call.id}`);
  }
  if (call.phase.name !== 'connected') {
    throw new CommandError('callNotActive', `Call ${call.id} is in phase ${call.phase.name}`);
  }
  addAppLeg(draft, {userId, monitorMode: mode});
  openMonitorSpan(draft, request);
}

export function stopMonitoring(draft: Draft, userId: string): void {
  const leg = getUserLeg(draft.call, userId);
  if (leg?.monitorMode) {
    endAppLeg(draft, leg);
  }
}
