import express from 'express';

import type {CrmError} from '@functions/integrations/engine/CrmError';

import {FakeCrm} from './FakeCrm';
import type {FakeCrmResult} from './FakeCrmClient';
import {renderVendorPage} from './renderVendorPage';
import type {DevService} from '../stack/DevService';
import {startHttpServer} from '../stack/startHttpServer';

/** Serves one FakeCrm to all function workers. FakeCrmClient is its client. */
export const startFakeCrm: DevService = ({config, bindHost}) => {
  const crm = new FakeCrm();
  const app = express()
    .use(express.json({type: () => true, limit: '10mb'}))
    .post('/requests', async (request, response) => {
      const controller = new AbortController();
      response.on('close', () => controller.abort());
      const result: FakeCrmResult = await crm
        .sendRequest(request.body, controller.signal)
        .catch(({code, message}: CrmError) => ({errorCode: code, message}));
      response.json(result);
    })
    .post('/accounts/:key', (request, response) => {
      response.json(crm.updateAccount(request.params.key, request.body));
    })
    .get('/page', (request, response) => {
      response.send(renderVendorPage(String(request.query.url)));
    });
  return startHttpServer(app, config.ports.crm, bindHost);
};
