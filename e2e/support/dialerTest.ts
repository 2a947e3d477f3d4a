import {DEFAULT_DIALER_SETTINGS, type DialerSettings, type User} from '@domain';

import {addAdmin} from './adminSteps';
import {test as baseTest} from './fixtures';

interface DialerFixtures {
  admin: User;
  /** Creates the session "january" on a list of the contacts with the tag "lead". */
  createSession(settings: Partial<DialerSettings>, name?: string): Promise<void>;
}

export const test = baseTest.extend<DialerFixtures>({
  admin: async ({workspace}, provide) => provide(await addAdmin(workspace)),
  createSession: ({admin, runCommand}, provide) =>
    provide(async (settings, name = 'January leads') => {
      const fields = {name, tags: ['lead'], contactIds: []};
      await runCommand(admin, 'saveLeadList', {leadListId: 'leads', fields});
      await runCommand(admin, 'createDialerSession', {
        sessionId: 'january',
        leadListId: 'leads',
        settings: {...DEFAULT_DIALER_SETTINGS, ...settings},
      });
    }),
});
