import {once} from 'es-toolkit';
import express from 'express';

import {createProviderApp} from './createProviderApp';
import type {DevService} from '../stack/DevService';
import {startHttpServer} from '../stack/startHttpServer';

/** Creates the provider on the first request, so that runs without SSO skip its start-up. */
export const startOpenIdProvider: DevService = ({config: {ports, urls}, bindHost, publicHost}) => {
  const getProviderApp = once(() =>
    createProviderApp(urls.openIdProvider, `http://${publicHost}:${ports.openIdProvider}`),
  );
  const app = express().use(async (request, response) => {
    const handleRequest = await getProviderApp();
    handleRequest(request, response);
  });
  return startHttpServer(app, ports.openIdProvider, bindHost);
};
