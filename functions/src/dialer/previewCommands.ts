import {CommandError, isLeadReservedFor, recordLeadAttempt, type LeadAttempt} from '@domain';

import {loadDocument, type CommandHandler} from '../server';
import {assertNotInCall} from './agentCommands';
import {getLeadRef, getSessionRef} from './dialerDocuments';
import {buildLeadCallRequest, releaseRefusedLead, updateReservedLead} from './leadReservations';
import {placeAgentCall} from '../calls';
import {runDialer} from './run/runDialer';

export const callLead: CommandHandler<'callLead'> = async (context, {leadId, callId}) => {
  const {member} = context;
  const lead = await loadDocument(getLeadRef(context, leadId));
  const isRepeatedRequest = member.activeCallId === callId;
  if (!isRepeatedRequest) {
    assertNotInCall(context);
    if (!isLeadReservedFor(lead, member.id)) {
      throw new CommandError('leadUnavailable', `Lead ${leadId} is not reserved for ${member.id}`);
    }
  }
  try {
    return await placeAgentCall(context, member, buildLeadCallRequest(lead, callId));
  } catch (error) {
    // A repeated request has not shown that the member holds the lead.
    if (isRepeatedRequest || !(error instanceof CommandError)) {
      throw error;
    }
    await releaseRefusedLead(context, lead, error);
    await runDialer(context, lead.sessionId);
    // The app offers to override outsideCallingHours, which only a manual call may do.
    throw error.code === 'outsideCallingHours'
      ? new CommandError('leadOutsideCallingHours', error.message)
      : error;
  }
};

/** Has no effect on a lead that the member does not hold, so a repeated request skips once. */
export const skipLead: CommandHandler<'skipLead'> = async (context, {leadId}) => {
  const {member, clock} = context;
  const reservedLead = await loadDocument(getLeadRef(context, leadId));
  if (!isLeadReservedFor(reservedLead, member.id)) {
    return;
  }
  const session = await loadDocument(getSessionRef(context, reservedLead.sessionId));
  const attempt: LeadAttempt = {
    at: clock.now(),
    result: 'skipped',
    callId: null,
    agentName: member.name,
    disposition: null,
  };
  await updateReservedLead(context, reservedLead, lead =>
    recordLeadAttempt(lead, attempt, session),
  );
  await runDialer(context, session.id);
};
