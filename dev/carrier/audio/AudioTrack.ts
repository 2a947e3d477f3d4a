import type {EpochMs} from '@domain';

import {measurePeak} from './analysis';
import {createSilence, mixSamples, toSampleCount} from './pcm';
import type {SoundCache} from './SoundCache';
import type {Clip} from './sounds';

const CHUNK_MS = 1000;

/** The interval during which a clip was audible. */
interface ClipSpan {
  clip: Clip;
  startedAt: EpochMs;
  endedAt: EpochMs;
}

export interface TrackRenderer {
  /** Speech that is silent in renderSamples until its promise settles. */
  pendingSyntheses: Promise<void>[];
  renderSamples(startAt: EpochMs, endAt: EpochMs): Float32Array;
  renderPeak(startAt: EpochMs, endAt: EpochMs): number;
}

/** A timeline of clips and microphone frames. Clips cost nothing until they are rendered. */
export class AudioTrack {
  private readonly spans: ClipSpan[] = [];
  private readonly openSpans = new Map<Clip, ClipSpan>();
  /** Mixed microphone frames, by the start time of their chunk. */
  private readonly chunks = new Map<EpochMs, Float32Array>();

  constructor(private readonly frameRetentionMs = Infinity) {}

  /** Declares the clips that are audible from at onwards. */
  setClips(clips: Clip[], at: EpochMs): void {
    for (const [clip, span] of this.openSpans) {
      if (!clips.includes(clip)) {
        span.endedAt = at;
        this.openSpans.delete(clip);
      }
    }
    for (const clip of clips.filter(candidate => !this.openSpans.has(candidate))) {
      const span = {clip, startedAt: at, endedAt: Infinity};
      this.spans.push(span);
      this.openSpans.set(clip, span);
    }
  }

  /** at must be a multiple of FRAME_MS, so that the frame lies within one chunk. */
  addFrame(samples: Float32Array, at: EpochMs): void {
    const chunkStartAt = at - (at % CHUNK_MS);
    const chunk = this.chunks.get(chunkStartAt) ?? createSilence(CHUNK_MS);
    this.chunks.set(chunkStartAt, chunk);
    mixSamples(chunk, samples, toSampleCount(at - chunkStartAt));
    const [oldestStartAt = at] = this.chunks.keys();
    if (oldestStartAt + CHUNK_MS < at - this.frameRetentionMs) {
      this.chunks.delete(oldestStartAt);
    }
  }

  /** Starts the synthesis of every sound on the track. */
  createRenderer(sounds: SoundCache): TrackRenderer {
    const spans = this.spans.map(span => ({...span, buffer: sounds.getBuffer(span.clip.sound)}));
    const {chunks} = this;

    function listAudibleSpans(startAt: EpochMs, endAt: EpochMs) {
      return spans.flatMap(({clip, buffer, startedAt, endedAt}) => {
        const fromAt = Math.max(startAt, startedAt, clip.startedAt);
        const toAt = Math.min(endAt, endedAt);
        const offsetMs = fromAt - clip.startedAt;
        return fromAt < toAt && buffer.hasSamplesFrom(offsetMs)
          ? {buffer, fromAt, toAt, offsetMs}
          : [];
      });
    }

    function renderSamples(startAt: EpochMs, endAt: EpochMs): Float32Array {
      const output = createSilence(endAt - startAt);
      const toIndex = (at: EpochMs) => toSampleCount(at - startAt);
      for (const {buffer, fromAt, toAt, offsetMs} of listAudibleSpans(startAt, endAt)) {
        buffer.mixInto(output.subarray(toIndex(fromAt), toIndex(toAt)), offsetMs);
      }
      chunks.forEach((chunk, chunkStartAt) => mixSamples(output, chunk, toIndex(chunkStartAt)));
      return output;
    }

    return {
      pendingSyntheses: spans.flatMap(({buffer}) => buffer.pendingSynthesis ?? []),
      renderSamples,
      renderPeak(startAt, endAt) {
        const isSilent = chunks.size === 0 && listAudibleSpans(startAt, endAt).length === 0;
        return isSilent ? 0 : measurePeak(renderSamples(startAt, endAt));
      },
    };
  }
}
