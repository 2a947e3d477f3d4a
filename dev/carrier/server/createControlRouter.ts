import express, {Router} from 'express';

import {TelephonyError} from '@functions/telephony';

import type {CarrierServerControl} from '../CarrierControlClient';

export function createControlRouter(control: CarrierServerControl): Router {
  const parseJson = express.json({limit: '20mb'});
  return Router().post('/control/:name', parseJson, async (request, response) => {
    const name = request.params.name as keyof CarrierServerControl;
    if (!Object.hasOwn(control, name) || !Array.isArray(request.body)) {
      const message = `Expected a control method and a JSON array of arguments, received ${name}`;
      throw new TelephonyError('refused', message);
    }
    response.json({result: await Reflect.apply(control[name], control, request.body)});
  });
}
