// Builds each platform's release bundle and Hermes bytecode as Gradle and Xcode do, without an SDK.
import {execFile} from 'node:child_process';
import {mkdirSync, readFileSync, rmSync, statSync} from 'node:fs';
import path from 'node:path';
import {promisify} from 'node:util';

import {assertNoDevModules} from './assertNoDevModules';

const ENTRY_FILE = 'index.js';
const OUTPUT_DIRECTORY = '.build/bundles';
const SHARED_TRANSFORM_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'transforms');
const HERMESC_PATH = path.join(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

const runExecutable = promisify(execFile);

function getBundlePath(platform: string): string {
  return path.join(OUTPUT_DIRECTORY, `${platform}.js`);
}

async function buildBundle(platform: string): Promise<void> {
  const bundlePath = getBundlePath(platform);
  const options = [
    '--config=scripts/bundles/metro.config.js',
    `--platform=${platform}`,
    `--entry-file=${ENTRY_FILE}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, platform)}`,
  ];
  await runExecutable('node_modules/.bin/react-native', ['bundle', ...options], {
    env: {...process.env, SHARED_TRANSFORM_DIRECTORY},
  });
  assertNoDevModules(bundlePath, listModulePaths(bundlePath));
}

/** Returns paths relative to the project root. */
function listModulePaths(bundlePath: string): string[] {
  const {sources}: {sources: string[]} = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const modulePaths = sources.map(source => path.relative('.', source));
  if (!modulePaths.includes(ENTRY_FILE)) {
    throw new Error(`${bundlePath}.map does not list ${ENTRY_FILE}; its path format has changed`);
  }
  return modulePaths;
}

async function compileBytecode(platform: string): Promise<void> {
  const bundlePath = getBundlePath(platform);
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  const options = ['-emit-binary', '-O', '-output-source-map', '-w', '-out', bytecodePath];
  await runExecutable(HERMESC_PATH, [...options, bundlePath]);
  console.log(
    `${platform}: ${formatFileSize(bundlePath)} JavaScript, ${formatFileSize(bytecodePath)} Hermes bytecode`,
  );
}

function formatFileSize(filePath: string): string {
  return `${(statSync(filePath).size / 1e6).toFixed(1)} MB`;
}

async function main(): Promise<void> {
  // The shared transforms are keyed by path alone, so those of an earlier build may be outdated.
  rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
  mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
  await buildBundle('android');
  // hermesc uses one core, which leaves the others to the iOS build.
  await Promise.all([
    compileBytecode('android'),
    buildBundle('ios').then(() => compileBytecode('ios')),
  ]);
}

void main();
