import type {DecodedIdToken} from 'firebase-admin/auth';

import {
  CommandError,
  commandRequestSchema,
  getCommandDefinition,
  type CommandResponse,
  type TelephonyEvent,
  type Workload,
} from '@domain';

import {serverFeatures} from './features';
import {
  authorizeCommand,
  getWorkspaceRef,
  parseInput,
  waitForAll,
  type PublicContext,
  type ServerContext,
  type ServerDependencies,
  type ServerFeature,
  type Timer,
  type TriggerName,
} from './server';
import {TelephonyError} from './telephony';

export interface CommandOrigin {
  idToken: DecodedIdToken | null;
  clientIp: string | null;
  /** The workload of the function that received the request. */
  workload: Workload;
}

type UntypedCommandHandler = (context: PublicContext, input: unknown) => Promise<unknown>;

function findHandler<Handler>(
  name: string,
  selectHandler: (feature: ServerFeature) => Handler | undefined,
): Handler {
  const handler = serverFeatures.map(selectHandler).find(candidate => candidate !== undefined);
  if (!handler) {
    throw new Error(`No server feature registers a handler named ${name}`);
  }
  return handler;
}

/** The server without its transport. createFunctions exposes it as Cloud Functions. */
export function createServer(dependencies: ServerDependencies) {
  const context: ServerContext = {
    ...dependencies,
    callObservers: serverFeatures.flatMap(({callObserver}) => callObserver ?? []),
    instanceKey: {},
  };

  function rethrowCommandFailure(error: unknown): never {
    if (error instanceof TelephonyError) {
      context.logger.error('Carrier command failed', error);
      throw new CommandError('carrierUnavailable', `Carrier error: ${error.code}`);
    }
    throw error;
  }

  async function executeCommand(request: unknown, origin: CommandOrigin): Promise<CommandResponse> {
    const {name, workspaceId, input} = parseInput(commandRequestSchema, request);
    const definition = getCommandDefinition(name);
    if ((definition.workload ?? 'live') !== origin.workload) {
      throw new CommandError('invalidInput', `${name} is not a ${origin.workload} command`);
    }
    const publicContext = {...context, clientIp: origin.clientIp};
    const commandContext = await authorizeCommand(
      publicContext,
      definition,
      origin.idToken,
      workspaceId,
    );
    const handler = findHandler(
      name,
      feature => feature.commandHandlers?.[name] as UntypedCommandHandler | undefined,
    );
    const parsedInput = parseInput(definition.input, input);
    const output = await handler(commandContext, parsedInput).catch(rethrowCommandFailure);
    return {output, serverTime: context.clock.now()};
  }

  async function runTimer(timer: Timer): Promise<void> {
    if (timer.runAt > context.clock.now()) {
      return context.timerScheduler.scheduleTimer(timer);
    }
    const handler = findHandler(timer.name, feature => feature.timerHandlers?.[timer.name]);
    const workspaceContext = {...context, workspaceId: timer.workspaceId};
    try {
      await handler(workspaceContext, timer.documentId);
    } catch (error) {
      // A timer cannot be cancelled, so it can outlive its workspace. A retry would fail again.
      if ((await getWorkspaceRef(workspaceContext).get()).exists) {
        throw error;
      }
    }
  }

  function runTrigger(name: TriggerName, workspaceId: string, documentId: string): Promise<void> {
    const handler = findHandler(name, feature => feature.triggerHandlers?.[name]);
    return handler({...context, workspaceId}, documentId);
  }

  function handleTelephonyEvents(events: TelephonyEvent[]): Promise<void> {
    return waitForAll(
      serverFeatures.map(feature => feature.handleTelephonyEvents?.(context, events)),
    );
  }

  function reconcileState(): Promise<void> {
    return waitForAll(serverFeatures.map(feature => feature.reconcileState?.(context)));
  }

  return {context, executeCommand, runTimer, runTrigger, handleTelephonyEvents, reconcileState};
}

export type Server = ReturnType<typeof createServer>;
