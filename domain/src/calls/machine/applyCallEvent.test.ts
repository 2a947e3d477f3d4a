import {
  buildCall,
  buildIvrMenu,
  buildIvrNode,
  buildIvrTree,
  buildIvrVersion,
} from '@dev/builders/calls';
import {buildUser, TEST_TIME} from '@dev/builders/workspace';
import {CallSimulator} from '@dev/testing/calls/CallSimulator';

import {applyCallEvent} from './applyCallEvent';
import {HOUR_MS, MINUTE_MS, SECOND_MS} from '../../common';

describe('applyCallEvent', () => {
  it('does not mutate its input', () => {
    const call = buildCall();

    applyCallEvent(
      call,
      {type: 'inboundStarted', number: {assignedTo: null, businessHours: null}},
      {now: TEST_TIME},
    );

    expect(call).toEqual(buildCall());
  });

  it('answers, plays the recording notice and holds a queued caller', () => {
    const simulator = new CallSimulator();

    simulator.startInbound();

    expect(simulator.commands.map(({name}) => name)).toEqual([
      'answerLeg',
      'playPrompt',
      'setHold',
    ]);
  });

  it.each(['queue', 'ivr'] as const)('sends a call for a deleted %s to voicemail', type => {
    const simulator = new CallSimulator();

    simulator.startInbound({type, id: 'deleted'});

    expect(simulator.call.phase.name).toBe('voicemail');
  });

  it('refuses an answer that names an earlier offer', () => {
    const simulator = new CallSimulator();
    simulator.startInbound();
    simulator.applyEvent({type: 'agentMatched', userId: 'maya'});
    const offerId = simulator.call.offer!.id;
    simulator.advanceClock(20 * SECOND_MS);
    simulator.applyEvent({type: 'agentMatched', userId: 'maya'});

    expect(() => simulator.applyEvent({type: 'offerAccepted', userId: 'maya', offerId})).toThrow(
      expect.objectContaining({code: 'offerExpired'}),
    );
  });

  it('overflows a silent caller after 30 minutes and keeps their callback', () => {
    const simulator = new CallSimulator({queue: {callbackEnabled: true}});
    simulator.startInbound();

    simulator.advanceClock(30 * MINUTE_MS);

    expect(simulator.call.visits).toMatchObject([{outcome: 'overflow', waitSeconds: 1800}]);
    expect(simulator.callbackActions.at(-1)).toMatchObject({
      type: 'request',
      fields: {waitingCallId: null},
    });
  });

  it('ends a cycle of overflow targets in voicemail', () => {
    const overflowTarget = {type: 'queue', id: 'support'} as const;
    const simulator = new CallSimulator({
      queue: {callbackEnabled: false, maxWaitSeconds: 10, overflowTarget},
    });
    simulator.startInbound();

    simulator.advanceClock(HOUR_MS);

    expect(simulator.call.endReason).toBe('voicemail');
  });

  it('ends a cycle of menu timeouts in voicemail', () => {
    const draft = buildIvrTree(buildIvrNode({timeoutTarget: {type: 'ivr', id: 'main'}}));
    const simulator = new CallSimulator({menu: buildIvrVersion(buildIvrMenu({draft}))});
    simulator.startInbound({type: 'ivr', id: 'main'});

    simulator.advanceClock(HOUR_MS);

    expect(simulator.call.endReason).toBe('voicemail');
  });

  it('excludes menu time from the wait', () => {
    const simulator = new CallSimulator();
    simulator.startInbound({type: 'ivr', id: 'main'});
    simulator.advanceClock(4 * SECOND_MS);
    const {commandId} = simulator.call.awaitedPrompt!;
    simulator.applyEvent(
      simulator.buildLegEvent({type: 'prompt.ended', legId: 'call-1', commandId, digit: '1'}),
    );
    simulator.advanceClock(3 * SECOND_MS);

    simulator.connectAgent();

    expect(simulator.call.waitSeconds).toBe(3);
  });

  it('ignores a leg.mediaLost that arrives after the later leg.mediaRestored', () => {
    const simulator = new CallSimulator();
    simulator.startInbound();
    const legId = simulator.connectAgent();
    const lostEvent = simulator.buildLegEvent({type: 'leg.mediaLost', legId});
    simulator.advanceClock(SECOND_MS);

    simulator.applyEvent(simulator.buildLegEvent({type: 'leg.mediaRestored', legId}));
    simulator.applyEvent(lostEvent);

    expect(simulator.call.appLegs).toMatchObject([{state: 'connected', deadline: null}]);
  });

  it('apologizes to a dialed customer whose agent does not reconnect', () => {
    const simulator = new CallSimulator({call: {direction: 'outbound'}});
    simulator.applyEvent({type: 'outboundStarted', agent: buildUser()});
    const legId = simulator.call.appLegs[0]!.id;
    simulator.applyEvent(simulator.buildLegEvent({type: 'leg.answered', legId}));
    simulator.applyEvent(
      simulator.buildLegEvent({type: 'leg.answered', legId: simulator.call.customerLeg.id}),
    );

    simulator.applyEvent(simulator.buildLegEvent({type: 'leg.mediaLost', legId}));
    simulator.advanceClock(MINUTE_MS);

    expect(simulator.call).toMatchObject({state: 'wrapup', endReason: 'agentLost'});
  });
});
