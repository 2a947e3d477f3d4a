import path from 'node:path';

import express from 'express';

import {createServer} from '@functions/createServer';

import type {ConsoleApi} from './consoleApi';
import {LOOPBACK_HOST} from '../devConfig';
import {bundlePage} from './server/bundlePage';
import {listAuthLinks} from '../mail/authLinks';
import {listInboxItems} from './server/listInboxItems';
import {listLiveCalls} from './server/listLiveCalls';
import {listOwnedNumbers} from './server/listOwnedNumbers';
import {resetEmptyWorkspace} from '../seed/steps/resetEmptyWorkspace';
import type {RunningService, StackContext} from '../stack/DevService';
import {getStackDirectory, PROJECT_ROOT} from '../stack/paths';
import {startHttpServer} from '../stack/startHttpServer';
import {TrafficSimulator} from '../traffic/TrafficSimulator';

function createApiRouter(api: ConsoleApi): express.Router {
  const router = express.Router().use(express.json());
  for (const [name, callMethod] of Object.entries(api)) {
    router.post(`/${name}`, async (request, response) => {
      try {
        response.json({result: await callMethod(...request.body)});
      } catch (error) {
        response.status(500).send(String(error));
      }
    });
  }
  return router;
}

/** The console has no authentication, so it listens on the loopback interface only. */
export async function startConsole(context: StackContext): Promise<RunningService> {
  const {config, dependencies, carrier} = context;
  const traffic = new TrafficSimulator(context);
  const api: ConsoleApi = {
    listOwnedNumbers: () => listOwnedNumbers(dependencies.firestore),
    listLiveCalls: () => listLiveCalls(dependencies.firestore, carrier),
    listInboxItems: () => listInboxItems(context),
    listAuthLinks: () => listAuthLinks(config),
    getTrafficStatus: async () => traffic.getStatus(),
    setTrafficEnabled: async isEnabled => (isEnabled ? traffic.start() : traffic.stop()),
    resetEmptyWorkspace: () => resetEmptyWorkspace(createServer(dependencies).context),
  };

  const pageDirectory = path.join(getStackDirectory(config), 'console');
  await bundlePage(pageDirectory);
  const app = express()
    .use('/api', createApiRouter(api))
    .use('/assets', express.static(path.join(PROJECT_ROOT, 'assets')))
    .use(express.static(pageDirectory));
  const httpServer = await startHttpServer(app, config.ports.console, LOOPBACK_HOST);

  return {
    async stop() {
      await Promise.all([httpServer.stop(), traffic.stop()]);
    },
  };
}
