import {getWorkspacePath, type ReadDocument} from '@core/backend';
import {createAppStore, persistState, sessionRestored} from '@core/store';
import {buildPlan, buildUser, buildWorkspace} from '@dev/builders/workspace';
import {
  buildDefaultSettings,
  CURRENT_DOCUMENT_ID,
  type CollectionName,
  type Plan,
  type User,
  type Workspace,
  type WorkspaceSettings,
} from '@domain';

import {FakeAuthClient} from './FakeAuthClient';
import {createFakeServices, type FakeServices} from './fakes';
import {InMemoryBackend, type CommandHandlers} from './InMemoryBackend';

export interface AppFixture {
  backend: InMemoryBackend;
  services: FakeServices;
}

export interface AppFixtureOptions {
  /** Defaults to `member`: signed in, with the workspace open. */
  session?: 'signedOut' | 'signedIn' | 'member';
  /** Overrides for the signed-in user, by default the agent Maya Okafor. */
  member?: Partial<User>;
  workspace?: Partial<Workspace>;
  settings?: Partial<WorkspaceSettings>;
  plan?: Partial<Plan>;
  /** A list of documents that have an id field, or a record keyed by document id. */
  documents?: {
    [Name in CollectionName]?: ReadDocument<Name>[] | Record<string, ReadDocument<Name>>;
  };
  commands?: CommandHandlers;
  /** Runs before the first render. */
  prepare?: (fixture: AppFixture) => unknown;
}

function createBackend(options: AppFixtureOptions): InMemoryBackend {
  const workspace = buildWorkspace(options.workspace);
  const member = buildUser(options.member);
  const claims = {workspaceId: workspace.id, role: member.role};
  const account = {id: member.id, email: member.email, isEmailVerified: true};
  const auth = new FakeAuthClient(account, options.session !== 'signedOut');
  auth.claims = claims;

  const backend = new InMemoryBackend(auth, workspace.id);
  const settings = {...buildDefaultSettings(workspace.name, 'GB'), ...options.settings};
  backend.database.storeDocument(getWorkspacePath(workspace.id), workspace);
  backend.setDocument('settings', CURRENT_DOCUMENT_ID, settings);
  backend.setDocument('plan', CURRENT_DOCUMENT_ID, buildPlan(options.plan));
  backend.setDocument('users', member.id, member);
  for (const [name, documents] of Object.entries(options.documents ?? {})) {
    for (const [key, document] of Object.entries(documents)) {
      backend.setDocument(name as CollectionName, document.id ?? key, document);
    }
  }
  backend.commandHandlers.listMemberships = () => [{...claims, workspaceName: workspace.name}];
  backend.commandHandlers.listInvitations = () => [];
  Object.assign(backend.commandHandlers, options.commands);
  return backend;
}

/** Stores the session as an earlier run of the app would have. */
function storeSession({backend, services}: AppFixture): void {
  const store = createAppStore(backend, services, {});
  const {account, claims} = backend.auth;
  persistState(store, services.settingsStorage);
  store.dispatch(sessionRestored({account, claims, workspaceData: null}));
}

export async function createAppFixture(options: AppFixtureOptions): Promise<AppFixture> {
  const fixture = {backend: createBackend(options), services: createFakeServices()};
  const {backend, services} = fixture;
  services.connectivity.isOnline.subscribe(isOnline => backend.database.setConnected(isOnline));
  // sql.js loads through real I/O, which fake timers would outrun.
  await services.cache.queryRows('SELECT 1');
  if ((options.session ?? 'member') === 'member') {
    storeSession(fixture);
  }
  await options.prepare?.(fixture);
  return fixture;
}
