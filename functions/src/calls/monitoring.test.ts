import {createQueueTestContext} from '@dev/testing/calls';
import type {TestContextOptions} from '@dev/testing/createTestContext';
import type {MonitorMode} from '@domain';

async function createMonitoringContext(options?: TestContextOptions) {
  const context = await createQueueTestContext(options);
  const {driver, runCommand, maya} = context;
  const sofia = await driver.addAgent({id: 'sofia', role: 'supervisor'});
  const callId = await driver.receiveCall();
  const agentLegId = await driver.answerCall(maya, callId);
  const startMonitoring = async (mode: MonitorMode) =>
    driver.connectAudio(await runCommand(sofia, 'startMonitoring', {callId, mode}));
  return {...context, sofia, callId, agentLegId, startMonitoring};
}

describe('monitoring', () => {
  it.each([
    {mode: 'listen', reachesAgent: false, reachesCustomer: false},
    {mode: 'whisper', reachesAgent: true, reachesCustomer: false},
    {mode: 'barge', reachesAgent: true, reachesCustomer: true},
  ] as const)(
    'in mode $mode reaches the agent: $reachesAgent, the customer and transcript: $reachesCustomer',
    async ({mode, reachesAgent, reachesCustomer}) => {
      const {carrier, startMonitoring, callId, agentLegId} = await createMonitoringContext();

      const legId = await startMonitoring(mode);

      expect(carrier.getLeg(legId).audibleLegIds).toEqual([agentLegId, callId]);
      expect(carrier.getLeg(agentLegId).audibleLegIds.includes(legId)).toBe(reachesAgent);
      expect(carrier.getLeg(callId).audibleLegIds.includes(legId)).toBe(reachesCustomer);
      expect(carrier.getLeg(legId).isTranscribing).toBe(reachesCustomer);
    },
  );

  it('switches mode on the same leg and logs each mode', async () => {
    const {driver, carrier, runCommand, startMonitoring, sofia, callId} =
      await createMonitoringContext();
    const legId = await startMonitoring('listen');

    await runCommand(sofia, 'setMonitorMode', {callId, mode: 'whisper'});

    expect(carrier.getLeg(legId).conference?.mode).toBe('whisper');
    expect((await driver.getCall(callId)).monitorLog).toMatchObject([
      {supervisorId: 'sofia', mode: 'listen', endedAt: expect.any(Number)},
      {supervisorId: 'sofia', mode: 'whisper', endedAt: null},
    ]);
  });

  it('whispers to the next agent after a transfer', async () => {
    const {driver, carrier, runCommand, startMonitoring, maya, callId} =
      await createMonitoringContext();
    const tom = await driver.addAgent({id: 'tom'});
    const legId = await startMonitoring('whisper');

    await runCommand(maya, 'transferCall', {callId, target: {type: 'user', id: 'tom'}});
    const tomLegId = await driver.answerCall(tom, callId);

    expect(carrier.getLeg(tomLegId).audibleLegIds).toContain(legId);
  });

  it('stops without ending the call', async () => {
    const {driver, carrier, runCommand, startMonitoring, sofia, callId} =
      await createMonitoringContext();
    const legId = await startMonitoring('barge');

    await runCommand(sofia, 'stopMonitoring', {callId});

    expect(carrier.getLeg(legId).state).toBe('ended');
    expect((await driver.getCall(callId)).state).toBe('active');
  });

  it('reserves the supervisor until the call ends', async () => {
    const {driver, startMonitoring, sofia, callId} = await createMonitoringContext();

    await startMonitoring('listen');
    expect(await driver.getUser(sofia)).toMatchObject({status: 'busy', activity: 'monitoring'});

    await driver.hangUpCustomer(callId);
    expect(await driver.getUser(sofia)).toMatchObject({status: 'available', activity: null});
  });

  it('is refused without the paid feature', async () => {
    const {startMonitoring} = await createMonitoringContext({plan: {features: []}});

    await expect(startMonitoring('listen')).rejects.toMatchObject({code: 'featureNotInPlan'});
  });
});
