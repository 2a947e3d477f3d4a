import {createSilence, FRAME_MS, mixSamples, SAMPLE_RATE_HZ, toSampleCount} from './pcm';
import {getSpeechAmplitude, getSpeechDurationMs, type Sound, type SpeechSound} from './sounds';

/** Each completes whole cycles in FRAME_MS, so consecutive frames join without a click. */
const VOICE_FREQUENCIES_HZ = {system: 350, agent: 250, customer: 200};

const DTMF_DIGITS = '123456789*0#';
const DTMF_ROWS_HZ = [697, 770, 852, 941];
const DTMF_COLUMNS_HZ = [1209, 1336, 1477];
const DTMF_TONE_MS = 100;

const MUSIC_NOTE_MS = 400;
/** Semitones from A4. */
const MUSIC_NOTES = [-9, -2, 3, 7, -12, -5, 0, 3, -4, 0, 3, 8, -2, 2, 5, 10];

function synthesizeChord(frequenciesHz: number[], amplitude: number, durationMs: number) {
  const samples = createSilence(durationMs);
  for (const frequencyHz of frequenciesHz) {
    const phaseStep = (2 * Math.PI * frequencyHz) / SAMPLE_RATE_HZ;
    mixSamples(
      samples,
      samples.map((_, index) => amplitude * Math.sin(phaseStep * index)),
    );
  }
  return samples;
}

function synthesizeSpeechTones({text, voice}: SpeechSound): Float32Array {
  const durationMs = getSpeechDurationMs(text);
  const samples = createSilence(durationMs);
  const frame = synthesizeChord([VOICE_FREQUENCIES_HZ[voice]], 1, FRAME_MS);
  for (let offsetMs = 0; offsetMs < durationMs; offsetMs += FRAME_MS) {
    const amplitude = getSpeechAmplitude(text, offsetMs);
    mixSamples(
      samples,
      frame.map(sample => sample * amplitude),
      toSampleCount(offsetMs),
    );
  }
  return samples;
}

function synthesizeDigits(digits: string): Float32Array {
  const samples = createSilence(digits.length * 2 * DTMF_TONE_MS);
  [...digits].forEach((digit, index) => {
    const keyIndex = DTMF_DIGITS.indexOf(digit);
    const frequenciesHz = [DTMF_ROWS_HZ[Math.floor(keyIndex / 3)]!, DTMF_COLUMNS_HZ[keyIndex % 3]!];
    const tone = synthesizeChord(frequenciesHz, 0.15, DTMF_TONE_MS);
    mixSamples(samples, tone, toSampleCount(index * 2 * DTMF_TONE_MS));
  });
  return samples;
}

function synthesizeMusic(): Float32Array {
  const samples = createSilence(MUSIC_NOTES.length * MUSIC_NOTE_MS);
  const attackSampleCount = toSampleCount(10);
  MUSIC_NOTES.forEach((semitones, noteIndex) => {
    const note = synthesizeChord([440 * 2 ** (semitones / 12)], 0.12, 3 * MUSIC_NOTE_MS).map(
      (sample, index, {length}) =>
        sample * Math.min(1, index / attackSampleCount) * (1 - index / length) ** 3,
    );
    const startIndex = toSampleCount(noteIndex * MUSIC_NOTE_MS);
    mixSamples(samples, note, startIndex);
    // The decay of the last notes wraps around to the start of the loop.
    mixSamples(samples, note, startIndex - samples.length);
  });
  return samples;
}

function synthesizeRingback(): Float32Array {
  const samples = createSilence(4000);
  mixSamples(samples, synthesizeChord([440, 480], 0.08, 1500));
  return samples;
}

/** Returns the whole sound, or one period of a looping sound, built from sine tones. */
export function synthesizeTones(sound: Sound): Float32Array {
  switch (sound.type) {
    case 'speech':
      return synthesizeSpeechTones(sound);
    case 'digits':
      return synthesizeDigits(sound.digits);
    case 'beep':
      return synthesizeChord([1000], 0.2, 300);
    case 'tone':
      return synthesizeChord([Math.round(sound.frequencyHz)], 10 ** (sound.levelDbfs / 20), 1000);
    case 'music':
      return synthesizeMusic();
    case 'ringback':
      return synthesizeRingback();
  }
}
