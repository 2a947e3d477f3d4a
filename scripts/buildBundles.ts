// Builds each platform's release bundle and Hermes bytecode as Gradle and Xcode do, without an SDK.
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'];
const ENTRY_FILE = 'index.js';
const OUTPUT_DIRECTORY = '.build/bundles';
const HERMESC_PATH = path.join(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

function buildBundle(platform: string, bundlePath: string): void {
  const options = [
    `--platform=${platform}`,
    `--entry-file=${ENTRY_FILE}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, platform)}`,
  ];
  execFileSync('node_modules/.bin/react-native', ['bundle', ...options], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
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

function assertNoDevModules(bundlePath: string): void {
  const devModulePaths = listModulePaths(bundlePath).filter(file => file.startsWith('dev/'));
  if (devModulePaths.length > 0) {
    throw new Error(`${bundlePath} contains dev modules: ${devModulePaths.join(', ')}`);
  }
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const options = ['-emit-binary', '-O', '-output-source-map', '-w', '-out', bytecodePath];
  execFileSync(HERMESC_PATH, [...options, bundlePath], {stdio: 'inherit'});
}

function formatFileSize(filePath: string): string {
  return `${(statSync(filePath).size / 1e6).toFixed(1)} MB`;
}

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
for (const platform of PLATFORMS) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  buildBundle(platform, bundlePath);
  assertNoDevModules(bundlePath);
  compileBytecode(bundlePath, bytecodePath);
  console.log(
    `${platform}: ${formatFileSize(bundlePath)} JavaScript, ${formatFileSize(bytecodePath)} Hermes bytecode`,
  );
}
