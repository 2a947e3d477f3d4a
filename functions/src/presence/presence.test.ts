import {createQueueTestContext} from '@dev/testing/calls';
import {SECOND_MS} from '@domain';

import {releaseMember} from './releaseMember';

it('does not ring an agent whose change to away has not been triggered yet', async () => {
  const {driver, workspace, maya} = await createQueueTestContext();
  await workspace.updateDocument('users', maya.id, {requestedStatus: 'away'});

  expect(await driver.getRingingAgentId(await driver.receiveCall())).toBeNull();
});

describe('a stopped heartbeat', () => {
  it('sets the agent offline after 60 s', async () => {
    const {driver, server, advanceClock, maya} = await createQueueTestContext();
    await driver.stopHeartbeat(maya);
    await server.reconcileState();

    await advanceClock(59 * SECOND_MS);
    expect((await driver.getUser(maya)).status).toBe('available');

    await advanceClock(SECOND_MS);
    expect(await driver.getUser(maya)).toMatchObject({
      status: 'offline',
      statusReason: 'heartbeatTimeout',
    });
  });

  it('makes routing pass over the agent', async () => {
    const {driver, advanceClock, maya} = await createQueueTestContext();
    await driver.addAgent({id: 'tom', queueIds: ['support']});
    await driver.stopHeartbeat(maya);
    await advanceClock(60 * SECOND_MS);

    expect(await driver.getRingingAgentId(await driver.receiveCall())).toBe('tom');
  });
});

describe('a heartbeat that returns', () => {
  async function createReturnedAgentContext() {
    const context = await createQueueTestContext();
    await context.driver.stopHeartbeat(context.maya);
    await context.advanceClock(60 * SECOND_MS);
    const callId = await context.driver.receiveCall();
    await context.driver.startHeartbeat(context.maya);
    return {...context, callId};
  }

  it('rings the agent again after resumePresence', async () => {
    const {driver, runCommand, maya, callId} = await createReturnedAgentContext();

    await runCommand(maya, 'resumePresence', {});

    expect(await driver.getUser(maya)).toMatchObject({activeCallId: callId, statusReason: null});
  });

  it('rings the agent again after reconcileState', async () => {
    const {driver, server, callId} = await createReturnedAgentContext();

    await server.reconcileState();

    expect(await driver.getRingingAgentId(callId)).toBe('maya');
  });
});

describe('setAgentStatus', () => {
  it('keeps its reason when the requestedStatus trigger follows', async () => {
    const {driver, server, runCommand, maya} = await createQueueTestContext();
    const sofia = await driver.addAgent({id: 'sofia', role: 'supervisor'});

    await runCommand(sofia, 'setAgentStatus', {userId: 'maya', status: 'away'});
    await server.runTrigger('requestedStatusChanged', maya.workspaceId, maya.id);

    expect(await driver.getUser(maya)).toMatchObject({status: 'away', statusReason: 'supervisor'});
  });

  it('routes a waiting caller to an agent who is made available', async () => {
    const {driver, runCommand} = await createQueueTestContext({agent: {status: 'away'}});
    const sofia = await driver.addAgent({id: 'sofia', role: 'supervisor'});
    const callId = await driver.receiveCall();

    await runCommand(sofia, 'setAgentStatus', {userId: 'maya', status: 'available'});

    expect(await driver.getRingingAgentId(callId)).toBe('maya');
  });

  it('refuses to make an agent without a heartbeat available', async () => {
    const {driver, workspace, runCommand} = await createQueueTestContext();
    const sofia = await driver.addAgent({id: 'sofia', role: 'supervisor'});
    await workspace.addUser({id: 'tom'});

    const result = runCommand(sofia, 'setAgentStatus', {userId: 'tom', status: 'available'});

    await expect(result).rejects.toMatchObject({code: 'agentUnreachable'});
  });
});

describe('releaseMember', () => {
  it.each([false, true])('passes the caller to the next agent (answered: %s)', async isAnswered => {
    const {driver, carrier, workspaceContext, maya} = await createQueueTestContext();
    await driver.addAgent({id: 'tom', queueIds: ['support']});
    const callId = await (isAnswered ? driver.connectCall(maya) : driver.receiveCall());

    await releaseMember(workspaceContext, maya.id);

    expect(await driver.getRingingAgentId(callId)).toBe('tom');
    expect(await driver.getUser(maya)).toMatchObject({status: 'offline', activeCallId: null});
    expect(carrier.listLegs({kind: 'app', isActive: true})).toEqual([]);
  });
});
