import {buildCall} from '@dev/builders/calls';
import {buildContact} from '@dev/builders/contacts';
import {buildDialerLead} from '@dev/builders/dialer';
import {TEST_TIME} from '@dev/builders/workspace';

import {recordLeadAttempt, type LeadAttempt, type LeadAttemptResult} from './dialerLead';
import {DEFAULT_DIALER_SETTINGS} from './dialerSession';
import {applyLeadCallEvent, getLeadCallEvent} from './leadCallEvents';
import {screenLeads, type LeadContact, type ScreeningRules} from './screenLeads';

const SETTINGS = {...DEFAULT_DIALER_SETTINGS, maxAttempts: 2};

function buildAttempt(result: LeadAttemptResult): LeadAttempt {
  return {at: 0, result, callId: null, agentName: null, disposition: null};
}

describe('recordLeadAttempt', () => {
  it.each([
    ['busy', 'noAnswer', 'unreached'],
    ['skipped', 'noAnswer', 'pending'],
    ['skipped', 'skipped', 'unreached'],
    ['busy', 'connected', 'connected'],
  ] as const)(
    'with maxAttempts 2, %s then %s leaves the lead %s',
    (first, second, expectedState) => {
      const lead = buildDialerLead({attempts: [buildAttempt(first)]});

      expect(recordLeadAttempt(lead, buildAttempt(second), SETTINGS).state).toBe(expectedState);
    },
  );
});

describe('screenLeads', () => {
  const rules: ScreeningRules = {maxAttempts: 1, blockedCountries: ['US'], now: TEST_TIME};
  const contact = {...buildContact(), timezones: ['Europe/Berlin']};

  it.each<[string, Partial<LeadContact>]>([
    ['doNotCall', {doNotCall: true}],
    ['blockedDestination', {phone: '+14155550102'}],
    ['noCallingHours', {timezones: ['Europe/London', 'Asia/Shanghai', 'America/Los_Angeles']}],
  ])('excludes a lead for %s', (expectedExclusion, overrides) => {
    const [lead] = screenLeads([buildDialerLead()], [{...contact, ...overrides}], rules);

    expect(lead?.exclusion).toBe(expectedExclusion);
  });

  it('closes a lead whose attempts reach a lowered maxAttempts', () => {
    const lead = buildDialerLead({attempts: [buildAttempt('busy')]});

    expect(screenLeads([lead], [contact], rules)).toMatchObject([{state: 'unreached'}]);
  });
});

describe('lead call events', () => {
  it('counts a hang-up while awaiting an agent as abandoned', () => {
    const previous = buildCall({answeredAt: null, phase: {name: 'awaitingAgent', deadline: 0}});
    const next = buildCall({answeredAt: null, phase: {name: 'ended'}, endReason: 'customerHangup'});

    expect(getLeadCallEvent(previous, next)).toEqual({
      type: 'attemptFinished',
      result: 'abandoned',
    });
  });

  it('refuses a second call to a lead that is being dialed', () => {
    const lead = buildDialerLead({state: 'dialing'});
    const input = {call: buildCall({agentId: null}), settings: SETTINGS, now: TEST_TIME};

    expect(() => applyLeadCallEvent(lead, {type: 'callCreated'}, input)).toThrow('is not reserved');
  });
});
