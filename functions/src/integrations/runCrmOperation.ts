import {
  CRM_LOOKUP_TIMEOUT_MS,
  SECOND_MS,
  type CrmOperation,
  type Integration,
  type IntegrationError,
} from '@domain';

import {getCollection, type WorkspaceContext} from '../server';
import {getConnector} from './connectors';
import {CrmApi, CrmError, type CrmSession} from './engine';
import {changeIntegration} from './integrationStore';
import {StoredTokenSource} from './StoredTokenSource';

const OPERATION_TIMEOUTS_MS: Record<CrmOperation, number> = {
  lookup: CRM_LOOKUP_TIMEOUT_MS,
  activity: CRM_LOOKUP_TIMEOUT_MS,
  contactSync: 30 * SECOND_MS,
  callLog: 30 * SECOND_MS,
};

async function openSession(
  context: WorkspaceContext,
  {system, connectionId}: Integration,
  timeoutMs: number,
): Promise<CrmSession> {
  const reference = getCollection(context, 'integrationCredentials').doc(system);
  const credentials = (await reference.get()).data();
  if (credentials?.connectionId !== connectionId) {
    throw new CrmError('crmAuthFailed', `${reference.path} was replaced or deleted`);
  }
  const {values, account} = credentials;
  const connector = getConnector(system);
  const config = connector.configureApi(values);
  const tokenSource =
    config.oauth && new StoredTokenSource(context, config.oauth, reference, credentials);
  return {connector, values, api: new CrmApi(context, {config, account, tokenSource, timeoutMs})};
}

/** A missing permission can affect one operation only, so another's success does not disprove it. */
function isResolvedBy(error: IntegrationError, operation: CrmOperation): boolean {
  const isOperationSpecific = ['crmPermissionDenied', 'crmUnexpectedResponse'].includes(error.code);
  return !isOperationSpecific || error.operation === operation;
}

async function recordFailure(
  context: WorkspaceContext,
  integration: Integration,
  operation: CrmOperation,
  {code, message, retryDelayMs}: CrmError,
): Promise<void> {
  context.logger.warn(`CRM ${operation} failed`, {
    workspaceId: context.workspaceId,
    system: integration.system,
    code,
    message,
  });
  const occurredAt = context.clock.now();
  await changeIntegration(context, integration, ({error}) => {
    const retryAt = Math.max(occurredAt + retryDelayMs, error?.retryAt ?? 0);
    // Concurrent calls fail together. One write per second keeps the document uncontended.
    const isRecorded = error?.code === code && retryAt - error.retryAt < SECOND_MS;
    return isRecorded ? null : {state: 'error', error: {code, operation, occurredAt, retryAt}};
  });
}

/**
 * Runs sendRequests with the integration's credentials and reflects the outcome in its state.
 * Rejects with a CrmError if the CRM fails, and without a request before error.retryAt.
 */
export async function runCrmOperation<Result>(
  context: WorkspaceContext,
  integration: Integration,
  operation: CrmOperation,
  sendRequests: (session: CrmSession) => Promise<Result>,
): Promise<Result> {
  const startedAt = context.clock.now();
  const {system, error: previousError} = integration;
  if (previousError && previousError.retryAt > startedAt) {
    const {code, retryAt} = previousError;
    throw new CrmError(
      code,
      `Requests to ${system} are paused until ${retryAt}`,
      retryAt - startedAt,
    );
  }
  try {
    const session = await openSession(context, integration, OPERATION_TIMEOUTS_MS[operation]);
    const result = await sendRequests(session);
    if (integration.state === 'error') {
      await changeIntegration(context, integration, ({error}) =>
        error && error.occurredAt <= startedAt && isResolvedBy(error, operation)
          ? {state: 'connected', error: null}
          : null,
      );
    }
    return result;
  } catch (error) {
    if (error instanceof CrmError) {
      await recordFailure(context, integration, operation, error);
    }
    throw error;
  }
}

/** A rejection handler that turns a CRM failure into a value and rethrows every other error. */
export function catchCrmError(error: unknown): CrmError {
  if (error instanceof CrmError) {
    return error;
  }
  throw error;
}
