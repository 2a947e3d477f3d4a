import {range, sortBy} from 'es-toolkit';

import {
  DEFAULT_DIALER_SETTINGS,
  isLeadReservedFor,
  type Contact,
  type DialerSettings,
  type User,
} from '@domain';
import {getCollection, loadDocument} from '@functions/server';

import {createCallTestContext} from './calls';
import type {TestContextOptions} from './createTestContext';
import {buildContact} from '../builders/contacts';
import {TEST_SESSION_ID} from '../builders/dialer';
import {storeContacts} from '../builders/storeContacts';
import type {DialOutcome} from '../carrier/control/types';

export interface DialerTestOptions extends TestContextOptions {
  session?: Partial<DialerSettings>;
  leadCount?: number;
  /** Overrides for every lead's contact. */
  contact?: Partial<Contact>;
}

/** The contact at index has the id lead-{index}. */
export function getLeadPhone(index: number): string {
  return `+4917139200${20 + index}`;
}

/** Adds the admin alex, the available agents maya and tom, the list "leads" and a session on it. */
export async function createDialerTestContext(options: DialerTestOptions = {}) {
  const context = await createCallTestContext(options);
  const {driver, workspace, runCommand, flushPendingEvents} = context;
  const sessionId = TEST_SESSION_ID;
  const contacts = range(options.leadCount ?? 4).map(index =>
    buildContact({
      id: `lead-${index}`,
      phone: getLeadPhone(index),
      tags: ['lead'],
      ...options.contact,
    }),
  );
  const [alex, maya, tom] = await Promise.all([
    workspace.addUser({id: 'alex', role: 'admin'}),
    driver.addAgent({id: 'maya'}),
    driver.addAgent({id: 'tom'}),
    workspace.addNumber(),
    storeContacts(workspace, contacts),
  ]);
  const fields = {name: 'January leads', tags: ['lead'], contactIds: []};
  await runCommand(alex, 'saveLeadList', {leadListId: 'leads', fields});
  const settings = {...DEFAULT_DIALER_SETTINGS, dialRatio: 1, ...options.session};
  await runCommand(alex, 'createDialerSession', {sessionId, leadListId: 'leads', settings});

  /** In auto mode it also connects the agent's standing leg. */
  async function startDialing(agent: User): Promise<void> {
    if (settings.mode === 'auto') {
      await driver.connectAudio(await runCommand(agent, 'startAutoDialing', {sessionId}));
    } else {
      await runCommand(agent, 'startPreviewDialing', {sessionId});
      await flushPendingEvents();
    }
  }

  async function listRingingCalls() {
    const calls = await workspace.listDocuments('calls');
    return sortBy(calls, ['to']).filter(({phase}) => phase.name === 'dialing');
  }

  /** Resolves the ringing call of the first lead in list order, and returns its id. */
  async function resolveNextDial(outcome: DialOutcome): Promise<string> {
    const [call] = await listRingingCalls();
    if (!call) {
      throw new Error('No call is in phase dialing');
    }
    await driver.resolveDial(call.id, outcome);
    return call.id;
  }

  async function getPreviewLead({id}: User) {
    const leads = await workspace.listDocuments('dialerLeads');
    const lead = leads.find(candidate => isLeadReservedFor(candidate, id));
    if (!lead) {
      throw new Error(`No lead is reserved for agent ${id}`);
    }
    return lead;
  }

  return {
    ...context,
    alex,
    maya,
    tom,
    sessionId,
    startDialing,
    resolveNextDial,
    getPreviewLead,
    listRingingContactIds: async () => (await listRingingCalls()).map(({contactId}) => contactId),
    listLeads: () => workspace.listDocuments('dialerLeads'),
    listStandingLegIds: () =>
      context.carrier.listLegs({isActive: true, kind: 'app'}).map(({legId}) => legId),
    getSession: () => loadDocument(getCollection(workspace, 'dialerSessions').doc(sessionId)),
    getStatus: () => loadDocument(getCollection(workspace, 'dialerStatuses').doc(sessionId)),
  };
}

export function createAutoDialerTestContext(options: DialerTestOptions = {}) {
  return createDialerTestContext({...options, session: {mode: 'auto', ...options.session}});
}
