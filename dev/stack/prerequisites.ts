import {spawnSync} from 'node:child_process';
import {existsSync} from 'node:fs';
import path from 'node:path';

import {StartupError} from './StartupError';

const CHROMIUM_EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findExecutable(name: string): string | undefined {
  return (process.env.PATH ?? '')
    .split(path.delimiter)
    .map(directory => path.join(directory, name))
    .find(existsSync);
}

export function assertEmulatorPrerequisites(): void {
  if (!findExecutable('firebase')) {
    throw new StartupError('The Firebase CLI is not on PATH: run npm install -g firebase-tools@14');
  }
  // macOS has a java launcher on PATH even when no runtime is installed.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new StartupError('Java is not on PATH: the Firestore emulator needs Java 17 or later');
  }
}

export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ?? CHROMIUM_EXECUTABLE_NAMES.map(findExecutable).find(Boolean);
  if (!executablePath) {
    throw new StartupError('Chromium is not on PATH: install it or set CHROMIUM_PATH');
  }
  return executablePath;
}
