import type {EpochMs} from '../common';
import type {ActiveLeg, LegCommand, TelephonyEventOf} from '../telephony';
import type {Call} from './call';
import {getLiveAppLegs} from './callSelectors';
import type {LegEvent} from './machine';

type LegEndedEvent = TelephonyEventOf<'leg.ended'>;

function getInferredFields(legId: string, occurredAt: EpochMs) {
  return {eventId: 'inferred', commandId: null, clientReference: null, legId, occurredAt};
}

/** Stands for a leg.ended event that the carrier has not delivered. */
export function inferLegEnded(
  legId: string,
  reason: LegEndedEvent['reason'],
  now: EpochMs,
): LegEndedEvent {
  return {type: 'leg.ended', ...getInferredFields(legId, now), reason, from: null, to: null};
}

function getEndedLegIds({customerLeg, appLegs}: Call): string[] {
  return [customerLeg, ...appLegs].filter(({state}) => state === 'ended').map(({id}) => id);
}

/** True if the call has released the leg and no other owner keeps it open. */
export function isOrphanLeg(call: Call, legId: string): boolean {
  const isStanding = call.appLegs.some(leg => leg.id === legId && leg.standingReference !== null);
  return !isStanding && getEndedLegIds(call).includes(legId);
}

/** True if a leg's deadline has elapsed while the call awaits its leg.answered event. */
export function isAnswerOverdue({phase, appLegs}: Call, now: EpochMs): boolean {
  return (
    (phase.name === 'dialing' && phase.deadline <= now) ||
    appLegs.some(({state, deadline}) => state === 'connecting' && (deadline ?? Infinity) <= now)
  );
}

/**
 * Returns the events that explain how activeLegs differs from the call. The call must have been
 * read before the legs were listed. A leg that may not have been created yet is left to its deadline.
 */
export function inferMissedEvents(
  call: Call,
  activeLegs: Map<string, ActiveLeg>,
  now: EpochMs,
): LegEvent[] {
  return [call.customerLeg, ...getLiveAppLegs(call)].flatMap(({id, state}): LegEvent[] => {
    const activeLeg = activeLegs.get(id);
    if (!activeLeg) {
      const wasCreated = state === 'ringing' || state === 'connected' || state === 'reconnecting';
      return wasCreated
        ? [inferLegEnded(id, state === 'ringing' ? 'noAnswer' : 'hangup', now)]
        : [];
    }
    const awaitsAnswer = state === 'dialing' || state === 'ringing' || state === 'connecting';
    return awaitsAnswer && activeLeg.answeredAt !== null
      ? [{type: 'leg.answered', ...getInferredFields(id, activeLeg.answeredAt)}]
      : [];
  });
}

/**
 * Removes unsent commands that the call has outlived: a prompt that a later one replaces, and
 * everything but the release of a leg that has ended. A cancelled call therefore never dials.
 */
export function removeSupersededCommands(commands: LegCommand[], call: Call): LegCommand[] {
  const endedLegIds = getEndedLegIds(call);
  const latestPrompt = commands.filter(({name}) => name === 'playPrompt').at(-1);
  return commands.filter(command => {
    const {name, params} = command;
    if (endedLegIds.includes(params.legId)) {
      const stopsTranscription = name === 'setTranscription' && !params.isEnabled;
      return name === 'endLeg' || name === 'leaveConference' || stopsTranscription;
    }
    return name !== 'playPrompt' || command === latestPrompt;
  });
}
