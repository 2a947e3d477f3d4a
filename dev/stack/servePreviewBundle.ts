import path from 'node:path';

import express, {type RequestHandler} from 'express';

import {LOOPBACK_HOST, type DevConfig} from '../devConfig';
import {combineServices, type RunningService} from './DevService';
import {PROJECT_ROOT} from './paths';
import {startHttpServer} from './startHttpServer';

export const PREVIEW_BUNDLE_PATH = '/dev/browser/index.bundle';

function serveFile(file: string): RequestHandler {
  return (_request, response) => response.sendFile(file, {dotfiles: 'allow'});
}

/** Serves a prebuilt bundle on both preview origins, under the paths that Metro uses. */
export async function servePreviewBundle(
  {ports}: DevConfig,
  bundleFile: string,
): Promise<RunningService> {
  const app = express()
    .get('/', serveFile(path.join(PROJECT_ROOT, 'dev/browser/index.html')))
    .get(PREVIEW_BUNDLE_PATH, serveFile(bundleFile))
    .use('/assets', express.static(PROJECT_ROOT));
  return combineServices([
    await startHttpServer(app, ports.preview, LOOPBACK_HOST),
    await startHttpServer(app, ports.secondPreview, LOOPBACK_HOST),
  ]);
}
