import {mixSamples, toSampleCount} from './pcm';
import {isLooping, type Sound, type SpeechSound} from './sounds';
import {synthesizeTones} from './synthesizeTones';

const MAX_ENTRY_COUNT = 300;

export type SpeechSynthesizer = (sound: SpeechSound) => Promise<Float32Array>;

/** The samples of one sound. It is silent until pendingSynthesis settles. */
export class SoundBuffer {
  pendingSynthesis: Promise<void> | null = null;
  private samples: Float32Array | null = null;

  constructor(
    private readonly sound: Sound,
    synthesizeSpeech: SpeechSynthesizer | null,
  ) {
    if (sound.type !== 'speech' || !synthesizeSpeech) {
      this.samples = synthesizeTones(sound);
      return;
    }
    this.pendingSynthesis = synthesizeSpeech(sound)
      .catch(() => synthesizeTones(sound))
      .then(samples => {
        this.samples = samples;
        this.pendingSynthesis = null;
      });
  }

  hasSamplesFrom(offsetMs: number): boolean {
    return isLooping(this.sound) || toSampleCount(offsetMs) < (this.samples?.length ?? 0);
  }

  /** Adds the sound, from offsetMs onwards, to output. */
  mixInto(output: Float32Array, offsetMs: number): void {
    const {samples} = this;
    const offset = toSampleCount(offsetMs);
    if (samples && isLooping(this.sound)) {
      for (let index = -offset % samples.length; index < output.length; index += samples.length) {
        mixSamples(output, samples, index);
      }
    } else if (samples) {
      mixSamples(output, samples, -offset);
    }
  }
}

/** Synthesizes each sound on first use and evicts the least recently used. */
export class SoundCache {
  private readonly buffers = new Map<string, SoundBuffer>();

  /** Speech is rendered as tones if synthesizeSpeech is null or rejects. */
  constructor(private readonly synthesizeSpeech: SpeechSynthesizer | null) {}

  getBuffer(sound: Sound): SoundBuffer {
    const key = JSON.stringify(sound);
    const buffer = this.buffers.get(key) ?? new SoundBuffer(sound, this.synthesizeSpeech);
    this.buffers.delete(key);
    this.buffers.set(key, buffer);
    if (this.buffers.size > MAX_ENTRY_COUNT) {
      this.buffers.delete(this.buffers.keys().next().value!);
    }
    return buffer;
  }
}
