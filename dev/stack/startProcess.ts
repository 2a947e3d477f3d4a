import {spawn} from 'node:child_process';
import {createInterface} from 'node:readline';
import {stripVTControlCharacters} from 'node:util';

import type {RunningService} from './DevService';
import {exitWithError, stopProcess, trackProcess} from './shutdown';
import {StartupError} from './StartupError';

const START_TIMEOUT_MS = 300_000;
const ERROR_CONTEXT_LINE_COUNT = 15;

export interface ProcessOptions {
  name: string;
  command: string;
  args: string[];
  cwd: string;
  env?: Record<string, string>;
  /** Matches the output line that the process prints once it has started. */
  readyPattern: RegExp;
  onOutputLine?: (line: string) => void;
}

/** Starts a server process. If it exits by itself after it was ready, this process exits too. */
export function startProcess(options: ProcessOptions): Promise<RunningService> {
  const {name, command, args, cwd, env, readyPattern, onOutputLine} = options;
  const child = trackProcess(
    spawn(command, args, {cwd, env: {...process.env, ...env}, stdio: ['ignore', 'pipe', 'pipe']}),
  );
  let isReady = false;
  let recentLines: string[] = [];

  const buildError = (problem: string) =>
    new StartupError([`${name} ${problem}:`, ...recentLines].join('\n'));

  return new Promise((resolve, reject) => {
    const startTimer = setTimeout(
      () => reject(buildError(`did not print ${readyPattern} within ${START_TIMEOUT_MS} ms`)),
      START_TIMEOUT_MS,
    );
    for (const input of [child.stdout, child.stderr]) {
      createInterface({input}).on('line', rawLine => {
        const line = stripVTControlCharacters(rawLine);
        recentLines = [...recentLines, line].slice(-ERROR_CONTEXT_LINE_COUNT);
        onOutputLine?.(line);
        if (readyPattern.test(line)) {
          isReady = true;
          clearTimeout(startTimer);
          resolve({stop: () => stopProcess(child)});
        }
      });
    }
    child.once('error', reject);
    child.once('close', (exitCode, signal) => {
      clearTimeout(startTimer);
      if (!child.killed) {
        const reportError = isReady ? exitWithError : reject;
        void reportError(buildError(`exited with ${signal ?? `code ${exitCode}`}`));
      }
    });
  });
}
