import {getCollectionPath, getDocumentPath, type Backend, type ReadDocument} from '@core/backend';
import {ClientError} from '@core/errors';
import {
  CommandError,
  getCommandDefinition,
  type CollectionName,
  type CommandName,
  type CommandOutput,
  type CommandRequest,
  type ErrorParams,
  type ParsedCommandInput,
} from '@domain';
import type {AppErrorCode} from '@shared/i18n';

import type {FakeAuthClient} from './FakeAuthClient';
import {InMemoryDatabase} from './InMemoryDatabase';

export type CommandHandlers = {
  [Name in CommandName]?: (
    input: ParsedCommandInput<Name>,
  ) => CommandOutput<Name> | Promise<CommandOutput<Name>>;
};

function createInjectedError(code: AppErrorCode, params?: ErrorParams): ClientError {
  return new ClientError(code, `Injected failure with code ${code}`, params);
}

/** The Backend of screen tests. Its document methods act as the server, in one workspace. */
export class InMemoryBackend implements Backend {
  readonly database = new InMemoryDatabase();
  /** A command without an output succeeds without a handler. */
  readonly commandHandlers: CommandHandlers = {};
  private readonly requests: CommandRequest[] = [];

  constructor(
    readonly auth: FakeAuthClient,
    readonly workspaceId: string,
  ) {}

  async sendCommand(request: CommandRequest) {
    this.requests.push(request);
    const definition = getCommandDefinition(request.name);
    const input = definition.input.safeParse(request.input);
    if (!input.success) {
      throw new CommandError('invalidInput', input.error.message);
    }
    const handler = this.commandHandlers[request.name];
    if (!handler && definition.output) {
      throw new Error(`commandHandlers has no entry for ${request.name}`);
    }
    return {output: await handler?.(input.data as never), serverTime: Date.now()};
  }

  getCommandInputs(name: CommandName): unknown[] {
    return this.requests.filter(request => request.name === name).map(({input}) => input);
  }

  failCommand(name: CommandName, code: AppErrorCode, params?: ErrorParams): void {
    this.commandHandlers[name] = () => Promise.reject(createInjectedError(code, params));
  }

  /** A null code ends the failure. */
  failReads(name: CollectionName, code: AppErrorCode | null): void {
    const path = getCollectionPath(this.workspaceId, name);
    this.database.setReadError(path, code && createInjectedError(code));
  }

  /** A null code ends the failure. */
  failWrites(name: CollectionName, code: AppErrorCode | null): void {
    const path = getCollectionPath(this.workspaceId, name);
    this.database.setWriteError(path, code && createInjectedError(code));
  }

  getDocument<Name extends CollectionName>(name: Name, id: string) {
    const path = getDocumentPath(this.workspaceId, name, id);
    return this.database.readDocument(path) as ReadDocument<Name> | null;
  }

  listDocuments<Name extends CollectionName>(name: Name) {
    const path = getCollectionPath(this.workspaceId, name);
    return this.database.readDocuments(path, {}) as ReadDocument<Name>[];
  }

  /** A null document deletes it. */
  setDocument<Name extends CollectionName>(
    name: Name,
    id: string,
    document: ReadDocument<Name> | null,
  ): void {
    this.database.storeDocument(getDocumentPath(this.workspaceId, name, id), document);
  }

  updateDocument<Name extends CollectionName>(
    name: Name,
    id: string,
    change: Partial<ReadDocument<Name>>,
  ): void {
    const path = getDocumentPath(this.workspaceId, name, id);
    this.database.storeDocument(path, {...this.database.readDocument(path), ...change});
  }
}
