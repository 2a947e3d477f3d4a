import type {Listener, Unsubscribe} from '@core/observable';
import type {CommandRequest, CommandResponse, EpochMs, WorkspaceClaims} from '@domain';

import type {UntypedQuery} from './query';

export interface Account {
  id: string;
  email: string | null;
  isEmailVerified: boolean;
}

export interface AuthClient {
  /** Calls listener once the stored session is read, then on sign-in, sign-out and token refresh. */
  subscribeToAccount(listener: Listener<Account | null>): Unsubscribe;
  signInWithPassword(email: string, password: string): Promise<void>;
  signInWithCustomToken(customToken: string): Promise<void>;
  /** Also signs in. The account's email starts unverified. */
  createAccount(details: {name: string; email: string; password: string}): Promise<void>;
  sendVerificationEmail(): Promise<void>;
  /** Resolves whether or not an account has this email. */
  sendPasswordResetEmail(email: string): Promise<void>;
  /** Requires a recent sign-in, and ends the sessions of other devices. */
  updatePassword(password: string): Promise<void>;
  /** Fetches the account from the server and passes it to the subscribeToAccount listeners. */
  reloadAccount(): Promise<void>;
  /** Returns when the user last entered a credential. A token refresh does not change it. */
  getSignInTime(): Promise<EpochMs>;
  /** Returns the workspace claims of the current ID token, or null if it has none. */
  getClaims(): Promise<WorkspaceClaims | null>;
  refreshIdToken(): Promise<void>;
  signOut(): Promise<void>;
}

export type DocumentFields = Record<string, unknown>;

export interface Snapshot<Data> {
  data: Data;
  isFromCache: boolean;
}

export interface SnapshotObserver<Data> {
  onSnapshot: Listener<Snapshot<Data>>;
  /** The subscription ends after an error. */
  onError: Listener<unknown>;
}

/** Paths start at the database root. One-off reads come from the server, never from a cache. */
export interface Database {
  subscribeToDocument(path: string, observer: SnapshotObserver<DocumentFields | null>): Unsubscribe;
  subscribeToQuery(
    path: string,
    query: UntypedQuery,
    observer: SnapshotObserver<DocumentFields[]>,
  ): Unsubscribe;
  getDocument(path: string): Promise<DocumentFields | null>;
  getDocuments(path: string, query: UntypedQuery): Promise<DocumentFields[]>;
  setDocument(path: string, fields: DocumentFields): Promise<void>;
  updateDocument(path: string, fields: DocumentFields): Promise<void>;
  deleteDocument(path: string): Promise<void>;
  createDocumentId(): string;
}

/** The server as the app sees it. Expected failures reject with a ClientError or CommandError. */
export interface Backend {
  auth: AuthClient;
  database: Database;
  sendCommand(request: CommandRequest): Promise<CommandResponse>;
}
