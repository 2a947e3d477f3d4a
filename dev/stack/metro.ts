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

/** Resolves once readyUrl responds. */
async function startMetro(executableName: string, args: string[], readyUrl: string) {
  const metro = await startProcess({
    name: `${executableName} ${args[0]}`,
    command: path.join(BIN_DIRECTORY, executableName),
    args,
    cwd: PROJECT_ROOT,
    readyPattern: /Welcome to Metro/,
    onOutputLine: printMetroProblem,
  });
  // Metro prints its banner before it listens.
  await retry(() => fetch(readyUrl, {method: 'HEAD'}), {retries: 300, delay: 200});
  return metro;
}

export const startPhoneMetro: DevService = ({bindHost}) =>
  startMetro(
    'react-native',
    ['start', '--no-interactive', `--host=${bindHost}`, `--port=${PHONE_METRO_PORT}`],
    `http://${LOOPBACK_HOST}:${PHONE_METRO_PORT}/status`,
  );

/** Serves the preview from Metro, so a reload shows each edit. The second origin is a proxy. */
export const startLivePreview: DevService = async ({config: {ports, urls}}) => {
  const metro = await startMetro(
    'metro',
    ['serve', ...PREVIEW_CONFIG_ARGS, `--host=${LOOPBACK_HOST}`, `--port=${ports.preview}`],
    `${urls.preview}${PREVIEW_BUNDLE_PATH}?platform=web`,
  );
  const proxy = await startHttpServer(
    (request, response) => {
      const {url, method, headers} = request;
      // Asks the browser for a separate process, so that one phone cannot block the other.
      response.setHeader('Origin-Agent-Cluster', '?1');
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
