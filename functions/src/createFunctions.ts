import {once} from 'es-toolkit';
import {onDocumentUpdated, onDocumentWritten} from 'firebase-functions/firestore';
import {HttpsError, onCall, onRequest, type FunctionsErrorCode} from 'firebase-functions/https';
import {onSchedule} from 'firebase-functions/scheduler';
import {onTaskDispatched} from 'firebase-functions/tasks';

import {CommandError, type ErrorCode, type Workload} from '@domain';

import {createServer, type Server} from './createServer';
import {timerSchema, type ServerDependencies} from './server';
import {isTelephonyError} from './telephony';

const WORKLOAD_OPTIONS = {
  live: {minInstances: 1, memory: '512MiB'},
  bulk: {memory: '1GiB', timeoutSeconds: 540},
} as const;

const HTTPS_ERROR_CODES: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  unauthenticated: 'unauthenticated',
  permissionDenied: 'permission-denied',
  invalidInput: 'invalid-argument',
  notFound: 'not-found',
  carrierUnavailable: 'unavailable',
};

function createCommandFunction(getServer: () => Server, workload: Workload) {
  return onCall(WORKLOAD_OPTIONS[workload], async ({data, auth, rawRequest}) => {
    // Google's front end appends the peer address. Earlier X-Forwarded-For entries are client input.
    const clientIp = rawRequest.header('x-forwarded-for')?.split(',').at(-1)?.trim() ?? null;
    const server = getServer();
    try {
      return await server.executeCommand(data, {idToken: auth?.token ?? null, clientIp, workload});
    } catch (error) {
      if (error instanceof CommandError) {
        const {code, params, message} = error;
        throw new HttpsError(HTTPS_ERROR_CODES[code] ?? 'failed-precondition', message, {
          code,
          params,
        });
      }
      throw error;
    }
  });
}

function createTimerFunction(getServer: () => Server, workload: Workload) {
  return onTaskDispatched(
    {...WORKLOAD_OPTIONS[workload], retryConfig: {maxAttempts: 5, minBackoffSeconds: 1}},
    ({data}) => getServer().runTimer(timerSchema.parse(data)),
  );
}

function createWebhookFunction(getServer: () => Server) {
  return onRequest(WORKLOAD_OPTIONS.live, async (request, response) => {
    const server = getServer();
    try {
      await server.handleTelephonyEvents(server.context.telephony.parseWebhook(request));
      response.sendStatus(204);
    } catch (error) {
      const isInvalid = isTelephonyError(error, 'invalidWebhook');
      server.context.logger.error('Telephony webhook failed', error);
      response.sendStatus(isInvalid ? 401 : 500);
    }
  });
}

/** createDependencies runs on the first request, because secrets are unset during deployment. */
export function createFunctions(createDependencies: () => ServerDependencies) {
  const getServer = once(() => createServer(createDependencies()));
  const triggerOptions = {...WORKLOAD_OPTIONS.live, retry: true};

  return {
    executeCommand: createCommandFunction(getServer, 'live'),
    executeBulkCommand: createCommandFunction(getServer, 'bulk'),
    runTimer: createTimerFunction(getServer, 'live'),
    runBulkTimer: createTimerFunction(getServer, 'bulk'),
    handleTelephonyWebhook: createWebhookFunction(getServer),
    reconcileState: onSchedule({...WORKLOAD_OPTIONS.bulk, schedule: 'every 1 minutes'}, () =>
      getServer().reconcileState(),
    ),
    applyRequestedStatus: onDocumentUpdated(
      {...triggerOptions, document: 'workspaces/{workspaceId}/users/{userId}'},
      async ({data, params}) => {
        if (data?.before.get('requestedStatus') !== data?.after.get('requestedStatus')) {
          await getServer().runTrigger('requestedStatusChanged', params.workspaceId, params.userId);
        }
      },
    ),
    applyWrapUp: onDocumentWritten(
      {...triggerOptions, document: 'workspaces/{workspaceId}/wrapUps/{wrapUpId}'},
      ({params}) => getServer().runTrigger('wrapUpWritten', params.workspaceId, params.wrapUpId),
    ),
  };
}
