import type {TelephonyCommandName, TelephonyEvent} from '@domain';

import type {
  CommandFault,
  CommandRecord,
  DialOutcome,
  FaultRates,
  LegFilter,
  LegSnapshot,
  NumberBehavior,
  RecordingScript,
  ScriptedRecording,
  TextRecord,
} from './types';

/** Acts as the remote parties and the network. Every argument and result is JSON. */
export interface CarrierControl {
  /**
   * Starts an incoming leg and returns its legId. A null from withholds the number. Each character
   * of digits answers one gathering prompt.
   */
  placeCall(call: {from: string | null; to: string; digits?: string}): string;
  /**
   * The first digit answers the current gathering prompt, and the others answer the next ones.
   * Returns false, discarding digits, if the leg is not gathering.
   */
  pressDigits(legId: string, digits: string): boolean;
  /** Has no effect on an ended leg. */
  hangUp(legId: string): void;
  /** Settles a ringing outgoing leg. */
  resolveDial(legId: string, outcome: DialOutcome): void;

  /** Connects an app leg without WebRTC. */
  connectAppLeg(legId: string): void;
  /** Redeems the token of a voice session without WebRTC and returns its legId. */
  connectVoiceSession(token: string): string;
  /** While enabled, createVoiceSession connects its leg immediately. */
  setAutoConnect(isEnabled: boolean): void;
  dropMedia(legId: string): void;
  restoreMedia(legId: string): void;

  /** Replaces the leg's previous line and returns the duration of text in milliseconds. */
  speakLine(legId: string, text: string): number;
  /** Sends a sine tone from the leg until stopTone. levelDbfs defaults to -12. */
  playTone(legId: string, frequencyHz: number, options?: {levelDbfs?: number}): void;
  stopTone(legId: string): void;
  /** Returns the dBFS level of frequencyHz in the last windowMs (default 1000) that the leg heard. */
  measureReceivedLevel(legId: string, frequencyHz: number, options?: {windowMs?: number}): number;
  /** Returns the dBFS level of frequencyHz in its loudest second. The recording may be running. */
  measureRecordingLevel(
    recordingId: string,
    frequencyHz: number,
    range?: {startMs?: number; endMs?: number},
  ): Promise<number>;
  /** Registers recordings whose audio is rendered on download. */
  createRecordings(scripts: RecordingScript[]): ScriptedRecording[];

  /** Emits sms.received. */
  sendMessage(text: {from: string; to: string; body: string}): void;
  /** Marks numbers as purchased: searches omit them and releaseNumber accepts them. */
  addOwnedNumbers(e164s: string[]): void;

  setDefaultBehavior(behavior: Partial<NumberBehavior>): void;
  setNumberBehavior(e164: string, behavior: Partial<NumberBehavior>): void;
  /** Replaces all rates and restarts the random sequence. An empty object disables them. */
  setFaults(rates: FaultRates): void;
  failNextCommand(fault: CommandFault): void;
  dropNextEvent(type: TelephonyEvent['type']): void;

  getLeg(legId: string): LegSnapshot;
  /** Oldest first, including ended legs unless the filter excludes them. */
  listLegs(filter?: LegFilter): LegSnapshot[];
  listCommands(filter?: {name?: TelephonyCommandName; legId?: string}): CommandRecord[];
  /** The latest limit accepted messages, oldest first. phone matches the sender or the recipient. */
  listMessages(filter?: {
    phone?: string;
    direction?: TextRecord['direction'];
    limit?: number;
  }): TextRecord[];
}
