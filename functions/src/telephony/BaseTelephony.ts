import type {TelephonyCommandName, TelephonyEvent, TelephonyParams, TelephonyResult} from '@domain';

import type {Telephony, WebhookRequest} from './Telephony';

/** Implements each command method through one executeCommand. */
export abstract class BaseTelephony implements Telephony {
  dialLeg = this.bindCommand('dialLeg');
  answerLeg = this.bindCommand('answerLeg');
  endLeg = this.bindCommand('endLeg');
  playPrompt = this.bindCommand('playPrompt');
  stopPlayback = this.bindCommand('stopPlayback');
  setHold = this.bindCommand('setHold');
  recordVoicemail = this.bindCommand('recordVoicemail');
  joinConference = this.bindCommand('joinConference');
  leaveConference = this.bindCommand('leaveConference');
  sendDigits = this.bindCommand('sendDigits');
  setRecording = this.bindCommand('setRecording');
  setTranscription = this.bindCommand('setTranscription');
  createVoiceSession = this.bindCommand('createVoiceSession');
  getRecordingUrl = this.bindCommand('getRecordingUrl');
  listRecordings = this.bindCommand('listRecordings');
  deleteRecording = this.bindCommand('deleteRecording');
  listActiveLegs = this.bindCommand('listActiveLegs');
  listMissedLegs = this.bindCommand('listMissedLegs');
  searchNumbers = this.bindCommand('searchNumbers');
  purchaseNumber = this.bindCommand('purchaseNumber');
  releaseNumber = this.bindCommand('releaseNumber');
  sendSms = this.bindCommand('sendSms');

  abstract parseWebhook(request: WebhookRequest): TelephonyEvent[];

  /** Must resolve to the TelephonyResult of name. */
  abstract executeCommand(name: TelephonyCommandName, params: unknown): Promise<unknown>;

  private bindCommand<Name extends TelephonyCommandName>(name: Name) {
    return (params: TelephonyParams<Name>) =>
      this.executeCommand(name, params) as Promise<TelephonyResult<Name>>;
  }
}
