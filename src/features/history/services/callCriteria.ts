import {compact} from 'es-toolkit';

import type {CollectionQuery, QueryFilter} from '@core/backend';
import type {Session} from '@core/session';
import {hasRole, type CallDirection, type EpochMs} from '@domain';

/** A field that is absent, null or false restricts nothing. */
export interface CallCriteria {
  callId?: string;
  direction?: CallDirection | null;
  agentId?: string | null;
  disposition?: string | null;
  isFlagged?: boolean;
  hasRecording?: boolean;
  minStartedAt?: EpochMs;
  maxStartedAt?: EpochMs;
}

/** The filters for both Firestore and SQLite. An agent is always restricted to their own calls. */
export function buildCallFilters(session: Session, criteria: CallCriteria): QueryFilter<'calls'>[] {
  const {callId, direction, disposition, minStartedAt, maxStartedAt} = criteria;
  const agentId = hasRole(session.role, 'supervisor') ? criteria.agentId : session.userId;
  return compact([
    callId && (['id', '==', callId] as const),
    agentId && (['participantIds', 'array-contains', agentId] as const),
    direction && (['direction', '==', direction] as const),
    disposition && (['disposition', '==', disposition] as const),
    criteria.isFlagged && (['flagged', '==', true] as const),
    criteria.hasRecording && (['hasRecording', '==', true] as const),
    minStartedAt !== undefined && (['startedAt', '>=', minStartedAt] as const),
    maxStartedAt !== undefined && (['startedAt', '<=', maxStartedAt] as const),
  ]);
}

export function buildHistoryQuery(
  session: Session,
  criteria: CallCriteria,
): CollectionQuery<'calls'> {
  return {
    where: [
      ['state', 'in', ['wrapup', 'ended', 'missed', 'failed']],
      ...buildCallFilters(session, criteria),
    ],
    orderBy: [['startedAt', 'desc']],
  };
}
