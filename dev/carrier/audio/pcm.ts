/** All audio is mono, 8 kHz, as Float32Array samples from -1 to 1. */
export const SAMPLE_RATE_HZ = 8000;
export const FRAME_MS = 20;

const INT16_MAX = 32767;

export function toSampleCount(durationMs: number): number {
  return Math.round((durationMs * SAMPLE_RATE_HZ) / 1000);
}

export function createSilence(durationMs: number): Float32Array {
  return new Float32Array(toSampleCount(Math.max(0, durationMs)));
}

/** Adds source to output, with source[0] at outputIndex. Samples outside output are ignored. */
export function mixSamples(output: Float32Array, source: Float32Array, outputIndex = 0): void {
  const endIndex = Math.min(output.length, outputIndex + source.length);
  for (let index = Math.max(0, outputIndex); index < endIndex; index++) {
    output[index]! += source[index - outputIndex]!;
  }
}

export function toInt16Samples(samples: Float32Array): Int16Array {
  const output = new Int16Array(samples.length);
  for (let index = 0; index < samples.length; index++) {
    output[index] = Math.round(Math.max(-1, Math.min(1, samples[index]!)) * INT16_MAX);
  }
  return output;
}

export function fromInt16Samples(samples: ArrayLike<number>): Float32Array {
  return new Float32Array(samples).map(sample => sample / INT16_MAX);
}
