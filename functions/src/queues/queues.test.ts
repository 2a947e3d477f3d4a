import {createAdminTestContext} from '@dev/testing/createAdminTestContext';
import {ALWAYS_OPEN_HOURS, DEFAULT_QUEUE_SETTINGS, SECOND_MS, type QueueSettings} from '@domain';

const SUPPORT_TARGET = {type: 'queue', id: 'support'} as const;

function buildCreateInput(overrides: Partial<QueueSettings> = {}) {
  return {queueId: 'sales', settings: {...DEFAULT_QUEUE_SETTINGS, name: 'Sales', ...overrides}};
}

it('rings an admin who is a member of a new queue', async () => {
  const {runAdminCommand, workspace, driver} = await createAdminTestContext();
  await Promise.all([workspace.addNumber(), driver.addAgent({id: 'nina', role: 'admin'})]);

  await runAdminCommand('createQueue', {
    ...buildCreateInput({memberIds: ['nina']}),
    numberIds: ['london'],
  });

  expect(await driver.getRingingAgentId(await driver.receiveCall())).toBe('nina');
});

it('creates one queue for a repeated request', async () => {
  const {runAdminCommand, workspace} = await createAdminTestContext();

  await runAdminCommand('createQueue', buildCreateInput());
  await runAdminCommand('createQueue', buildCreateInput());

  expect(await workspace.listDocuments('queues')).toHaveLength(1);
});

it.each<[Partial<QueueSettings>, string]>([
  [{name: 'support'}, 'queueNameTaken'],
  [{memberIds: ['removed']}, 'notFound'],
  [{overflowTarget: {type: 'user', id: 'removed'}}, 'targetMissing'],
  [{overflowTarget: {type: 'queue', id: 'sales'}}, 'queueOverflowsToItself'],
])('refuses settings %j with %s', async (overrides, code) => {
  const {runAdminCommand, workspace} = await createAdminTestContext();
  await workspace.addQueue();

  await expect(runAdminCommand('createQueue', buildCreateInput(overrides))).rejects.toMatchObject({
    code,
  });
});

it("refuses a rename to another queue's name", async () => {
  const {runAdminCommand, workspace} = await createAdminTestContext();
  await Promise.all([workspace.addQueue(), workspace.addQueue({id: 'sales', name: 'Sales'})]);

  await expect(
    runAdminCommand('updateQueue', {queueId: 'sales', changes: {name: 'support'}}),
  ).rejects.toMatchObject({code: 'queueNameTaken'});
});

it('applies both of two concurrent edits', async () => {
  const {runAdminCommand, workspace} = await createAdminTestContext();
  await workspace.addQueue();

  await Promise.all([
    runAdminCommand('updateQueue', {queueId: 'support', changes: {priority: 5}}),
    runAdminCommand('updateQueue', {queueId: 'support', addedMemberIds: ['alex']}),
  ]);

  expect(await workspace.getDocument('queues', 'support')).toMatchObject({
    priority: 5,
    memberIds: ['alex'],
  });
});

it('offers a waiting caller to an added member', async () => {
  const {runAdminCommand, driver} = await createAdminTestContext();
  await Promise.all([driver.addQueueWithNumber(), driver.addAgent()]);
  const callId = await driver.receiveCall();

  await runAdminCommand('updateQueue', {queueId: 'support', addedMemberIds: ['maya']});

  expect(await driver.getRingingAgentId(callId)).toBe('maya');
});

it('does not ring a removed member', async () => {
  const {runAdminCommand, driver} = await createAdminTestContext();
  await driver.addAgent();
  await driver.addQueueWithNumber({memberIds: ['maya']});

  await runAdminCommand('updateQueue', {queueId: 'support', removedMemberIds: ['maya']});

  expect(await driver.getRingingAgentId(await driver.receiveCall())).toBeNull();
});

it('offers a waiting caller to a member who gains the required skill', async () => {
  const {runAdminCommand, driver} = await createAdminTestContext();
  await driver.addAgent();
  await driver.addQueueWithNumber({memberIds: ['maya'], requiredSkills: ['German']});
  const callId = await driver.receiveCall();

  await runAdminCommand('setMemberSkills', {userId: 'maya', skills: ['german']});

  expect(await driver.getRingingAgentId(callId)).toBe('maya');
});

describe('deleteQueue', () => {
  it('refuses a closedTarget and an overflowTarget, and names what uses it', async () => {
    const {runAdminCommand, workspace} = await createAdminTestContext();
    const target = {type: 'queue', id: 'support'} as const;
    await workspace.addQueue();
    await workspace.addQueue({id: 'sales', name: 'Sales', overflowTarget: target});
    await workspace.addNumber({businessHours: {...ALWAYS_OPEN_HOURS, closedTarget: target}});

    await expect(runAdminCommand('deleteQueue', {queueId: 'support'})).rejects.toMatchObject({
      code: 'targetInUse',
      params: {usages: expect.stringMatching(/0100, Sales$/)},
    });
  });

  it("removes the queue from its members' queueIds", async () => {
    const {runAdminCommand, workspace} = await createAdminTestContext();
    await workspace.addQueue({memberIds: ['alex']});

    await runAdminCommand('deleteQueue', {queueId: 'support'});

    expect((await workspace.getDocument('users', 'alex'))?.queueIds).toEqual([]);
  });

  it('names what still targets the queue', async () => {
    const {runAdminCommand, driver} = await createAdminTestContext();
    await Promise.all([driver.addQueueWithNumber(), driver.publishMenu()]);

    await expect(runAdminCommand('deleteQueue', {queueId: 'support'})).rejects.toMatchObject({
      code: 'targetInUse',
      params: {usages: '+44 20 7946 0100, Main menu'},
    });
  });

  it('excludes a concurrent assignment to the queue', async () => {
    const {runAdminCommand, workspace} = await createAdminTestContext();
    await Promise.all([workspace.addQueue(), workspace.addNumber()]);

    const results = await Promise.allSettled([
      runAdminCommand('deleteQueue', {queueId: 'support'}),
      runAdminCommand('assignNumber', {numberId: 'london', target: SUPPORT_TARGET}),
    ]);

    expect(results.map(({status}) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  it('is refused while a caller waits', async () => {
    const {runAdminCommand, driver, workspace} = await createAdminTestContext();
    await driver.addQueueWithNumber();
    await driver.receiveCall();
    await workspace.updateDocument('numbers', 'london', {assignedTo: null});

    await expect(runAdminCommand('deleteQueue', {queueId: 'support'})).rejects.toMatchObject({
      code: 'queueHasCallers',
    });
  });

  it('is refused while a callback is open', async () => {
    const {runAdminCommand, driver, workspace, advanceClock} = await createAdminTestContext();
    await driver.addQueueWithNumber({maxWaitSeconds: 10});
    const callId = await driver.receiveCall();
    await advanceClock(10 * SECOND_MS);
    await driver.hangUpCustomer(callId);
    await workspace.updateDocument('numbers', 'london', {assignedTo: null});

    await expect(runAdminCommand('deleteQueue', {queueId: 'support'})).rejects.toMatchObject({
      code: 'queueHasCallbacks',
    });
  });
});
