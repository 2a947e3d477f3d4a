import type {EpochMs} from '../../common';
import type {IvrVersion} from '../../ivr/ivrMenu';
import type {Queue} from '../../queues/queue';
import type {User} from '../../team/user';

/** What a transition can look up by id. Null means that it does not exist. */
export interface CallLookups {
  queues: Queue | null;
  /** Null unless the user is available and unassigned, with a fresh heartbeat. */
  idleAgents: User | null;
  /** By menu id. */
  publishedMenus: IvrVersion | null;
  ivrVersions: IvrVersion | null;
  /** The 1-based position, by call id. */
  queuePositions: number;
}
export type LookupName = keyof CallLookups;
export type LookupTables = {[Name in LookupName]?: Map<string, CallLookups[Name]>};

export interface CallConfig extends LookupTables {
  now: EpochMs;
}

/**
 * Most events need no lookup, and which one an event needs depends on the call. The caller of
 * applyCallEvent therefore adds the named value to the config and applies the event again.
 */
export class MissingLookupError extends Error {
  constructor(
    readonly lookupName: LookupName,
    readonly id: string,
  ) {
    super(`config.${lookupName} has no entry for id ${id}`);
    this.name = 'MissingLookupError';
  }
}

export function getLookup<Name extends LookupName>(
  tables: LookupTables,
  name: Name,
  id: string,
): CallLookups[Name] {
  const value = tables[name]?.get(id);
  if (value === undefined) {
    throw new MissingLookupError(name, id);
  }
  return value;
}
