import {onRequest, type HttpsFunction} from 'firebase-functions/https';

import {createFunctions} from '@functions/createFunctions';

import {BASELINE_COLLECTION} from './baselineCollection';
import {createDevDependencies} from './createDevDependencies';
import {runWithClockOffset} from './devClock';

const dependencies = createDevDependencies();
const productFunctions = createFunctions(() => dependencies);

/** Exposes a Cloud Tasks or Cloud Scheduler target over HTTP, for the timer service to call. */
function exposeToTimerService(targetFunction: HttpsFunction): HttpsFunction {
  return onRequest({timeoutSeconds: 540}, (request, response) =>
    runWithClockOffset(Number(request.query.clockOffsetMs ?? 0), () =>
      targetFunction(request, response),
    ),
  );
}

export const {
  executeCommand,
  executeBulkCommand,
  handleTelephonyWebhook,
  applyRequestedStatus,
  applyWrapUp,
} = productFunctions;
export const runTimer = exposeToTimerService(productFunctions.runTimer);
export const runBulkTimer = exposeToTimerService(productFunctions.runBulkTimer);
export const reconcileState = exposeToTimerService(productFunctions.reconcileState);

/** The benchmarks' baseline: a webhook that does one bare write. */
export const writeBaseline = onRequest(async (request, response) => {
  await dependencies.firestore
    .collection(BASELINE_COLLECTION)
    .doc(request.body.id)
    .set(request.body);
  response.sendStatus(204);
});
