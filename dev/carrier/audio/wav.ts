import {WaveFile} from 'wavefile';

import {fromInt16Samples, SAMPLE_RATE_HZ, toInt16Samples} from './pcm';

/** Encodes samples as a 16-bit mono WAV file. */
export function encodeWav(samples: Float32Array): Buffer {
  const wav = new WaveFile();
  wav.fromScratch(1, SAMPLE_RATE_HZ, '16', []);
  // Passing samples to fromScratch packs them one by one, which stalls the mixer on long files.
  Object.assign(wav.data, {samples: new Uint8Array(toInt16Samples(samples).buffer)});
  return Buffer.from(wav.toBuffer());
}

/** Decodes a 16-bit mono WAV file at SAMPLE_RATE_HZ, sped up if it exceeds maxDurationMs. */
export function decodeWav(file: Uint8Array, maxDurationMs = Infinity): Float32Array {
  const wav = new WaveFile(file);
  const {sampleRate} = wav.fmt as {sampleRate: number};
  const durationMs = (wav.getSamples().length * 1000) / sampleRate;
  const targetRateHz = Math.floor(SAMPLE_RATE_HZ * Math.min(1, maxDurationMs / durationMs));
  if (targetRateHz !== sampleRate) {
    wav.toSampleRate(targetRateHz, {method: 'linear', LPForder: 2});
  }
  return fromInt16Samples(wav.getSamples());
}
