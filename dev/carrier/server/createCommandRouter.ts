import express, {Router} from 'express';

import {telephonyCommandSchemas, type TelephonyCommandName} from '@domain';
import {TelephonyError} from '@functions/telephony';

import {getBearerToken} from './middleware';
import type {FakeTelephony} from '../FakeTelephony';

export function createCommandRouter(telephony: FakeTelephony, apiKey: string): Router {
  return Router().post('/commands/:name', express.json(), async (request, response) => {
    const {name} = request.params;
    if (getBearerToken(request) !== apiKey) {
      response.status(401).json({error: {code: 'unavailable', message: 'The API key is invalid'}});
      return;
    }
    if (!Object.hasOwn(telephonyCommandSchemas, name)) {
      throw new TelephonyError('refused', `Command ${name} does not exist`);
    }
    const result = await telephony.executeCommand(name as TelephonyCommandName, request.body);
    response.json({result: result ?? null});
  });
}
