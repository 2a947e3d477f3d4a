import {randomUUID} from 'node:crypto';

import {CommandError, type DialerLead} from '@domain';

import {commitRun, NO_EFFECTS} from './commitRun';
import {loadRunInput} from './loadRunInput';
import {dialLead} from '../../calls';
import {retryOnConflict, scheduleTimer, waitForAll, type WorkspaceContext} from '../../server';
import {buildLeadCallRequest, releaseRefusedLead} from '../leadReservations';
import {endStandingLeg} from '../standingLegs';

export const DIALER_TIMER_NAME = 'runDialer';

/** After any other error the reservation times out, and a later run takes the lead again. */
async function dialReservedLead(context: WorkspaceContext, lead: DialerLead): Promise<void> {
  try {
    await dialLead(context, buildLeadCallRequest(lead, randomUUID()));
  } catch (error) {
    if (!(error instanceof CommandError)) {
      throw error;
    }
    if (await releaseRefusedLead(context, lead, error)) {
      await runDialer(context, lead.sessionId);
    }
  }
}

/**
 * Brings a session up to date: removes the agents who are leaving, reserves leads for the ready
 * ones, dials in auto mode and stores the status. Call it after any change that affects the session.
 */
export async function runDialer(context: WorkspaceContext, sessionId: string): Promise<void> {
  const {leadsToDial, removedAgents, timerAt} = await retryOnConflict(async () => {
    const input = await loadRunInput(context, sessionId);
    return input ? commitRun(context, input) : NO_EFFECTS;
  });

  await waitForAll([
    ...leadsToDial.map(lead => dialReservedLead(context, lead)),
    ...removedAgents.map(agent => endStandingLeg(context, agent)),
    timerAt === null
      ? undefined
      : scheduleTimer(context, {
          name: DIALER_TIMER_NAME,
          workload: 'live',
          documentId: sessionId,
          runAt: timerAt,
        }),
  ]);
}
