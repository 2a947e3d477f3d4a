import type {EpochMs} from '@domain';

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
    return {
      pendingSyntheses: spans.flatMap(({buffer}) => buffer.pendingSynthesis ?? []),
      renderSamples: (startAt, endAt) => {
        const output = createSilence(endAt - startAt);
        for (const {clip, buffer, startedAt, endedAt} of spans) {
          const fromAt = Math.max(startAt, startedAt);
          const toAt = Math.max(fromAt, Math.min(endAt, endedAt));
          const region = output.subarray(
            toSampleCount(fromAt - startAt),
            toSampleCount(toAt - startAt),
          );
          buffer.mixInto(region, fromAt - clip.startedAt);
        }
        for (const [chunkStartAt, chunk] of this.chunks) {
          mixSamples(output, chunk, toSampleCount(chunkStartAt - startAt));
        }
        return output;
      },
    };
  }
}
