import type {DecodedIdToken} from 'firebase-admin/auth';
import type {DocumentSnapshot} from 'firebase-admin/firestore';

import type {
  CommandName,
  CommandOutput,
  CommandTable,
  ParsedCommandInput,
  TelephonyEvent,
  User,
} from '@domain';

import type {ServerContext, WorkspaceContext} from './context';
import type {CallObserver} from '../calls/CallObserver';

export interface PublicContext extends ServerContext {
  clientIp: string | null;
}

export interface AccountContext extends PublicContext {
  idToken: DecodedIdToken;
}

export interface MemberContext extends AccountContext, WorkspaceContext {
  /** The caller's member document, read for this request. */
  member: User;
  /** The snapshot of member, for a write that is guarded by its updateTime. */
  memberSnapshot: DocumentSnapshot<User>;
}

type CommandContext<Name extends CommandName> = {
  public: PublicContext;
  signedIn: AccountContext;
  agent: MemberContext;
  supervisor: MemberContext;
  admin: MemberContext;
}[CommandTable[Name]['access']];

/** Runs after the access, plan and input checks have passed. */
export type CommandHandler<Name extends CommandName> = (
  context: CommandContext<Name>,
  input: ParsedCommandInput<Name>,
) => Promise<CommandOutput<Name>>;

/** Receives only an id and re-reads the document, because timers and triggers are unordered. */
export type DocumentHandler = (context: WorkspaceContext, documentId: string) => Promise<void>;

export type TriggerName = 'requestedStatusChanged' | 'wrapUpWritten';

export interface ServerFeature {
  commandHandlers?: {[Name in CommandName]?: CommandHandler<Name>};
  timerHandlers?: Record<string, DocumentHandler>;
  triggerHandlers?: {[Name in TriggerName]?: DocumentHandler};
  /** Receives every webhook batch and selects its own events. A rejection causes a redelivery. */
  handleTelephonyEvents?: (context: ServerContext, events: TelephonyEvent[]) => Promise<void>;
  /** Runs every minute, across all workspaces. */
  reconcileState?: (context: ServerContext) => Promise<void>;
  callObserver?: CallObserver;
}
