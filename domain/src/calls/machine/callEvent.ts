import type {EpochMs} from '../../common';
import type {PhoneNumber} from '../../numbers/phoneNumber';
import type {User} from '../../team/user';
import type {TelephonyEventOf, TelephonyResult} from '../../telephony';
import type {Disposition} from '../../workspace/workspace';
import type {MonitorMode, StandingLeg} from '../callLeg';
import type {TransferTarget} from '../contract';

export const LEG_EVENT_TYPES = [
  'leg.ringing',
  'leg.answered',
  'leg.classified',
  'leg.mediaLost',
  'leg.mediaRestored',
  'leg.ended',
  'prompt.ended',
  'recording.ready',
] as const;
export type LegEvent = TelephonyEventOf<(typeof LEG_EVENT_TYPES)[number]>;

/** The first event of a call. An outbound call without an agent uses machine detection. */
export type CallStartEvent =
  | {type: 'inboundStarted'; number: Pick<PhoneNumber, 'assignedTo' | 'businessHours'>}
  | {type: 'outboundStarted'; agent: User | null};

type MemberEvent = {userId: string} & (
  | {type: 'offerAccepted'; offerId: string}
  | {type: 'offerDeclined'; offerId: string}
  | {type: 'holdChanged'; isHeld: boolean}
  | {type: 'digitsSent'; digits: string}
  | {type: 'recordingPauseChanged'; isPaused: boolean}
  | {type: 'transferRequested'; target: TransferTarget}
  | {type: 'agentHungUp'}
  | {
      type: 'wrapUpSaved';
      /** Null if the saved id is not one of the workspace's dispositions. */
      disposition: Disposition | null;
      note: string;
      callbackAt: EpochMs | null;
      savedAt: EpochMs;
    }
  | {type: 'monitoringStarted'; userName: string; mode: MonitorMode}
  | {type: 'monitorModeChanged'; userName: string; mode: MonitorMode}
  | {type: 'monitoringStopped'}
  | {type: 'memberRemoved'}
);

type ServerEvent =
  | {type: 'agentMatched'; userId: string}
  | {type: 'leadMatched'; userId: string; standingLeg: StandingLeg; saleProbability: number | null}
  | {type: 'leadAbandoned'}
  | ({type: 'recordingsListed'} & TelephonyResult<'listRecordings'>)
  | {type: 'deadlineReached'};

export type CallEvent = CallStartEvent | LegEvent | MemberEvent | ServerEvent;
export type CallEventOf<Type extends CallEvent['type']> = Extract<CallEvent, {type: Type}>;
