import {execFile} from 'node:child_process';
import {promisify} from 'node:util';

import {Semaphore} from 'es-toolkit';

import type {SpeechSynthesizer} from './SoundCache';
import {getSpeechDurationMs} from './sounds';
import {decodeWav} from './wav';

const ESPEAK_VOICES = {system: 'en-gb+f3', agent: 'en-us+f2', customer: 'en-gb+m3'};
const WORDS_PER_MINUTE = 195;
const MAX_PROCESS_COUNT = 2;
const MAX_OUTPUT_BYTES = 32 * 1024 * 1024;

async function runEspeak(commandArguments: string[]): Promise<Buffer> {
  const options = {encoding: 'buffer', maxBuffer: MAX_OUTPUT_BYTES} as const;
  return (await promisify(execFile)('espeak-ng', commandArguments, options)).stdout;
}

/** Returns null if espeak-ng is not on PATH. */
export async function createEspeakSynthesizer(): Promise<SpeechSynthesizer | null> {
  try {
    await runEspeak(['--version']);
  } catch {
    return null;
  }
  const semaphore = new Semaphore(MAX_PROCESS_COUNT);
  return async ({text, voice}) => {
    await semaphore.acquire();
    try {
      // -z omits the pause after the last sentence.
      const options = [
        '--stdout',
        '-z',
        '-v',
        ESPEAK_VOICES[voice],
        '-s',
        String(WORDS_PER_MINUTE),
      ];
      return decodeWav(await runEspeak([...options, '--', text]), getSpeechDurationMs(text));
    } finally {
      semaphore.release();
    }
  };
}
