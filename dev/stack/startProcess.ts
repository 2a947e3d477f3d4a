import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {stripVTControlCharacters} from 'node:util';

import {exitWithError, StartupError} from './StartupError';

const STOP_TIMEOUT_MS = 15_000;
const ERROR_CONTEXT_LINE_COUNT = 15;

export interface ProcessOptions {
  name: string;
  command: string;
  args: string[];
  cwd: string;
  env?: Record<string, string>;
  /** Matches the output line that the process prints once it accepts requests. */
  readyPattern: RegExp;
  onOutputLine?: (line: string) => void;
}

export interface RunningService {
  stop(): Promise<void>;
}

/**
 * Starts a server in its own process group, so that only this process decides when it stops.
 * If the server exits by itself after it was ready, this process exits too.
 */
export async function startProcess(options: ProcessOptions): Promise<RunningService> {
  const {name, command, args, cwd, env, readyPattern, onOutputLine} = options;
  const child = spawn(command, args, {
    cwd,
    env: {...process.env, ...env},
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let state: 'starting' | 'ready' | 'stopping' = 'starting';
  let recentLines: string[] = [];

  const interruptChild = () => child.kill('SIGINT');
  process.once('exit', interruptChild);

  await new Promise<void>((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({input}).on('line', rawLine => {
        const line = stripVTControlCharacters(rawLine);
        recentLines = [...recentLines, line].slice(-ERROR_CONTEXT_LINE_COUNT);
        onOutputLine?.(line);
        if (state === 'starting' && readyPattern.test(line)) {
          state = 'ready';
          resolve();
        }
      });
    }
    child.once('error', reject);
    child.once('close', (exitCode, signal) => {
      const error = new StartupError(
        [`${name} exited with ${signal ?? `code ${exitCode}`}:`, ...recentLines].join('\n'),
      );
      if (state === 'ready') {
        exitWithError(error);
      }
      reject(error);
    });
  });

  return {
    async stop() {
      state = 'stopping';
      process.off('exit', interruptChild);
      const killTimer = setTimeout(() => process.kill(-child.pid!, 'SIGKILL'), STOP_TIMEOUT_MS);
      if (interruptChild()) {
        await once(child, 'exit');
      }
      clearTimeout(killTimer);
    },
  };
}
