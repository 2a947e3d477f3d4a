import type {EpochMs} from '@domain';

import type {Voice} from '../control/types';

const SPEECH_BASE_MS = 300;
const SPEECH_MS_PER_CHARACTER = 60;

export interface SpeechSound {
  type: 'speech';
  text: string;
  voice: Voice;
}

/** A description of audio. Samples are produced only when something plays or measures it. */
export type Sound =
  | SpeechSound
  | {type: 'digits'; digits: string}
  | {type: 'beep'}
  | {type: 'tone'; frequencyHz: number; levelDbfs: number}
  | {type: 'music'}
  | {type: 'ringback'};

export interface Clip {
  sound: Sound;
  startedAt: EpochMs;
}

export function isLooping({type}: Sound): boolean {
  return type === 'tone' || type === 'music' || type === 'ringback';
}

export function getSpeechDurationMs(text: string): number {
  return SPEECH_BASE_MS + text.length * SPEECH_MS_PER_CHARACTER;
}

/** Returns the modelled amplitude (0-1) of text at offsetMs: vowels are loud, spaces are quiet. */
export function getSpeechAmplitude(text: string, offsetMs: number): number {
  const character = text.charAt(Math.floor(offsetMs / SPEECH_MS_PER_CHARACTER));
  if (!/[\p{L}\p{N}]/u.test(character)) {
    return character === '' ? 0 : 0.05;
  }
  return (/[aeiou]/i.test(character) ? 0.4 : 0.15) + (character.charCodeAt(0) % 7) * 0.03;
}
