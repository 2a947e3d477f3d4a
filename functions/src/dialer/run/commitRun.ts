import {isEqual, omit} from 'es-toolkit';
import {FieldValue} from 'firebase-admin/firestore';

import {
  computeDialerStatus,
  planDialerAgents,
  releaseLead,
  type DialerAgent,
  type DialerLead,
  type EpochMs,
} from '@domain';

import type {RunInput} from './loadRunInput';
import {selectLeads} from './selectLeads';
import type {WorkspaceScope} from '../../server';
import {addLeadWrites, getAgentRef, getSessionRef} from '../dialerDocuments';

/** What remains to be done after a run's commit. */
export interface RunEffects {
  leadsToDial: DialerLead[];
  removedAgents: DialerAgent[];
  /** When to schedule the next run, if it needs a new timer. */
  timerAt: EpochMs | null;
}

export const NO_EFFECTS: RunEffects = {leadsToDial: [], removedAgents: [], timerAt: null};

/** Omits an agent who has started again since they were read. */
async function loadUnchangedAgents(scope: WorkspaceScope, agents: DialerAgent[]) {
  const snapshots = await Promise.all(agents.map(({id}) => getAgentRef(scope, id).get()));
  return snapshots.filter((snapshot, index) => isEqual(snapshot.data(), agents[index]));
}

/** Plans one run and commits it in one batch. Rejects if another run has committed since input. */
export async function commitRun(scope: WorkspaceScope, input: RunInput): Promise<RunEffects> {
  const {session, statusSnapshot, now} = input;
  const plan = planDialerAgents(input);
  const [{snapshots, reservedLeads, rejectedLeads, nextLead}, agentSnapshots] = await Promise.all([
    selectLeads(scope, input, plan),
    loadUnchangedAgents(scope, plan.leavingAgents),
  ]);
  const releasedLeads = plan.expiredLeads.map(lead => releaseLead(lead));
  const changedLeads = [...reservedLeads, ...rejectedLeads, ...releasedLeads];
  const leadsToDial = session.mode === 'auto' ? reservedLeads : [];
  const needsRerun = changedLeads.length > reservedLeads.length;
  const dialCount = leadsToDial.length;
  const status = computeDialerStatus(input, plan, {dialCount, nextLead, needsRerun});

  const storedStatus = statusSnapshot.data();
  const isUnchanged =
    changedLeads.length + agentSnapshots.length === 0 &&
    plan.sessionState === session.state &&
    isEqual(status, storedStatus && omit(storedStatus, ['id', 'revision']));
  if (isUnchanged) {
    return NO_EFFECTS;
  }

  const batch = scope.firestore.batch();
  batch.update(
    statusSnapshot.ref,
    {...status, revision: FieldValue.increment(1)},
    {lastUpdateTime: statusSnapshot.updateTime},
  );
  if (plan.sessionState !== session.state) {
    const finishedAt = plan.sessionState === 'finished' ? now : null;
    batch.update(getSessionRef(scope, session.id), {state: plan.sessionState, finishedAt});
  }
  for (const snapshot of [...input.activeLeadSnapshots, ...snapshots]) {
    const lead = changedLeads.find(({id}) => id === snapshot.id);
    if (lead) {
      addLeadWrites(scope, batch, snapshot, lead);
    }
  }
  agentSnapshots.forEach(({ref, updateTime}) => batch.delete(ref, {lastUpdateTime: updateTime}));
  await batch.commit();

  // Only a running session has a timer. reconcileState refreshes the others.
  const hasTimer = session.state === 'running' && status.refreshAt === storedStatus?.refreshAt;
  const needsTimer = needsRerun || (plan.sessionState === 'running' && !hasTimer);
  return {
    leadsToDial,
    removedAgents: agentSnapshots.flatMap(snapshot => snapshot.data() ?? []),
    timerAt: needsTimer ? status.refreshAt : null,
  };
}
