import type {ErrorRequestHandler, Request, RequestHandler} from 'express';

import {TelephonyError, type TelephonyErrorCode} from '@functions/telephony';

const HTTP_STATUSES: Record<TelephonyErrorCode, number> = {
  invalidWebhook: 401,
  notFound: 404,
  refused: 422,
  rateLimited: 429,
  unavailable: 503,
  unconfirmed: 504,
};

export function getBearerToken(request: Request): string {
  return /^Bearer (.+)$/.exec(request.header('authorization') ?? '')?.[1] ?? '';
}

export const allowCrossOrigin: RequestHandler = (request, response, next) => {
  response.set({
    'access-control-allow-origin': '*',
    'access-control-allow-headers': 'authorization, content-type, range',
    'access-control-expose-headers': 'accept-ranges, content-range',
    'access-control-max-age': '3600',
  });
  if (request.method === 'OPTIONS') {
    response.sendStatus(204);
  } else {
    next();
  }
};

export const sendError: ErrorRequestHandler = (error, request, response, _next) => {
  if (!(error instanceof TelephonyError)) {
    response.status(error.status ?? 500).json({error: {message: String(error)}});
  } else if (error.code === 'unconfirmed') {
    // The lost-response fault: the command has run, and the client sees a closed connection.
    request.socket.destroy();
  } else {
    const {code, message, retryAfterMs} = error;
    response.status(HTTP_STATUSES[code]).json({error: {code, message, retryAfterMs}});
  }
};
