import {compact} from 'es-toolkit';

import {formatPhone, getHandlings, type Call, type Disposition} from '@domain';

import type {CallSummary} from './engine';

function getCallTitle({direction, answeredAt}: Call): string {
  if (direction === 'inbound') {
    return answeredAt === null ? 'Missed call' : 'Inbound call';
  }
  return answeredAt === null ? 'Unanswered outbound call' : 'Outbound call';
}

/** Returns the wrap-up of each agent who handled the call, in order. */
export function getWrapUps(call: Call) {
  return getHandlings(call).map(({agentName, disposition, note}) => ({
    agentName,
    disposition,
    note,
  }));
}

/** Builds the text that CRM users read on the customer's timeline. */
export function buildCallSummary(call: Call, dispositions: Disposition[]): CallSummary {
  const getLabel = (dispositionId: string | null) =>
    dispositions.find(({id}) => id === dispositionId)?.label ?? null;
  const dispositionLabel = getLabel(call.disposition);
  const reference = `[Dialtide call ${call.id}]`;
  const lines = [
    `${call.from ? formatPhone(call.from) : 'Withheld'} to ${formatPhone(call.to)}`,
    call.queueName && `Queue: ${call.queueName}`,
    ...getWrapUps(call).flatMap(({agentName, disposition, note}) => [
      `Agent: ${agentName}`,
      `Outcome: ${getLabel(disposition) ?? 'None'}`,
      note && `Note: ${note}`,
    ]),
    reference,
  ];
  return {
    callId: call.id,
    direction: call.direction,
    from: call.from,
    to: call.to,
    startedAt: call.startedAt,
    durationSeconds: Math.round(call.durationSeconds),
    isAnswered: call.answeredAt !== null,
    dispositionLabel,
    subject: compact([getCallTitle(call), dispositionLabel]).join(': '),
    description: compact(lines).join('\n'),
    reference,
  };
}
