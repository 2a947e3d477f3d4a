import type {z} from 'zod';

import type {PaidFeature} from '../billing/plan';
import type {Role} from '../team/user';

/** A Role is the minimum role in the request's workspace. The other levels name no workspace. */
export type CommandAccess = 'public' | 'signedIn' | Role;

/** Bulk work runs in separate functions, so it never shares a process with live calls. */
export type Workload = 'live' | 'bulk';

export interface CommandDefinition {
  access: CommandAccess;
  input: z.ZodType;
  /** Declares the result type and is not parsed at run time. Omit it if there is no result. */
  output?: z.ZodType;
  /** Defaults to "live". */
  workload?: Workload;
  paidFeature?: PaidFeature;
}

export function defineCommand<const Definition extends CommandDefinition>(
  definition: Definition,
): Definition {
  return definition;
}
