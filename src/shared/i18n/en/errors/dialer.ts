import type {DialerErrorCode} from '@domain';

export const dialerErrors: Record<DialerErrorCode, string> = {
  leadListEmpty: 'A lead list needs at least one contact. Choose a tag or pick contacts.',
  leadListTooLarge: 'A lead list holds up to {{limit, number}} contacts. Choose narrower tags.',
  leadListInSession: 'This list has a dialer session that isn’t finished. End that session first.',
  leadListInCampaign: 'The campaign “{{name}}” still has texts to send to this list.',
  dialerSessionFinished: 'This dialer session has finished.',
  dialerSessionActive: 'End this session and let its calls finish before you delete it.',
  dialerModeChanged: 'An admin has just changed this session’s mode. Start again.',
  dialerAgentUnavailable: 'Set your status to Available to start dialing.',
  dialerNotStarted: 'You’re no longer in a dialer session.',
  leadUnavailable: 'This lead is no longer yours to call.',
  leadOutsideCallingHours: 'Calling hours have ended for this lead. It stays on the list.',
};
