import {compact} from 'es-toolkit';

import type {LegRecording, TelephonyParams, TelephonyResult} from '@domain';

import type {Leg} from './Leg';
import type {LegRegistry} from './LegRegistry';
import type {Recording, RecordingStore} from '../audio/RecordingStore';

/** Starts, pauses and reports call recordings and voicemail. */
export class LegRecorder {
  private readonly readyRecordingsByLegId = new Map<string, LegRecording[]>();

  constructor(
    private readonly legs: LegRegistry,
    private readonly store: RecordingStore,
  ) {}

  setRecording(leg: Leg, {commandId, state}: TelephonyParams<'setRecording'>): void {
    const callRecording = leg.callRecording ?? {commandId, recording: this.store.startRecording()};
    this.legs.updateLeg(leg, {callRecording: {...callRecording, isPaused: state === 'paused'}});
  }

  startVoicemail(leg: Leg, commandId: string): void {
    const voicemail = leg.voicemail ?? {recording: this.store.startRecording(), lines: []};
    this.legs.updateLeg(leg, {voicemail: {...voicemail, commandId}});
  }

  finishRecordings(leg: Leg): void {
    if (leg.callRecording) {
      this.reportRecording(leg, 'call', leg.callRecording, null);
    }
    if (leg.voicemail) {
      this.reportRecording(leg, 'voicemail', leg.voicemail, leg.voicemail.lines.join(' ') || null);
    }
  }

  listRecordings(leg: Leg): TelephonyResult<'listRecordings'> {
    const readyRecordings = this.getReadyRecordings(leg);
    const startedCount = compact([leg.callRecording, leg.voicemail]).length;
    return {
      recordings: readyRecordings.filter(({recordingId}) => this.store.hasRecording(recordingId)),
      isComplete: leg.state === 'ended' && readyRecordings.length === startedCount,
    };
  }

  private getReadyRecordings({legId}: Leg): LegRecording[] {
    return this.readyRecordingsByLegId.get(legId) ?? [];
  }

  private reportRecording(
    leg: Leg,
    kind: 'call' | 'voicemail',
    {commandId, recording}: {commandId: string; recording: Recording},
    transcriptText: string | null,
  ): void {
    const {recordingId, startedAt} = recording;
    this.store.finishRecording(recording, result => {
      const readyRecording = {kind, recordingId, startedAt, transcriptText, ...result};
      this.readyRecordingsByLegId.set(leg.legId, [...this.getReadyRecordings(leg), readyRecording]);
      this.legs.emitEvent(leg, {type: 'recording.ready', commandId, ...readyRecording});
    });
  }
}
