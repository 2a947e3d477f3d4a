import {randomUUID} from 'node:crypto';

import {range, round} from 'es-toolkit';

import type {EpochMs, TelephonyResult} from '@domain';
import {TelephonyError} from '@functions/telephony';

import {AudioTrack} from './AudioTrack';
import type {SoundCache} from './SoundCache';
import {getSpeechAmplitude, getSpeechDurationMs, type Clip} from './sounds';
import {RECORDING_URL_TTL_MS, WAVEFORM_SLICE_COUNT} from '../carrier.config';
import type {RecordingScript, ScriptedRecording} from '../control/types';
import type {Network} from '../simulation/Network';

const SCRIPT_PAUSE_MS = 400;

export interface Recording {
  recordingId: string;
  track: AudioTrack;
  startedAt: EpochMs;
  endedAt: EpochMs | null;
}

function estimateWaveform(segments: ScriptedRecording['segments'], durationMs: number): number[] {
  return range(WAVEFORM_SLICE_COUNT).map(sliceIndex => {
    const offsetMs = ((sliceIndex + 0.5) * durationMs) / WAVEFORM_SLICE_COUNT;
    const segment = segments.findLast(({startMs}) => startMs <= offsetMs);
    return segment ? round(getSpeechAmplitude(segment.text, offsetMs - segment.startMs), 2) : 0;
  });
}

export class RecordingStore {
  private readonly recordings = new Map<string, Recording>();
  private readonly downloads = new Map<string, {recordingId: string; expiresAt: EpochMs}>();

  constructor(
    private readonly network: Network,
    private readonly sounds: SoundCache,
    private readonly publicUrl: string,
  ) {}

  startRecording(): Recording {
    const recordingId = this.network.createId('recording');
    const startedAt = this.network.scheduler.getTime();
    const recording = {recordingId, track: new AudioTrack(), startedAt, endedAt: null};
    this.recordings.set(recordingId, recording);
    return recording;
  }

  /** Calls onReady synchronously unless speech is still being synthesized. */
  finishRecording(
    recording: Recording,
    onReady: (result: {durationMs: number; waveform: number[]}) => void,
  ): void {
    const {startedAt, track} = recording;
    recording.endedAt = Math.max(startedAt, this.network.scheduler.getTime());
    const durationMs = recording.endedAt - startedAt;
    const sliceMs = durationMs / WAVEFORM_SLICE_COUNT;
    const {pendingSyntheses, renderPeak} = track.createRenderer(this.sounds);
    const reportWaveform = () => {
      const waveform = range(WAVEFORM_SLICE_COUNT)
        .map(sliceIndex => startedAt + sliceIndex * sliceMs)
        .map(sliceStartAt => renderPeak(sliceStartAt, sliceStartAt + sliceMs));
      onReady({durationMs, waveform});
    };
    if (pendingSyntheses.length === 0) {
      reportWaveform();
    } else {
      void Promise.all(pendingSyntheses).then(reportWaveform);
    }
  }

  createFromScript(script: RecordingScript): ScriptedRecording {
    const {lines, recordingId = this.network.createId('recording'), minDurationMs = 0} = script;
    let nextStartMs = SCRIPT_PAUSE_MS;
    const segments = lines.map(({speaker, text, startMs = nextStartMs}) => {
      const durationMs = getSpeechDurationMs(text);
      nextStartMs = startMs + durationMs + SCRIPT_PAUSE_MS;
      return {speaker, text, startMs, durationMs};
    });
    const clips = segments.map(({speaker, text, startMs}): Clip => ({
      sound: {type: 'speech', text, voice: speaker},
      startedAt: startMs,
    }));
    const durationMs = Math.max(minDurationMs, nextStartMs);
    const track = new AudioTrack();
    track.setClips(clips, 0);
    this.recordings.set(recordingId, {recordingId, track, startedAt: 0, endedAt: durationMs});
    return {recordingId, durationMs, segments, waveform: estimateWaveform(segments, durationMs)};
  }

  async renderRecording(recordingId: string): Promise<Float32Array> {
    const {track, startedAt, endedAt} = this.getRecording(recordingId);
    const endAt = endedAt ?? this.network.scheduler.getTime();
    const {pendingSyntheses, renderSamples} = track.createRenderer(this.sounds);
    await Promise.all(pendingSyntheses);
    return renderSamples(startedAt, endAt);
  }

  hasRecording(recordingId: string): boolean {
    return this.recordings.has(recordingId);
  }

  deleteRecording(recordingId: string): void {
    this.recordings.delete(recordingId);
  }

  createDownloadUrl(recordingId: string): TelephonyResult<'getRecordingUrl'> {
    this.getRecording(recordingId);
    const token = randomUUID();
    const expiresAt = this.network.scheduler.getTime() + RECORDING_URL_TTL_MS;
    this.downloads.set(token, {recordingId, expiresAt});
    return {url: `${this.publicUrl}/recordings/${token}.wav`, expiresAt};
  }

  /** Returns the recordingId, or null if token is unknown, expired or of a deleted recording. */
  resolveDownloadToken(token: string): string | null {
    const download = this.downloads.get(token);
    const isValid = download && download.expiresAt > this.network.scheduler.getTime();
    return isValid && this.hasRecording(download.recordingId) ? download.recordingId : null;
  }

  private getRecording(recordingId: string): Recording {
    const recording = this.recordings.get(recordingId);
    if (!recording) {
      throw new TelephonyError('notFound', `Recording ${recordingId} does not exist`);
    }
    return recording;
  }
}
