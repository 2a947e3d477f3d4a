import {describeCarriers} from '../../testing/carrier/describeCarriers';
import {buildCommand, connectAppLeg, joinConference, startAnsweredCall} from '../testing/testCalls';

describeCarriers('conferences', carrier => {
  /** Returns the legId of a recorded customer who is in a conference with the leg "agent". */
  async function startRecordedCall(): Promise<string> {
    await connectAppLeg(carrier, 'agent');
    await connectAppLeg(carrier, 'supervisor');
    const legId = await startAnsweredCall(carrier);
    await joinConference(carrier, legId);
    await joinConference(carrier, 'agent');
    await carrier.telephony.setRecording(buildCommand({legId, state: 'recording'}));
    return legId;
  }

  async function listAudibleLegIds(legId: string): Promise<string[]> {
    return (await carrier.control.getLeg(legId)).audibleLegIds;
  }

  it.each([
    ['listen', {agent: -120, customer: -120, recording: -120}],
    ['whisper', {agent: -12, customer: -120, recording: -120}],
    ['participant', {agent: -12, customer: -12, recording: -12}],
  ] as const)('routes the audio of a supervisor in %s mode', async (mode, expectedLevels) => {
    const legId = await startRecordedCall();
    await joinConference(carrier, 'supervisor', mode);

    await carrier.control.playTone('supervisor', 2000, {levelDbfs: -12});
    carrier.clock.advanceTo(2000);

    const {recordingIds} = await carrier.control.getLeg(legId);
    expect({
      agent: await carrier.control.measureReceivedLevel('agent', 2000),
      customer: await carrier.control.measureReceivedLevel(legId, 2000),
      recording: await carrier.control.measureRecordingLevel(recordingIds[0]!, 2000),
    }).toEqual(expectedLevels);
  });

  it('lets a listener hear both parties', async () => {
    const legId = await startRecordedCall();

    await joinConference(carrier, 'supervisor', 'listen');

    expect(await listAudibleLegIds('supervisor')).toEqual([legId, 'agent']);
  });

  it('changes the mode of a leg that joins again', async () => {
    const legId = await startRecordedCall();
    await joinConference(carrier, 'supervisor', 'participant');

    await joinConference(carrier, 'supervisor', 'whisper');

    expect(await listAudibleLegIds(legId)).toEqual(['agent']);
  });

  it('isolates a held leg in both directions', async () => {
    const legId = await startRecordedCall();

    await carrier.telephony.setHold(buildCommand({legId, isHeld: true}));

    expect(await listAudibleLegIds(legId)).toEqual([]);
    expect(await listAudibleLegIds('agent')).toEqual([]);
  });

  it('plays music to a held leg', async () => {
    const legId = await startAnsweredCall(carrier);

    await carrier.telephony.setHold(buildCommand({legId, isHeld: true}));
    carrier.clock.advanceTo(60_000);

    const level = await carrier.control.measureReceivedLevel(legId, 440, {windowMs: 10_000});
    expect(level).toBeGreaterThan(-40);
  });

  it('silences a leg that leaves', async () => {
    const legId = await startRecordedCall();

    await carrier.telephony.leaveConference(buildCommand({legId: 'agent'}));

    expect(await listAudibleLegIds(legId)).toEqual([]);
  });

  it('records a paused span as silence', async () => {
    const legId = await startRecordedCall();
    await carrier.control.playTone(legId, 2000, {levelDbfs: -6});
    carrier.clock.advanceTo(4000);

    await carrier.telephony.setRecording(buildCommand({legId, state: 'paused'}));
    carrier.clock.advanceTo(7000);
    await carrier.telephony.setRecording(buildCommand({legId, state: 'recording'}));
    carrier.clock.advanceTo(10_000);
    await carrier.control.hangUp(legId);

    const waveform = [...Array(40).fill(0.5), ...Array(30).fill(0), ...Array(30).fill(0.5)];
    expect(await carrier.takeEvents()).toMatchObject([
      {type: 'leg.ended'},
      {type: 'recording.ready', kind: 'call', durationMs: 10_000, waveform},
    ]);
  });
});
