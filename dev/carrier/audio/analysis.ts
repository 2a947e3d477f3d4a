import {mean, range, round, windowed} from 'es-toolkit';

import {SAMPLE_RATE_HZ, toSampleCount} from './pcm';

export const SILENCE_DBFS = -120;

/** Short blocks keep the measurement stable across the phase jumps that packet loss causes. */
const BLOCK_LENGTH = toSampleCount(100);
const BLOCKS_PER_SECOND = SAMPLE_RATE_HZ / BLOCK_LENGTH;

/** Returns the power of frequencyHz in each Hann-windowed block. A full-scale sine has power 1. */
function measureBlockPowers(samples: Float32Array, frequencyHz: number): number[] {
  const phaseStep = (2 * Math.PI * frequencyHz) / SAMPLE_RATE_HZ;
  const weights = range(BLOCK_LENGTH).map(
    index => (2 - 2 * Math.cos((2 * Math.PI * index) / BLOCK_LENGTH)) / BLOCK_LENGTH,
  );
  const cosines = weights.map((weight, index) => weight * Math.cos(phaseStep * index));
  const sines = weights.map((weight, index) => weight * Math.sin(phaseStep * index));
  return range(Math.floor(samples.length / BLOCK_LENGTH)).map(blockIndex => {
    const block = samples.subarray(blockIndex * BLOCK_LENGTH, (blockIndex + 1) * BLOCK_LENGTH);
    const real = block.reduce((sum, sample, index) => sum + sample * cosines[index]!, 0);
    const imaginary = block.reduce((sum, sample, index) => sum + sample * sines[index]!, 0);
    return real ** 2 + imaginary ** 2;
  });
}

function toMeanDbfs(powers: number[]): number {
  const power = powers.length > 0 ? mean(powers) : 0;
  return round(Math.max(SILENCE_DBFS, 10 * Math.log10(power)), 1);
}

/** Returns the mean level of frequencyHz in dBFS. */
export function measureMeanLevel(samples: Float32Array, frequencyHz: number): number {
  return toMeanDbfs(measureBlockPowers(samples, frequencyHz));
}

/** Returns the level of frequencyHz, in dBFS, in the second where it is loudest. */
export function measureMaxLevel(samples: Float32Array, frequencyHz: number): number {
  const powers = measureBlockPowers(samples, frequencyHz);
  return Math.max(toMeanDbfs(powers), ...windowed(powers, BLOCKS_PER_SECOND).map(toMeanDbfs));
}

/** Returns the peak amplitude, from 0 to 1. */
export function measurePeak(samples: Float32Array): number {
  let peakPower = 0;
  for (let index = 0; index < samples.length; index++) {
    const power = samples[index]! * samples[index]!;
    if (power > peakPower) {
      peakPower = power;
    }
  }
  return round(Math.min(1, Math.sqrt(peakPower)), 2);
}
