import type {User} from '@domain';

import {addAdmin} from './adminSteps';
import {test as baseTest} from './fixtures';

export const test = baseTest.extend<{admin: User}>({
  admin: async ({workspace}, provide) => provide(await addAdmin(workspace)),
});
