import {execFile} from 'node:child_process';
import {request as createRequest} from 'node:http';
import path from 'node:path';
import {promisify} from 'node:util';

import {retry} from 'es-toolkit';

import {LOOPBACK_HOST, PHONE_METRO_PORT} from '../devConfig';
import {combineServices, type DevService} from './DevService';
import {getStackDirectory, PROJECT_ROOT} from './paths';
import {PREVIEW_BUNDLE_PATH, servePreviewBundle} from './servePreviewBundle';
import {trackProcess} from './shutdown';
import {startHttpServer} from './startHttpServer';
import {startProcess} from './startProcess';

const BIN_DIRECTORY = path.join(PROJECT_ROOT, 'node_modules/.bin');
const PREVIEW_CONFIG_ARGS = ['--config', path.join(PROJECT_ROOT, 'dev/browser/metro.config.js')];

function printMetroProblem(line: string): void {
  if (/^\s*(error|warn)/i.test(line)) {
    console.log(`[metro] ${line.trim()}`);
  }
}

export const startPhoneMetro: DevService = ({bindHost}) =>
  startProcess({
    name: 'Metro for the phone',
    command: path.join(BIN_DIRECTORY, 'react-native'),
    args: ['start', '--no-interactive', `--host=${bindHost}`, `--port=${PHONE_METRO_PORT}`],
    cwd: PROJECT_ROOT,
    readyPattern: /Dev server ready/,
    onOutputLine: printMetroProblem,
  });

/** Serves the preview from Metro, so a reload shows each edit. The second origin is a proxy. */
export const startLivePreview: DevService = async ({config: {ports, urls}}) => {
  const metro = await startProcess({
    name: 'Metro for the preview',
    command: path.join(BIN_DIRECTORY, 'metro'),
    args: ['serve', ...PREVIEW_CONFIG_ARGS, `--host=${LOOPBACK_HOST}`, `--port=${ports.preview}`],
    cwd: PROJECT_ROOT,
    readyPattern: /Welcome to Metro/,
    onOutputLine: printMetroProblem,
  });
  // Metro prints its banner before it listens. This request also builds the bundle.
  await retry(() => fetch(`${urls.preview}${PREVIEW_BUNDLE_PATH}?platform=web`, {method: 'HEAD'}), {
    retries: 100,
    delay: 200,
  });

  const proxy = await startHttpServer(
    (request, response) => {
      const {url, method, headers} = request;
      const metroRequest = createRequest(`${urls.preview}${url}`, {method, headers}, result =>
        result.pipe(response.writeHead(result.statusCode!, result.headers)),
      );
      request.pipe(metroRequest).on('error', error => response.destroy(error));
    },
    ports.secondPreview,
    LOOPBACK_HOST,
  );
  return combineServices([metro, proxy]);
};

/** Bundles the preview once, in development mode so that React reports its warnings. */
export const startBundledPreview: DevService = async ({config}) => {
  const bundleFile = path.join(getStackDirectory(config), 'preview.js');
  const buildArgs = ['--platform=web', '--dev', '--no-minify', `--out=${bundleFile}`];
  const build = promisify(execFile)(
    path.join(BIN_DIRECTORY, 'metro'),
    ['build', 'dev/browser/index.tsx', ...PREVIEW_CONFIG_ARGS, ...buildArgs],
    {cwd: PROJECT_ROOT},
  );
  trackProcess(build.child);
  await build;
  return servePreviewBundle(config, bundleFile);
};
