import {CommandError, type DialerAgent, type DialerLeg} from '@domain';

import {getAgentRef} from './dialerDocuments';
import {retryOnConflict, waitForAll, type CommandHandler, type MemberContext} from '../server';
import {runDialer} from './run/runDialer';
import {loadUnfinishedSession} from './sessionCommands';
import {createStandingLeg, endStandingLeg, issueStandingSession} from './standingLegs';
import {refreshPresence} from '../presence';

export function assertNotInCall({member}: MemberContext): void {
  if (member.activeCallId !== null) {
    const message = `User ${member.id} has activeCallId ${member.activeCallId}`;
    throw new CommandError('alreadyInCall', message);
  }
}

/** Joins in auto mode if leg is set. The member leaves the session that they were in. */
async function joinSession(context: MemberContext, sessionId: string, leg: DialerLeg | null) {
  const {id, requestedStatus} = context.member;
  const agent: DialerAgent = {id, sessionId, mode: leg ? 'auto' : 'preview', state: 'active', leg};
  const [{mode}, snapshot] = await Promise.all([
    loadUnfinishedSession(context, sessionId),
    getAgentRef(context, id).get(),
  ]);
  if (mode !== agent.mode) {
    throw new CommandError('dialerModeChanged', `Session ${sessionId} has mode ${mode}`);
  }
  if (requestedStatus !== 'available') {
    const message = `requestedStatus must be available, received ${requestedStatus}`;
    throw new CommandError('dialerAgentUnavailable', message);
  }
  assertNotInCall(context);

  // The app requests the status just before this command, so its trigger may not have run yet.
  await refreshPresence(context, id);
  await snapshot.ref.set(agent);
  const previous = snapshot.data();
  await waitForAll([
    runDialer(context, sessionId),
    previous && endStandingLeg(context, previous),
    previous && runDialer(context, previous.sessionId),
  ]);
}

export const startPreviewDialing: CommandHandler<'startPreviewDialing'> = (context, {sessionId}) =>
  joinSession(context, sessionId, null);

export const startAutoDialing: CommandHandler<'startAutoDialing'> = async (
  context,
  {sessionId},
) => {
  const leg = createStandingLeg(context.member.id);
  await joinSession(context, sessionId, leg);
  return issueStandingSession(context, context.member.id, leg);
};

export const renewDialerLeg: CommandHandler<'renewDialerLeg'> = async context => {
  if (context.member.activity !== 'wrapUp') {
    assertNotInCall(context);
  }
  const userId = context.member.id;
  const leg = createStandingLeg(userId);
  const previous = await retryOnConflict(async () => {
    const snapshot = await getAgentRef(context, userId).get();
    const agent = snapshot.data();
    if (!agent?.leg) {
      throw new CommandError('dialerNotStarted', `User ${userId} is in no auto-mode session`);
    }
    await snapshot.ref.update({leg}, {lastUpdateTime: snapshot.updateTime});
    return agent;
  });
  await endStandingLeg(context, previous);
  return issueStandingSession(context, userId, leg);
};

export const pauseDialing: CommandHandler<'pauseDialing'> = async (context, {isImmediate}) => {
  const agent = await retryOnConflict(async () => {
    const snapshot = await getAgentRef(context, context.member.id).get();
    if (snapshot.exists && snapshot.data()?.state !== 'stopped') {
      const state = isImmediate ? 'stopped' : 'draining';
      await snapshot.ref.update({state}, {lastUpdateTime: snapshot.updateTime});
    }
    return snapshot.data();
  });
  if (agent) {
    await runDialer(context, agent.sessionId);
  }
};
