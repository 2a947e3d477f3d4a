import {createDialerTestContext} from '@dev/testing/createDialerTestContext';
import {MINUTE_MS} from '@domain';

import {getCollection} from '../server';

const FIRST_LEAD = {leadId: 'january:00000'};
const FIRST_LEAD_CALL = {...FIRST_LEAD, callId: 'call'};

describe('preview mode', () => {
  it('gives different leads to two agents who start at once', async () => {
    const {maya, tom, startDialing, getPreviewLead} = await createDialerTestContext();

    await Promise.all([startDialing(maya), startDialing(tom)]);

    const leads = await Promise.all([getPreviewLead(maya), getPreviewLead(tom)]);
    expect(leads.map(({contactId}) => contactId).sort()).toEqual(['lead-0', 'lead-1']);
  });

  it('refuses a call to another agent’s lead', async () => {
    const {maya, tom, startDialing, runCommand} = await createDialerTestContext();
    await startDialing(maya);

    await expect(runCommand(tom, 'callLead', FIRST_LEAD_CALL)).rejects.toMatchObject({
      code: 'leadUnavailable',
    });
  });

  it('dials once for a repeated request', async () => {
    const {driver, maya, startDialing, runCommand, getSession} = await createDialerTestContext();
    await startDialing(maya);
    await runCommand(maya, 'callLead', FIRST_LEAD_CALL);

    await driver.connectAudio(await runCommand(maya, 'callLead', FIRST_LEAD_CALL));

    expect((await getSession()).counters.dialed).toBe(1);
  });

  it('offers the next lead after wrap-up', async () => {
    const {driver, maya, ...dialer} = await createDialerTestContext();
    await dialer.startDialing(maya);
    await driver.connectAudio(await dialer.runCommand(maya, 'callLead', FIRST_LEAD_CALL));
    await driver.endCall(maya, await dialer.resolveNextDial('answer'));

    await driver.saveWrapUp(maya, 'call');

    expect((await dialer.getPreviewLead(maya)).contactId).toBe('lead-1');
  });

  it('counts no attempt for a call that ends before it is dialed', async () => {
    const {driver, maya, ...dialer} = await createDialerTestContext();
    await dialer.startDialing(maya);
    await dialer.runCommand(maya, 'callLead', FIRST_LEAD_CALL);

    await driver.endCall(maya, 'call');

    expect(await dialer.getPreviewLead(maya)).toMatchObject({contactId: 'lead-0', attempts: []});
  });

  it('skips one lead for a repeated request', async () => {
    const {maya, startDialing, runCommand, getPreviewLead} = await createDialerTestContext();
    await startDialing(maya);

    await runCommand(maya, 'skipLead', FIRST_LEAD);
    await runCommand(maya, 'skipLead', FIRST_LEAD);

    expect((await getPreviewLead(maya)).contactId).toBe('lead-1');
  });

  it('passes the lead of an agent who pauses to the next agent', async () => {
    const {maya, tom, ...dialer} = await createDialerTestContext({leadCount: 1});
    await dialer.startDialing(maya);
    await dialer.startDialing(tom);

    await dialer.runCommand(maya, 'pauseDialing', {isImmediate: false});
    await dialer.flushPendingEvents();

    expect((await dialer.getPreviewLead(tom)).contactId).toBe('lead-0');
  });

  it('refuses a previewed lead once it is 21:00 for them', async () => {
    const closesAt = Date.parse('2027-01-12T21:00:00+01:00');
    const {maya, ...dialer} = await createDialerTestContext({now: closesAt - MINUTE_MS});
    await dialer.startDialing(maya);

    dialer.clock.advanceTo(closesAt);

    await expect(dialer.runCommand(maya, 'callLead', FIRST_LEAD_CALL)).rejects.toMatchObject({
      code: 'leadOutsideCallingHours',
    });
  });

  it('finishes when the only lead’s contact has been deleted', async () => {
    const dialer = await createDialerTestContext({leadCount: 1});
    await getCollection(dialer.workspace, 'contacts').doc('lead-0').delete();

    await dialer.startDialing(dialer.maya);

    expect((await dialer.getSession()).state).toBe('finished');
  });

  it('pauses its agents when an admin changes the mode', async () => {
    const {alex, sessionId, ...dialer} = await createDialerTestContext();
    await dialer.startDialing(dialer.maya);

    await dialer.runCommand(alex, 'updateDialerSession', {sessionId, changes: {mode: 'auto'}});

    expect(await dialer.getSession()).toMatchObject({mode: 'auto', state: 'paused'});
  });

  it('refuses to start without the dialer in the plan', async () => {
    const {workspace, maya, startDialing} = await createDialerTestContext();
    await workspace.updateDocument('plan', 'current', {features: []});

    await expect(startDialing(maya)).rejects.toMatchObject({code: 'featureNotInPlan'});
  });
});

describe('startPreviewDialing', () => {
  it('refuses a finished session', async () => {
    const {alex, maya, sessionId, runCommand, startDialing} = await createDialerTestContext();
    await runCommand(alex, 'finishDialerSession', {sessionId});

    await expect(startDialing(maya)).rejects.toMatchObject({code: 'dialerSessionFinished'});
  });

  it('refuses a session in auto mode', async () => {
    const {maya, sessionId, runCommand} = await createDialerTestContext({session: {mode: 'auto'}});

    await expect(runCommand(maya, 'startPreviewDialing', {sessionId})).rejects.toMatchObject({
      code: 'dialerModeChanged',
    });
  });

  it('refuses an agent who is away', async () => {
    const {driver, maya, startDialing} = await createDialerTestContext();
    await driver.requestStatus(maya, 'away');

    await expect(startDialing(maya)).rejects.toMatchObject({code: 'dialerAgentUnavailable'});
  });
});

it('refuses renewDialerLeg in preview mode', async () => {
  const {maya, runCommand, startDialing} = await createDialerTestContext();
  await startDialing(maya);

  await expect(runCommand(maya, 'renewDialerLeg', {})).rejects.toMatchObject({
    code: 'dialerNotStarted',
  });
});
