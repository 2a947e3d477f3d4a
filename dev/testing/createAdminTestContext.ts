import type {CommandInput, CommandName} from '@domain';

import {createCallTestContext} from './calls';
import type {TestContextOptions} from './createTestContext';

/** A call test context that also runs commands as the admin alex. */
export async function createAdminTestContext(options?: TestContextOptions) {
  const context = await createCallTestContext(options);
  const admin = await context.workspace.addUser({id: 'alex', name: 'Alex Morgan', role: 'admin'});

  function runAdminCommand<Name extends CommandName>(name: Name, input: CommandInput<Name>) {
    return context.runCommand(admin, name, input);
  }

  return {...context, runAdminCommand};
}
